/** Returns `name`, with a suffix when it is one of `existingNames`. */
export function getRestoredPlanName(name: string, existingNames: Set<string>): string {
  if (!existingNames.has(name)) return name;

  let candidate = `${name} (restored)`;
  for (let copyNumber = 2; existingNames.has(candidate); copyNumber += 1) {
    candidate = `${name} (restored ${copyNumber})`;
  }
  return candidate;
}
