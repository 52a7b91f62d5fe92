import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';

import { chosenExpenseAtom, quotesAtom } from '@/atoms/quotes';
import { PillButton } from '@/components/buttons/PillButton';
import { RoundButton } from '@/components/buttons/RoundButton';
import { Notice } from '@/components/feedback/Notice';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AppText } from '@/components/text/AppText';
import { useQuoteForm } from '@/hooks/quotes/useQuoteForm';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { useContactActions } from '@/hooks/vendors/useContactActions';
import { QUOTE_KIND_DETAILS } from '@/lib/quotes/kinds';
import { hasChangedSinceChosen } from '@/lib/quotes/quoteChoice';
import { formatQuoteTotal, type QuoteSummary } from '@/lib/quotes/summarizeQuote';
import type { QuoteKind } from '@/lib/types/quote';
import type { Vendor } from '@/lib/types/vendor';

import { QuoteFields } from './QuoteFields';
import { QuoteWarnings } from './QuoteWarnings';

type QuoteFormProps = {
  vendor: Vendor;
  kind: QuoteKind;
  /** Undefined for a new quote. */
  initialQuote: QuoteSummary | undefined;
};

export function QuoteForm({ vendor, kind, initialQuote }: QuoteFormProps): ReactNode {
  const { form, quoteId, hasSaveFailed, handleSave, handleDelete } = useQuoteForm(
    vendor.id,
    kind,
    initialQuote,
  );
  const { call } = useContactActions(vendor);
  const { formatShortMoney } = useMoneyFormat();
  const savedQuote = useAtomValue(quotesAtom).find(({ id }) => id === quoteId);
  const chosenExpense = useAtomValue(chosenExpenseAtom);

  return (
    <ScrollScreen variant="modal" title="Quote" onSave={handleSave}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText role="heading" variant="title">
            {vendor.name}
          </AppText>
          <AppText color="textSecondary">{QUOTE_KIND_DETAILS[kind].label}</AppText>
        </View>
        {!call.disabled && (
          <RoundButton icon={call.icon} label={call.label} onPress={call.onPress} />
        )}
      </View>
      {hasSaveFailed ? (
        <Notice
          tone="danger"
          title="Your latest changes are not saved"
          detail="Tap Save to try again."
        />
      ) : (
        <AppText variant="secondary">
          Saved as you type. Leave an item empty if you have not asked, and enter 0 if it is free.
        </AppText>
      )}
      <FormProvider {...form}>
        <QuoteFields quoteId={quoteId} kind={kind} />
      </FormProvider>
      {savedQuote && (
        <>
          <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
            <AppText variant="strong">Total so far</AppText>
            <AppText variant="title">{formatQuoteTotal(savedQuote, formatShortMoney)}</AppText>
          </View>
          {hasChangedSinceChosen(savedQuote, chosenExpense) && (
            <Notice
              tone="info"
              title="Changed since you chose it"
              detail="Your expense keeps its amount until you update it in Compare prices."
            />
          )}
          <QuoteWarnings quote={savedQuote} />
          <PillButton
            variant="danger"
            icon="trash-outline"
            label="Delete quote"
            onPress={handleDelete}
          />
        </>
      )}
    </ScrollScreen>
  );
}
