import { roundByLargestRemainder } from './roundByLargestRemainder';

/**
 * Splits `total` in proportion to `weights` by the largest remainder method, so the shares add up
 * to `total`. All values are non-negative integers. A tie goes to the lower index.
 */
export function apportionTotal(total: number, weights: readonly number[]): number[] {
  if (total < 0 || weights.some((weight) => weight < 0)) {
    throw new RangeError(`total and weights must not be negative, received ${total}, [${weights}]`);
  }
  if (total === 0) return weights.map(() => 0);

  const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
  if (weightSum === 0) {
    throw new RangeError(`weights must include a positive value, received [${weights}]`);
  }

  const quotas = weights.map((weight) => {
    // The product of two large amounts exceeds Number.MAX_SAFE_INTEGER.
    const product = BigInt(total) * BigInt(weight);
    const divisor = BigInt(weightSum);
    return { quotient: Number(product / divisor), remainder: Number(product % divisor) };
  });
  return roundByLargestRemainder(quotas, total);
}
