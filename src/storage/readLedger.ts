import { getLedger, type Ledger } from '@/lib/expenses/ledger';
import type { Database } from '@/platform/PlatformAdapters';

import { listExpenses } from './expenses';
import { listPayments } from './payments';
import { listPeople } from './people';
import { listRepayments } from './repayments';
import { listVendors } from './vendors';

/** A caller that has already read the plan's `vendors` passes them. */
export function readLedger(
  database: Database,
  planId: string,
  vendors = listVendors(database, planId),
): Ledger {
  return getLedger({
    expenses: listExpenses(database, planId),
    payments: listPayments(database, planId),
    repayments: listRepayments(database, planId),
    people: listPeople(database, planId),
    vendors,
  });
}
