import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';

import { quotesAtom } from '@/atoms/quotes';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { QuoteForm } from '@/components/quotes/QuoteForm';
import { QuoteKindList } from '@/components/quotes/QuoteKindList';
import { AppText } from '@/components/text/AppText';
import { useVendor } from '@/hooks/vendors/useVendor';
import type { QuoteKind } from '@/lib/types/quote';
import type { ScreenProps } from '@/lib/types/routes';

export function QuoteEditScreen({ route }: ScreenProps<'QuoteEdit'>): ReactNode {
  const vendor = useVendor(route.params.vendorId);
  const quotes = useAtomValue(quotesAtom);

  const [initialQuote, setInitialQuote] = useState(() =>
    quotes.find(({ id }) => id === route.params.quoteId),
  );
  const [kind, setKind] = useState(initialQuote?.kind ?? route.params.kind);

  function handleSelectKind(selectedKind: QuoteKind): void {
    setInitialQuote(
      quotes.find((quote) => quote.vendorId === vendor.id && quote.kind === selectedKind),
    );
    setKind(selectedKind);
  }

  if (kind) return <QuoteForm vendor={vendor} kind={kind} initialQuote={initialQuote} />;

  return (
    <ScrollScreen variant="modal" title="New quote">
      <AppText role="heading" variant="title">
        {vendor.name}
      </AppText>
      <QuoteKindList onSelect={handleSelectKind} />
    </ScrollScreen>
  );
}
