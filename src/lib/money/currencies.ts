import { CURRENCY_ROWS } from './currencyRows';

export type Currency = {
  /** The ISO 4217 code. */
  code: string;
  name: string;
  /** The number of decimal places: one major unit is `10 ** exponent` minor units. */
  exponent: number;
  /** The symbols accepted beside an entered amount. */
  symbols: readonly string[];
};

const FALLBACK_CURRENCY = 'USD';

/** Sorted by code. */
export const CURRENCIES: readonly Currency[] = CURRENCY_ROWS.map(
  ([code, name, exponent, ...symbols]) => ({ code, name, exponent, symbols }),
);

const CURRENCIES_BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrencyCode(code: string): boolean {
  return CURRENCIES_BY_CODE.has(code);
}

export function getCurrency(code: string): Currency {
  const currency = CURRENCIES_BY_CODE.get(code);
  if (!currency) throw new RangeError(`code must be an ISO 4217 code, received "${code}"`);
  return currency;
}

export function getCurrencyExponent(code: string): number {
  return getCurrency(code).exponent;
}

export function getDefaultCurrency(deviceCurrencyCode: string | null): string {
  return deviceCurrencyCode !== null && isCurrencyCode(deviceCurrencyCode)
    ? deviceCurrencyCode
    : FALLBACK_CURRENCY;
}
