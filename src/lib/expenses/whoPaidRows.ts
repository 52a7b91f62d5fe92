import type { Ledger, LedgerEntry, PersonBalance } from './ledger';

type HeadingRow = {
  type: 'heading';
  id: string;
  title: string;
  detail: string;
  amountMinorUnits: number;
};

export type WhoPaidRow =
  | HeadingRow
  | { type: 'person'; id: string; balance: PersonBalance }
  | { type: 'expense'; id: string; entry: LedgerEntry };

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

/** An expense can be in two sections, so its row id includes the heading's. */
function getExpenseSection(
  heading: Omit<HeadingRow, 'type'>,
  entries: LedgerEntry[],
): WhoPaidRow[] {
  return [
    { type: 'heading', ...heading },
    ...entries.map((entry): WhoPaidRow => ({
      type: 'expense',
      id: `${heading.id}-${entry.id}`,
      entry,
    })),
  ];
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
    entries.filter((entry) => entry.unpaidMinorUnits > 0),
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
    entries.filter((entry) => entry.payments.some((payment) => payment.personId === null)),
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
