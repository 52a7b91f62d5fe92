import { getCurrencyExponent } from './currencies';
import { roundByLargestRemainder } from './roundByLargestRemainder';

/**
 * Returns the minor units of `toCurrency` that have the same major-unit value, with no exchange
 * rate: 5,000 stays 5,000. Rounds half up, so a small amount can become zero.
 */
export function rescaleAmount(
  amountMinorUnits: number,
  fromCurrency: string,
  toCurrency: string,
): number {
  const exponentChange = getCurrencyExponent(toCurrency) - getCurrencyExponent(fromCurrency);
  return exponentChange >= 0
    ? amountMinorUnits * 10 ** exponentChange
    : Math.round(amountMinorUnits / 10 ** -exponentChange);
}

/**
 * Rescales the parts of one total by the largest remainder method, so that they add up to the
 * rescaled total. A part that needs no rounding keeps its value. A tie goes to the lower index.
 */
export function rescaleParts(
  partsMinorUnits: readonly number[],
  fromCurrency: string,
  toCurrency: string,
): number[] {
  const exponentChange = getCurrencyExponent(toCurrency) - getCurrencyExponent(fromCurrency);
  if (exponentChange >= 0) return partsMinorUnits.map((part) => part * 10 ** exponentChange);

  const divisor = 10 ** -exponentChange;
  const totalMinorUnits = partsMinorUnits.reduce((sum, part) => sum + part, 0);
  return roundByLargestRemainder(
    partsMinorUnits.map((part) => ({
      quotient: Math.floor(part / divisor),
      remainder: part % divisor,
    })),
    rescaleAmount(totalMinorUnits, fromCurrency, toCurrency),
  );
}
