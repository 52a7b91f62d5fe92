/** Returns `count` with its English noun: "1 task", "3 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
