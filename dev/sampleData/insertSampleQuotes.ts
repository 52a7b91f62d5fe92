import type { QuoteKind } from '@/lib/types/quote';
import { saveQuote } from '@/storage/quotes';

import type { SampleContext } from './SampleContext';

const CROWDED_PRICE_FACTOR = 2345.67;

type SampleQuote = {
  kind: QuoteKind;
  /** In major units, like the numbers in `prices`. */
  packagePrice?: number;
  prices: Record<string, number | 'included'>;
};

/** One list of quotes for each funeral home. Further funeral homes repeat them. */
const SAMPLE_QUOTES: SampleQuote[][] = [
  [
    {
      kind: 'cremation_with_service',
      prices: {
        basic_services: 1200,
        transfer: 350,
        crematory_fee: 400,
        cremation_container: 150,
        urn: 100,
      },
    },
    {
      kind: 'direct_cremation',
      packagePrice: 1395,
      prices: {
        direct_cremation: 'included',
        basic_services: 'included',
        transfer: 'included',
        crematory_fee: 'included',
        cremation_container: 0,
      },
    },
  ],
  [
    {
      kind: 'cremation_with_service',
      prices: { basic_services: 2100, transfer: 395, crematory_fee: 375, cremation_container: 160 },
    },
    {
      kind: 'direct_cremation',
      prices: { direct_cremation: 995, basic_services: 600, transfer: 395 },
    },
  ],
];

export function insertSampleQuotes(context: SampleContext, vendorIds: string[]): void {
  function toMinorUnits(price: number): number {
    return Math.round(price * 100 * (context.isCrowded ? CROWDED_PRICE_FACTOR : 1));
  }

  vendorIds.forEach((vendorId, index) => {
    for (const { kind, packagePrice, prices } of SAMPLE_QUOTES[index % SAMPLE_QUOTES.length] ??
      []) {
      saveQuote(
        context,
        { id: context.generateId(), vendorId, kind },
        {
          packagePriceMinorUnits: packagePrice === undefined ? null : toMinorUnits(packagePrice),
          requiresCasket: false,
          notes: null,
          items: Object.entries(prices).map(([itemKey, price]) => ({
            itemKey,
            customLabel: null,
            status: price === 'included' ? 'included' : 'priced',
            amountMinorUnits: price === 'included' ? null : toMinorUnits(price),
            includedInKey: null,
          })),
        },
      );
    }
  });
}
