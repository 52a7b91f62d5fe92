import { hasMultipleCells } from '@/lib/text/hasMultipleCells';
import { normalizeNumericText } from '@/lib/text/normalizeNumericText';
import type { ParseResult } from '@/lib/types/common';

import { CURRENCIES, type Currency, getCurrency } from './currencies';
import { removeCurrencyLabels } from './removeCurrencyLabels';

export type AmountInputOptions = { currency: string; decimalSeparator: string };

type DecimalDigits = { integerDigits: string; fractionDigits: string };

const MAX_AMOUNT_MAJOR_UNITS = 10_000_000;

const ARABIC_DECIMAL_SEPARATOR = /\u066B/g;
const APOSTROPHE_GROUP_SEPARATORS = /[\u2018\u2019\u02BC\u066C]/g;
/** The dash that closes a whole amount in "50,-", "50.-" and "500/-". */
const WHOLE_AMOUNT_SUFFIX = /(\d)[.,/]-(?= |$)/;

const NUMBER_PATTERN = /^[.,]?\d[\d.,' ]*$/;
/** "-50", "$-50", "50-" and the accounting form "(50)". */
const NEGATIVE_PATTERN = /^\D*-\D*\d|\d ?-$|^\(\D*\d.*\)$/;
/** "1,234" or "1.234": the separator can be a group separator or a decimal separator. */
const AMBIGUOUS_SEPARATOR_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const INTEGER_PATTERNS = [
  /^\d*$/, // 1234567
  /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$/, // 1,234,567
  /^[1-9]\d?(,\d{2})+,\d{3}$/, // 12,34,567
];

const MALFORMED_MESSAGE = 'That does not look like an amount. Enter one number, such as 1250.';

/** Returns the largest amount that a form accepts. */
export function getMaxAmountMinorUnits(currency: string): number {
  return MAX_AMOUNT_MAJOR_UNITS * 10 ** getCurrency(currency).exponent;
}

function normalizeAmountText(text: string, decimalSeparator: string): string {
  return normalizeNumericText(text)
    .replace(ARABIC_DECIMAL_SEPARATOR, decimalSeparator)
    .replace(APOSTROPHE_GROUP_SEPARATORS, "'")
    .replace(WHOLE_AMOUNT_SUFFIX, '$1');
}

/** Returns the digits and separators of `amountText`, which may carry labels of `currency`. */
function extractNumberText(amountText: string, currency: Currency): ParseResult<string> {
  if (amountText === '') return { ok: false, error: 'Enter an amount.' };
  if (NEGATIVE_PATTERN.test(amountText)) {
    return { ok: false, error: 'An amount cannot be negative. Enter just the number.' };
  }
  // "5k" is checked first because K is also a currency symbol.
  if (/\dk$/i.test(amountText)) {
    return { ok: false, error: 'Write the amount in full, such as 5000 for 5k.' };
  }

  const numberText = removeCurrencyLabels(amountText, currency);
  if (NUMBER_PATTERN.test(numberText)) return { ok: true, value: numberText };

  if (CURRENCIES.some((other) => NUMBER_PATTERN.test(removeCurrencyLabels(amountText, other)))) {
    return {
      ok: false,
      error: `That looks like another currency. Enter the amount in ${currency.code}.`,
    };
  }
  return { ok: false, error: MALFORMED_MESSAGE };
}

/** Splits at the last comma or point, unless it repeats: only a group separator repeats. */
function splitDigits(numberText: string): ParseResult<DecimalDigits> {
  const index = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  const hasFraction = index >= 0 && numberText.indexOf(numberText.charAt(index)) === index;
  const integerText = hasFraction ? numberText.slice(0, index) : numberText;
  const fractionDigits = hasFraction ? numberText.slice(index + 1) : '';

  if (!INTEGER_PATTERNS.some((pattern) => pattern.test(integerText)) || /\D/.test(fractionDigits)) {
    return { ok: false, error: MALFORMED_MESSAGE };
  }
  return { ok: true, value: { integerDigits: integerText.replace(/\D/g, ''), fractionDigits } };
}

/** Reads "1,234" only when `decimalSeparator` and `exponent` both support the same reading. */
function splitAmbiguousDigits(
  numberText: string,
  decimalSeparator: string,
  exponent: number,
): ParseResult<DecimalDigits> {
  const hasDecimalSeparator = numberText.includes(decimalSeparator);
  if (hasDecimalSeparator && exponent === 3) return splitDigits(numberText);

  const integerDigits = numberText.replace(/\D/g, '');
  if (!hasDecimalSeparator && exponent < 3) {
    return { ok: true, value: { integerDigits, fractionDigits: '' } };
  }

  const fractionDigits = numberText.slice(-3).slice(0, exponent);
  const smallerAmountText = [numberText.slice(0, -4), fractionDigits]
    .filter((digits) => digits !== '')
    .join(decimalSeparator);
  return {
    ok: false,
    error: `${numberText} can be read in two ways. Enter ${integerDigits} or ${smallerAmountText}.`,
  };
}

function convertToMinorUnits(
  { integerDigits, fractionDigits }: DecimalDigits,
  { code, exponent }: Currency,
): ParseResult<number> {
  // Spreadsheets append ".00" even in a currency that has no decimal places.
  const significantDigits = /^0{1,2}$/.test(fractionDigits) ? '' : fractionDigits;
  if (significantDigits.length > exponent) {
    const error =
      exponent === 0
        ? `${code} amounts have no decimal places. Enter a whole number.`
        : `Use no more than ${exponent} decimal places.`;
    return { ok: false, error };
  }

  const amountMinorUnits = Number(integerDigits + significantDigits.padEnd(exponent, '0'));
  if (amountMinorUnits === 0) return { ok: false, error: 'Enter an amount greater than zero.' };
  if (amountMinorUnits > getMaxAmountMinorUnits(code)) {
    return { ok: false, error: 'That amount is too large. Enter 10,000,000 or less.' };
  }
  return { ok: true, value: amountMinorUnits };
}

/**
 * Parses a typed or pasted positive amount into minor units. A comma and a point both work as the
 * decimal separator; the device's `decimalSeparator` only decides text such as "1,234".
 */
export function parseAmount(text: string, options: AmountInputOptions): ParseResult<number> {
  if (hasMultipleCells(text)) return { ok: false, error: MALFORMED_MESSAGE };

  const currency = getCurrency(options.currency);
  const decimalSeparator = options.decimalSeparator === ',' ? ',' : '.';

  const numberText = extractNumberText(normalizeAmountText(text, decimalSeparator), currency);
  if (!numberText.ok) return numberText;

  const digits = AMBIGUOUS_SEPARATOR_PATTERN.test(numberText.value)
    ? splitAmbiguousDigits(numberText.value, decimalSeparator, currency.exponent)
    : splitDigits(numberText.value);
  return digits.ok ? convertToMinorUnits(digits.value, currency) : digits;
}
