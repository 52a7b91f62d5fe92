import type { RepaymentSource } from '@/lib/types/expense';

export const REPAYMENT_SOURCE_LABELS: Record<RepaymentSource, string> = {
  estate: 'Estate',
  insurance: 'Insurance',
  benefit: 'Benefit',
  gift: 'Gift',
};
