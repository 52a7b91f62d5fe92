import { normalizeLine } from '@/lib/text/normalizeLine';

import { getCurrencyExponent } from './currencies';
import type { AmountInputOptions } from './parseAmount';

export type FormatMoney = (amountMinorUnits: number) => string;

export type AmountFormatOptions = { currency: string; languageTag: string };

const numberFormatCache = new Map<string, Intl.NumberFormat>();

/** Returns a cached instance, because constructing one is slow on Hermes. */
function getNumberFormat(
  languageTag: string,
  options: Intl.NumberFormatOptions = {},
): Intl.NumberFormat {
  const key = JSON.stringify([languageTag, options]);
  let numberFormat = numberFormatCache.get(key);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(languageTag, options);
    numberFormatCache.set(key, numberFormat);
  }
  return numberFormat;
}

function formatCurrency(
  amountMinorUnits: number,
  { currency, languageTag }: AmountFormatOptions,
  fractionDigitCount: number,
): string {
  return getNumberFormat(languageTag, {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  }).format(Number(formatDecimalAmount(amountMinorUnits, currency)));
}

/** Formats with no symbol or grouping, and a point in every locale: "1234.50". */
export function formatDecimalAmount(amountMinorUnits: number, currency: string): string {
  const exponent = getCurrencyExponent(currency);
  if (exponent === 0) return String(amountMinorUnits);

  const sign = amountMinorUnits < 0 ? '-' : '';
  const digits = String(Math.abs(amountMinorUnits)).padStart(exponent + 1, '0');
  return `${sign}${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
}

/** Formats with all of the currency's decimal places: "$300.00". */
export function formatAmount(amountMinorUnits: number, options: AmountFormatOptions): string {
  return formatCurrency(amountMinorUnits, options, getCurrencyExponent(options.currency));
}

/** Formats with decimal places only when they are not zero: "$200", "$200.50". */
export function formatShortAmount(amountMinorUnits: number, options: AmountFormatOptions): string {
  const exponent = getCurrencyExponent(options.currency);
  const isWholeAmount = amountMinorUnits % 10 ** exponent === 0;
  return formatCurrency(amountMinorUnits, options, isWholeAmount ? 0 : exponent);
}

/** Returns the text of an amount field, which `parseAmount` reads back exactly: "5000", "86,40". */
export function formatAmountForInput(
  amountMinorUnits: number,
  { currency, decimalSeparator }: AmountInputOptions,
): string {
  return formatDecimalAmount(amountMinorUnits, currency)
    .replace(/\.0+$/, '')
    .replace('.', decimalSeparator);
}

/** Removes the digit from a formatted zero, because Hermes on iOS has no `formatToParts`. */
export function getCurrencySymbol(options: AmountFormatOptions): string {
  const zeroDigit = getNumberFormat(options.languageTag).format(0);
  return normalizeLine(formatShortAmount(0, options).replace(zeroDigit, ''));
}
