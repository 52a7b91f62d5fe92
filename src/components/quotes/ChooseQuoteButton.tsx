import { type ReactNode, useState } from 'react';

import { PillButton } from '@/components/buttons/PillButton';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { RowGroup } from '@/components/form/RowGroup';
import { Sheet } from '@/components/sheets/Sheet';
import { AppText } from '@/components/text/AppText';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { useSheet } from '@/hooks/useSheet';
import { formatQuoteTotal, type QuoteSummary } from '@/lib/quotes/summarizeQuote';

import { ChoiceConfirmation } from './ChoiceConfirmation';

type ChooseQuoteButtonProps = {
  /** Names both the button and its sheet. */
  label: string;
  variant?: 'primary' | 'tinted';
  quotes: QuoteSummary[];
};

export function ChooseQuoteButton({ label, variant, quotes }: ChooseQuoteButtonProps): ReactNode {
  const { isOpen, openSheet, closeSheet } = useSheet();
  const { formatShortMoney } = useMoneyFormat();

  const [selectedId, setSelectedId] = useState<string | null>(null);

  const selectedQuote =
    quotes.length === 1 ? quotes[0] : quotes.find(({ id }) => id === selectedId);

  return (
    <>
      <PillButton label={label} variant={variant} onPress={openSheet} />
      <Sheet title={label} isOpen={isOpen} onClose={closeSheet}>
        {quotes.length > 1 && (
          <RowGroup>
            {quotes.map((quote) => (
              <ChoiceRow
                key={quote.id}
                label={`${quote.vendorName} · ${formatQuoteTotal(quote, formatShortMoney)}`}
                isSelected={quote === selectedQuote}
                onPress={() => setSelectedId(quote.id)}
              />
            ))}
          </RowGroup>
        )}
        {selectedQuote && (
          <ChoiceConfirmation key={selectedQuote.id} quote={selectedQuote} onChosen={closeSheet} />
        )}
        <AppText variant="secondary" className="text-center">
          Nothing is sent to the funeral home.
        </AppText>
      </Sheet>
    </>
  );
}
