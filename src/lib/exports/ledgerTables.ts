import { formatMediumDate } from '@/lib/dates/formatDates';
import { CATEGORIES } from '@/lib/expenses/categories';
import type { Ledger, LedgerPayment } from '@/lib/expenses/ledger';
import { REPAYMENT_SOURCE_LABELS } from '@/lib/expenses/repaymentSources';
import { type AmountFormatOptions, formatAmount } from '@/lib/money/formatAmount';

import { getNumberedEntries, type NumberedEntry } from './getNumberedEntries';
import { type Html, html, type HtmlValue } from './html';
import { joinDetails, renderDetail, renderNote, renderTable } from './printElements';

export function renderCategoryTable(ledger: Ledger, options: AmountFormatOptions): Html {
  return renderTable(
    [
      { heading: 'Category', kind: 'text' },
      { heading: 'Amount', kind: 'amount' },
    ],
    ledger.categoryTotals.map(({ category, amountMinorUnits }) => [
      CATEGORIES[category].label,
      formatAmount(amountMinorUnits, options),
    ]),
    ['Total', formatAmount(ledger.totalMinorUnits, options)],
  );
}

function describePayment(payment: LedgerPayment, options: AmountFormatOptions): string {
  const amountText = formatAmount(payment.amountMinorUnits, options);
  const payerText = payment.personName === null ? '' : ` by ${payment.personName}`;
  return `${amountText} paid${payerText} on ${formatMediumDate(payment.date, options.languageTag)}`;
}

function renderEntryDescription(entry: NumberedEntry, options: AmountFormatOptions): HtmlValue {
  const unpaidText = `${formatAmount(entry.unpaidMinorUnits, options)} still owed`;
  return [
    joinDetails([entry.payeeName, CATEGORIES[entry.category].label]),
    renderDetail(entry.note),
    entry.payments.map((payment) => renderDetail(describePayment(payment, options))),
    entry.unpaidMinorUnits > 0
      ? html`<div class="detail"><strong>${unpaidText}</strong></div>`
      : null,
  ];
}

export function renderExpenseTable(ledger: Ledger, options: AmountFormatOptions): Html {
  return renderTable(
    [
      { heading: 'No.', kind: 'short' },
      { heading: 'Date', kind: 'short' },
      { heading: 'Expense', kind: 'text' },
      { heading: 'Amount', kind: 'amount' },
    ],
    getNumberedEntries(ledger).map((entry) => [
      entry.entryNumber,
      formatMediumDate(entry.date, options.languageTag),
      renderEntryDescription(entry, options),
      formatAmount(entry.amountMinorUnits, options),
    ]),
    [null, null, 'Total', formatAmount(ledger.totalMinorUnits, options)],
  );
}

export function renderBalanceTable(ledger: Ledger, options: AmountFormatOptions): HtmlValue {
  const { balances, unattributedMinorUnits } = ledger;
  const hasNegativeBalance = balances.some((balance) => balance.outstandingMinorUnits < 0);
  const unattributedText = formatAmount(unattributedMinorUnits, options);
  return [
    renderTable(
      [
        { heading: 'Person', kind: 'text' },
        { heading: 'Paid', kind: 'amount' },
        { heading: 'Repaid', kind: 'amount' },
        { heading: 'Outstanding', kind: 'amount' },
      ],
      balances.map((balance) => [
        balance.person.name,
        formatAmount(balance.paidMinorUnits, options),
        formatAmount(balance.repaidMinorUnits, options),
        formatAmount(balance.outstandingMinorUnits, options),
      ]),
    ),
    hasNegativeBalance
      ? renderNote('A negative amount means that the person received more than they paid.')
      : null,
    unattributedMinorUnits > 0
      ? renderNote(`Another ${unattributedText} was paid with no name recorded.`)
      : null,
  ];
}

export function renderRepaymentTable(ledger: Ledger, options: AmountFormatOptions): Html {
  return renderTable(
    [
      { heading: 'Repaid to', kind: 'text' },
      { heading: 'Date', kind: 'short' },
      { heading: 'From', kind: 'short' },
      { heading: 'Amount', kind: 'amount' },
    ],
    ledger.balances.flatMap(({ person, repayments }) =>
      repayments.map((repayment) => [
        person.name,
        formatMediumDate(repayment.date, options.languageTag),
        REPAYMENT_SOURCE_LABELS[repayment.source],
        formatAmount(repayment.amountMinorUnits, options),
      ]),
    ),
  );
}

/** Returns the ledger's three totals, followed by `extraTotals`. */
export function renderTotals(
  ledger: Ledger,
  options: AmountFormatOptions,
  extraTotals: { label: string; amountMinorUnits: number }[] = [],
): Html {
  const rows = [
    { label: 'Total expenses', amountMinorUnits: ledger.totalMinorUnits },
    { label: 'Paid so far', amountMinorUnits: ledger.paidMinorUnits },
    { label: 'Still owed to vendors', amountMinorUnits: ledger.unpaidMinorUnits },
    ...extraTotals,
  ].map(
    ({ label, amountMinorUnits }) =>
      html`<tr>
        <th scope="row">${label}</th>
        <td class="amount">${formatAmount(amountMinorUnits, options)}</td>
      </tr>`,
  );
  return html`<table>
    ${rows}
  </table>`;
}
