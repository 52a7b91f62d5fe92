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
import type { ScreenProps } from '@/lib/types/routes';

export function QuoteComparisonScreen({
  navigation,
  route,
}: ScreenProps<'QuoteComparison'>): ReactNode {
  const allQuotes = useAtomValue(quotesAtom);
  const kinds = useAtomValue(quotedKindsAtom).map(({ kind }) => kind);

  const [requestedKind, setRequestedKind] = useState(route.params?.kind);

  const selectedKind = kinds.find((kind) => kind === requestedKind) ?? kinds[0];
  const quotes = allQuotes.filter((quote) => quote.kind === selectedKind);

  return (
    <ScrollScreen variant="page" title="Compare prices">
      <ChosenQuoteStatus />
      {selectedKind ? (
        <>
          <View role="radiogroup" aria-label="Kind of quote" className="flex-row flex-wrap gap-x-2">
            {kinds.map((kind) => (
              <ChoiceChip
                key={kind}
                label={QUOTE_KIND_DETAILS[kind].label}
                isSelected={kind === selectedKind}
                onPress={() => setRequestedKind(kind)}
              />
            ))}
          </View>
          <KindComparison key={selectedKind} kind={selectedKind} quotes={quotes} />
        </>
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
        quotedVendorIds={quotes.map((quote) => quote.vendorId)}
        onSelect={(vendorId) => navigation.navigate('QuoteEdit', { vendorId, kind: selectedKind })}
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
