import type { ImageSizeLimits } from '@/lib/files/getImageScale';

/** A temporary copy that a picker made. The caller deletes it. */
export type PickedFile = {
  uri: string;
  /** Arbitrary text from the file's provider. Never use it as a path. */
  name: string | null;
  mimeType: string | null;
};

export type PickResult =
  { status: 'picked'; files: PickedFile[] } | { status: 'cancelled' } | { status: 'denied' };

/** A call made while another picker is open resolves as `cancelled`. */
export type Pickers = {
  takePhoto(): Promise<PickResult>;
  pickPhotos(options: { allowsMultiple: boolean }): Promise<PickResult>;
  /** Without `mimeTypes`, any file can be picked. */
  pickFiles(options: { allowsMultiple: boolean; mimeTypes?: string[] }): Promise<PickResult>;
  /** Returns, once, the photos picked while Android had destroyed the activity. */
  getPendingPhotos(): Promise<PickedFile[]>;
};

export type JpegOptions = ImageSizeLimits & {
  /** From 0 to 1. */
  quality: number;
};

export type ImageProcessor = {
  /**
   * Writes an upright JPEG with no metadata to the cache and returns its URI.
   * Rejects when `sourceUri` is not a decodable image.
   */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<string>;
};
