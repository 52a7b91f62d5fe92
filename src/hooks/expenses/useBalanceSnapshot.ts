import { useStore } from 'jotai';
import { useState } from 'react';

import { ledgerAtom } from '@/atoms/expenses';
import type { PersonBalance } from '@/lib/expenses/ledger';

/** Returns the balance of `personId` as it was when the screen opened. */
export function useBalanceSnapshot(personId: string): PersonBalance {
  const store = useStore();
  const [balance] = useState(() =>
    store.get(ledgerAtom).balances.find(({ person }) => person.id === personId),
  );
  if (!balance) throw new Error(`personId ${personId} has no payment and no repayment`);
  return balance;
}
