import type { ReactNode } from 'react';

import { ButtonRow } from '@/components/form/ButtonRow';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { RowGroup } from '@/components/form/RowGroup';
import { Sheet } from '@/components/sheets/Sheet';
import { useDialogs } from '@/hooks/useDialogs';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { useSheet } from '@/hooks/useSheet';
import { MAX_COMPARED_QUOTE_COUNT } from '@/lib/quotes/compareQuotes';
import { formatQuoteTotal, type QuoteSummary } from '@/lib/quotes/summarizeQuote';

type QuoteSelectorProps = {
  quotes: QuoteSummary[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
};

/** Picks the quotes to compare when there are more than the table holds. */
export function QuoteSelector({ quotes, selectedIds, onChange }: QuoteSelectorProps): ReactNode {
  const { isOpen, openSheet, closeSheet } = useSheet();
  const { formatShortMoney } = useMoneyFormat();
  const { showMessage } = useDialogs();

  function handleToggle(quoteId: string): void {
    if (selectedIds.includes(quoteId)) {
      onChange(selectedIds.filter((id) => id !== quoteId));
    } else if (selectedIds.length < MAX_COMPARED_QUOTE_COUNT) {
      onChange([...selectedIds, quoteId]);
    } else {
      void showMessage(
        `Up to ${MAX_COMPARED_QUOTE_COUNT} quotes fit side by side`,
        'Uncheck one of the others first.',
      );
    }
  }

  return (
    <>
      <RowGroup>
        <ButtonRow
          icon="options-outline"
          label="Quotes to compare"
          value={`${selectedIds.length} of ${quotes.length}`}
          onPress={openSheet}
        />
      </RowGroup>
      <Sheet title="Quotes to compare" isOpen={isOpen} onClose={closeSheet}>
        <RowGroup>
          {quotes.map((quote) => (
            <ChoiceRow
              key={quote.id}
              role="checkbox"
              label={`${quote.vendorName} · ${formatQuoteTotal(quote, formatShortMoney)}`}
              isSelected={selectedIds.includes(quote.id)}
              onPress={() => handleToggle(quote.id)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
