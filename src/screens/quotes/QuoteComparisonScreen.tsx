import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { quotedKindsAtom, quotesAtom } from '@/atoms/quotes';
import { PillButton } from '@/components/buttons/PillButton';
import { ChoiceChip } from '@/components/chips/ChoiceChip';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ChosenQuoteStatus } from '@/components/quotes/ChosenQuoteStatus';
import { FuneralHomePicker } from '@/components/quotes/FuneralHomePicker';
import { KindComparison } from '@/components/quotes/KindComparison';
import { AppText } from '@/components/text/AppText';
import { QUOTE_KIND_DETAILS } from '@/lib/quotes/kinds';
import { QUOTE_KINDS } from '@/lib/types/quote';
import type { ScreenProps } from '@/lib/types/routes';

export function QuoteComparisonScreen({
  navigation,
  route,
}: ScreenProps<'QuoteComparison'>): ReactNode {
  const allQuotes = useAtomValue(quotesAtom);
  const defaultKind = useAtomValue(quotedKindsAtom)[0]?.kind;

  const [requestedKind, setRequestedKind] = useState(route.params?.kind);

  const selectedKind = allQuotes.length > 0 ? (requestedKind ?? defaultKind) : undefined;
  const quotes = allQuotes.filter((quote) => quote.kind === selectedKind);
  const quotedVendorIds = quotes.map((quote) => quote.vendorId);

  function handleSelectVendor(vendorId: string): void {
    // A second call to a vendor may be about another kind, so the form asks which.
    const kind = quotedVendorIds.includes(vendorId) ? undefined : selectedKind;
    navigation.navigate('QuoteEdit', { vendorId, kind });
  }

  return (
    <ScrollScreen variant="page" title="Compare prices">
      <ChosenQuoteStatus />
      {allQuotes.length > 0 && (
        <View role="radiogroup" aria-label="Kind of quote" className="flex-row flex-wrap gap-x-2">
          {QUOTE_KINDS.map((kind) => (
            <ChoiceChip
              key={kind}
              label={QUOTE_KIND_DETAILS[kind].label}
              isSelected={kind === selectedKind}
              onPress={() => setRequestedKind(kind)}
            />
          ))}
        </View>
      )}
      {selectedKind && quotes.length > 0 ? (
        <KindComparison key={selectedKind} kind={selectedKind} quotes={quotes} />
      ) : (
        <View className="gap-2">
          <AppText role="heading" variant="title">
            Call two or three funeral homes
          </AppText>
          <AppText color="textSecondary">
            In the same town, one can charge twice as much as another. In the US they must give
            prices over the phone, and you do not have to give your name.
          </AppText>
          <AppText color="textSecondary">
            Rosemary lists what to ask and puts the answers side by side. A quote stays out of your
            budget until you choose it.
          </AppText>
        </View>
      )}
      <FuneralHomePicker
        title={selectedKind ? 'Record another quote' : 'Record your first quote'}
        quotedVendorIds={quotedVendorIds}
        onSelect={handleSelectVendor}
      />
      <PillButton
        variant="plain"
        icon="book-outline"
        label="Your rights when you ask for prices"
        onPress={() => navigation.navigate('Article', { articleId: 'funeral-rule' })}
      />
    </ScrollScreen>
  );
}
