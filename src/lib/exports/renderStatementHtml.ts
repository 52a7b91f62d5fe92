import { formatMediumDate } from '@/lib/dates/formatDates';
import { CATEGORIES } from '@/lib/expenses/categories';
import type { Ledger } from '@/lib/expenses/ledger';
import { type AmountFormatOptions, formatAmount } from '@/lib/money/formatAmount';

import type { NumberedEntry } from './getNumberedEntries';
import { type Html, html } from './html';
import {
  renderBalanceTable,
  renderCategoryTable,
  renderExpenseTable,
  renderRepaymentTable,
  renderTotals,
} from './ledgerTables';
import {
  joinDetails,
  renderDetail,
  renderNote,
  renderSection,
  renderSubsection,
} from './printElements';
import { type PrintContext, renderPrintDocument } from './renderPrintDocument';

const OMISSION_TEXT = {
  pdf: 'This receipt is a PDF file. It can be sent separately.',
  unreadable: 'The photo of this receipt is missing or could not be read.',
  over_limit: 'This photo did not fit in the statement. It can be sent separately.',
};

/** The receipt of `entry`, as a JPEG or with the reason why it is not shown. */
export type StatementReceipt = { entry: NumberedEntry } & (
  { jpegBase64: string } | { omissionReason: keyof typeof OMISSION_TEXT }
);

function renderReceipt(receipt: StatementReceipt, options: AmountFormatOptions): Html {
  const { entry } = receipt;
  const title = `Receipt ${entry.entryNumber}`;
  const description = joinDetails([
    entry.payeeName ?? CATEGORIES[entry.category].label,
    formatMediumDate(entry.date, options.languageTag),
    formatAmount(entry.amountMinorUnits, options),
  ]);
  const content =
    'jpegBase64' in receipt
      ? html`<img alt="${title}" src="data:image/jpeg;base64,${receipt.jpegBase64}" />`
      : renderDetail(OMISSION_TEXT[receipt.omissionReason]);

  return html`<figure>
    <figcaption><strong>${title}</strong> · ${description}</figcaption>
    ${content}
  </figure>`;
}

function renderOmittedReceipts(
  receipts: StatementReceipt[],
  options: AmountFormatOptions,
): Html | null {
  const omittedReceipts = receipts.filter((receipt) => 'omissionReason' in receipt);
  if (omittedReceipts.length === 0) return null;
  return renderSection(
    'Receipts not shown',
    omittedReceipts.map((receipt) => renderReceipt(receipt, options)),
  );
}

function renderPhotoReceipts(
  receipts: StatementReceipt[],
  options: AmountFormatOptions,
): Html | null {
  const photoReceipts = receipts.filter((receipt) => 'jpegBase64' in receipt);
  if (photoReceipts.length === 0) return null;
  const section = renderSection('Receipts', [
    renderNote('Each receipt has the number of its expense.'),
    photoReceipts.map((receipt) => renderReceipt(receipt, options)),
  ]);
  return html`<div class="appendix">${section}</div>`;
}

function renderBalances(ledger: Ledger, options: AmountFormatOptions): Html | null {
  if (ledger.balances.length === 0) return null;
  const hasRepayments = ledger.balances.some(({ repayments }) => repayments.length > 0);
  return renderSection('Who paid', [
    renderBalanceTable(ledger, options),
    hasRepayments ? renderSubsection('Repayments', renderRepaymentTable(ledger, options)) : null,
  ]);
}

/** Returns the statement of `ledger` as a self-contained HTML document. */
export function renderStatementHtml(
  context: PrintContext,
  ledger: Ledger,
  receipts: StatementReceipt[],
): string {
  const { plan, languageTag } = context;
  const options = { currency: plan.currency, languageTag };

  return renderPrintDocument(context, {
    title: 'Statement of funeral expenses',
    subtitle: joinDetails([plan.name, `Amounts in ${plan.currency}`]),
    typeSize: 'regular',
    content: [
      renderSection('Summary', renderTotals(ledger, options)),
      renderSection('Totals by category', renderCategoryTable(ledger, options)),
      renderBalances(ledger, options),
      renderSection('Expenses', renderExpenseTable(ledger, options)),
      renderOmittedReceipts(receipts, options),
      renderPhotoReceipts(receipts, options),
    ],
  });
}
