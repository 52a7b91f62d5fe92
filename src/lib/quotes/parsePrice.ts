import { getCurrency } from '@/lib/money/currencies';
import { type AmountInputOptions, parseAmount } from '@/lib/money/parseAmount';
import { removeCurrencyLabels } from '@/lib/money/removeCurrencyLabels';
import { normalizeNumericText } from '@/lib/text/normalizeNumericText';
import type { ParseResult } from '@/lib/types/common';

const ZERO_PATTERN = /^0+([.,]0*)?$/;

/** Like `parseAmount`, but also reads "0" and "free" as zero. */
export function parsePrice(text: string, options: AmountInputOptions): ParseResult<number> {
  const line = normalizeNumericText(text).toLowerCase();
  const numberText = removeCurrencyLabels(line, getCurrency(options.currency));
  const isFree = line === 'free' || ZERO_PATTERN.test(numberText);
  return isFree ? { ok: true, value: 0 } : parseAmount(text, options);
}
