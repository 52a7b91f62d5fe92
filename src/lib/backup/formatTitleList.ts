const MAX_LISTED_TITLE_COUNT = 5;

/** Quotes the first few `titles` and counts the rest. */
export function formatTitleList(titles: string[]): string {
  const listedTitles = titles.slice(0, MAX_LISTED_TITLE_COUNT).map((title) => `“${title}”`);
  const unlistedCount = titles.length - listedTitles.length;
  const suffix = unlistedCount > 0 ? ` and ${unlistedCount} more` : '';
  return listedTitles.join(', ') + suffix;
}
