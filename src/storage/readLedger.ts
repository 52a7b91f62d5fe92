import { getLedger, type Ledger } from '@/lib/expenses/ledger';
import type { Database } from '@/platform/PlatformAdapters';

import { listExpenses } from './expenses';
import { listPayments } from './payments';
import { listPeople } from './people';
import { listRepayments } from './repayments';
import { listVendors } from './vendors';

export function readLedger(database: Database, planId: string): Ledger {
  return getLedger({
    expenses: listExpenses(database, planId),
    payments: listPayments(database, planId),
    repayments: listRepayments(database, planId),
    people: listPeople(database, planId),
    vendors: listVendors(database, planId),
  });
}
