export type ImageSizeLimits = {
  /** The limit in pixels for the long edge. */
  maxLongEdge: number;
  /** The limit for width times height. */
  maxPixelCount?: number;
};

/** Returns the factor that fits an image within the limits. It is at most 1, so it never enlarges. */
export function getImageScale(
  { width, height }: { width: number; height: number },
  { maxLongEdge, maxPixelCount = Infinity }: ImageSizeLimits,
): number {
  const edgeScale = maxLongEdge / Math.max(width, height);
  const areaScale = Math.sqrt(maxPixelCount / (width * height));
  return Math.min(edgeScale, areaScale, 1);
}
