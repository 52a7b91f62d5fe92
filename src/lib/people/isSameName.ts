/** Names that differ only in case belong to the same person. Null matches no name. */
export function isSameName(name: string | null, otherName: string): boolean {
  return name?.toLowerCase() === otherName.toLowerCase();
}
