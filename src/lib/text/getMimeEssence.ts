/** Returns the leading "type/subtype" of `text`, or undefined when it has none. */
export function getMimeEssence(text: string): string | undefined {
  return /^[\w.+-]+\/[\w.+-]+/.exec(text)?.[0];
}
