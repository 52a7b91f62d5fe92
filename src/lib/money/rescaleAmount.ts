import { getCurrencyExponent } from './currencies';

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
