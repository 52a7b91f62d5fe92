import { type ReactNode, useState } from 'react';

import { quotesAtom } from '@/atoms/quotes';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { QuoteForm } from '@/components/quotes/QuoteForm';
import { QuoteKindList } from '@/components/quotes/QuoteKindList';
import { AppText } from '@/components/text/AppText';
import { useRecordSnapshot } from '@/hooks/useRecordSnapshot';
import { useVendor } from '@/hooks/vendors/useVendor';
import type { ScreenProps } from '@/lib/types/routes';

export function QuoteEditScreen({ route }: ScreenProps<'QuoteEdit'>): ReactNode {
  const vendor = useVendor(route.params.vendorId);
  const quote = useRecordSnapshot(quotesAtom, route.params.quoteId);

  const [kind, setKind] = useState(quote?.kind ?? route.params.kind);

  if (kind) return <QuoteForm vendor={vendor} kind={kind} initialQuote={quote} />;

  return (
    <ScrollScreen variant="modal" title="New quote">
      <AppText role="heading" variant="title">
        {vendor.name}
      </AppText>
      <QuoteKindList onSelect={setKind} />
    </ScrollScreen>
  );
}
