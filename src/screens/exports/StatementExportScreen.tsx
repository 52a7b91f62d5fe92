import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';

import { ledgerAtom } from '@/atoms/expenses';
import { PillButton } from '@/components/buttons/PillButton';
import { TotalAmount } from '@/components/expenses/TotalAmount';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { RowGroup } from '@/components/form/RowGroup';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useExports } from '@/hooks/exports/useExports';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { formatCount } from '@/lib/text/formatCount';
import type { ScreenProps } from '@/lib/types/routes';

const TITLE = 'Export statement';

const FORMAT_DESCRIPTIONS = {
  pdf: 'For a benefits claim or the executor, who settles the estate. It lists each expense, the totals and who paid.',
  csv: 'Opens in Excel, Numbers or Google Sheets, with a row for each expense, payment and repayment.',
};

export function StatementExportScreen({ navigation }: ScreenProps<'StatementExport'>): ReactNode {
  const { isExporting, receiptFraction, exportStatementPdf, exportStatementCsv } = useExports();
  const { formatMoney } = useMoneyFormat();
  const { entries, totalMinorUnits, unpaidMinorUnits } = useAtomValue(ledgerAtom);

  const [format, setFormat] = useState<'pdf' | 'csv'>('pdf');
  const [includesReceipts, setIncludesReceipts] = useState(true);

  const hasReceipts = entries.some((entry) => entry.receiptPath !== null);
  const unpaidText =
    unpaidMinorUnits > 0 ? `${formatMoney(unpaidMinorUnits)} still owed` : 'Paid in full';

  function handleExport(): Promise<void> {
    return format === 'pdf' ? exportStatementPdf({ includesReceipts }) : exportStatementCsv();
  }

  if (entries.length === 0) {
    return (
      <ScrollScreen variant="modal" title={TITLE}>
        <EmptyState
          message="Nothing to export yet"
          detail="A statement lists your expenses and who paid them."
          button={{
            label: 'Add expense',
            onPress: () => navigation.navigate('ExpenseEdit', {}),
          }}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      variant="modal"
      title={TITLE}
      mainButton={
        <PillButton
          icon="share-outline"
          label={isExporting ? 'Making the file…' : `Export ${format.toUpperCase()}`}
          disabled={isExporting}
          onPress={handleExport}
        />
      }
    >
      <TotalAmount
        amountText={formatMoney(totalMinorUnits)}
        caption={`${formatCount(entries.length, 'expense')} · ${unpaidText}`}
      />
      <RowGroup title="Kind of file" footer={FORMAT_DESCRIPTIONS[format]}>
        <ChoiceRow
          label="PDF document"
          isSelected={format === 'pdf'}
          onPress={() => setFormat('pdf')}
        />
        <ChoiceRow
          label="Spreadsheet (CSV)"
          isSelected={format === 'csv'}
          onPress={() => setFormat('csv')}
        />
      </RowGroup>
      {format === 'pdf' && hasReceipts && (
        <RowGroup footer="A receipt that is itself a PDF is listed but not shown. Send it from its expense.">
          <ChoiceRow
            role="checkbox"
            label="Include receipt photos"
            isSelected={includesReceipts}
            onPress={() => setIncludesReceipts(!includesReceipts)}
          />
        </RowGroup>
      )}

      {receiptFraction !== null && (
        <ProgressBar
          fraction={receiptFraction}
          label={`Preparing receipts, ${Math.round(receiptFraction * 100)}%`}
        />
      )}
    </ScrollScreen>
  );
}
