/** The result of an integer division. */
type Quota = { quotient: number; remainder: number };

/**
 * Rounds up the `quotas` with the largest remainders until they add up to `total`, and rounds down
 * the others. A tie goes to the lower index.
 */
export function roundByLargestRemainder(quotas: Quota[], total: number): number[] {
  const roundedUpCount = quotas.reduce((count, { quotient }) => count - quotient, total);
  const roundedUpIndexes = new Set(
    quotas
      .map(({ remainder }, index) => ({ remainder, index }))
      .sort((first, second) => second.remainder - first.remainder || first.index - second.index)
      .slice(0, roundedUpCount)
      .map(({ index }) => index),
  );
  return quotas.map(({ quotient }, index) =>
    roundedUpIndexes.has(index) ? quotient + 1 : quotient,
  );
}
