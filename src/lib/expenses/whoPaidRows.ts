import { type Ledger, type LedgerEntry, type PersonBalance, sumUnattributed } from './ledger';

type HeadingRow = {
  type: 'heading';
  id: string;
  title: string;
  detail: string;
  amountMinorUnits: number;
};

type ExpensePartRow = { type: 'expense'; id: string; entry: LedgerEntry; partMinorUnits: number };

export type WhoPaidRow =
  HeadingRow | { type: 'person'; id: string; balance: PersonBalance } | ExpensePartRow;

function getPeopleSection({ balances }: Ledger): WhoPaidRow[] {
  if (balances.length === 0) return [];
  // One person's excess repayment does not reduce what another is owed.
  const amountMinorUnits = balances.reduce(
    (sum, balance) => sum + Math.max(balance.outstandingMinorUnits, 0),
    0,
  );
  return [
    {
      type: 'heading',
      id: 'people',
      title: 'Still to repay',
      detail: 'People who paid and may be paid back.',
      amountMinorUnits,
    },
    ...balances.map((balance): WhoPaidRow => ({ type: 'person', id: balance.person.id, balance })),
  ];
}

/** Lists the entries whose part is above zero. One can be in two sections, hence the id prefix. */
function getExpenseSection(
  heading: Omit<HeadingRow, 'type'>,
  entries: LedgerEntry[],
  getPartMinorUnits: (entry: LedgerEntry) => number,
): WhoPaidRow[] {
  const rows = entries.map((entry): ExpensePartRow => ({
    type: 'expense',
    id: `${heading.id}-${entry.id}`,
    entry,
    partMinorUnits: getPartMinorUnits(entry),
  }));
  return [{ type: 'heading', ...heading }, ...rows.filter((row) => row.partMinorUnits > 0)];
}

function getUnpaidSection({ entries, unpaidMinorUnits }: Ledger): WhoPaidRow[] {
  return getExpenseSection(
    {
      id: 'unpaid',
      title: 'Still owed to vendors',
      detail:
        unpaidMinorUnits > 0 ? 'Open an expense to record a payment.' : 'Every expense is paid.',
      amountMinorUnits: unpaidMinorUnits,
    },
    entries,
    (entry) => entry.unpaidMinorUnits,
  );
}

function getUnattributedSection({ entries, unattributedMinorUnits }: Ledger): WhoPaidRow[] {
  if (unattributedMinorUnits === 0) return [];
  return getExpenseSection(
    {
      id: 'unattributed',
      title: 'Paid, no one named',
      detail: 'Open an expense to say who paid.',
      amountMinorUnits: unattributedMinorUnits,
    },
    entries,
    (entry) => sumUnattributed(entry.payments),
  );
}

/** Returns no rows when the plan has no expense and no repayment. */
export function getWhoPaidRows(ledger: Ledger): WhoPaidRow[] {
  if (ledger.entries.length === 0 && ledger.balances.length === 0) return [];
  return [
    ...getUnpaidSection(ledger),
    ...getPeopleSection(ledger),
    ...getUnattributedSection(ledger),
  ];
}
