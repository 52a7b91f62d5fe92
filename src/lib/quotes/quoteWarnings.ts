import { BASIC_SERVICES_KEY, CREMATORY_FEE_KEY } from './catalogItem';
import { QUOTE_KIND_DETAILS } from './kinds';
import { findLine, type QuoteSummary } from './summarizeQuote';

type QuoteWarning = { title: string; detail: string };

/** True when `quote` charges for basic services although its base price must contain them. */
export function hasExtraBasicServicesFee(quote: QuoteSummary): boolean {
  const feeMinorUnits = findLine(quote, BASIC_SERVICES_KEY)?.amountMinorUnits ?? 0;
  return QUOTE_KIND_DETAILS[quote.kind].includesBasicServices && feeMinorUnits > 0;
}

export function getQuoteWarnings(quote: QuoteSummary): QuoteWarning[] {
  const { label, isCremation, baseItemKey } = QUOTE_KIND_DETAILS[quote.kind];
  const baseLine = findLine(quote, baseItemKey);
  const warnings: QuoteWarning[] = [];

  if (quote.packagePriceMinorUnits !== null && baseLine && baseLine.amountMinorUnits > 0) {
    warnings.push({
      title: `${quote.vendorName} has two main prices`,
      detail: `“${baseLine.label}” is added on top of the package price. If the package covers it, mark it as included.`,
    });
  }
  if (hasExtraBasicServicesFee(quote)) {
    warnings.push({
      title: `${quote.vendorName} adds a basic services fee`,
      detail: `In the US, the price of ${label.toLowerCase()} must already include it. Ask them to take it off.`,
    });
  }
  if (quote.kind === 'direct_cremation' && quote.requiresCasket) {
    warnings.push({
      title: `${quote.vendorName} says you need a casket`,
      detail:
        'In the US, no one can require a casket for direct cremation. Ask for a plain container.',
    });
  }
  if (isCremation && !quote.coveredKeys.has(CREMATORY_FEE_KEY)) {
    warnings.push({
      title: `No crematory fee from ${quote.vendorName} yet`,
      detail: 'Ask whether the cremation itself is in their price or billed separately.',
    });
  }
  return warnings;
}
