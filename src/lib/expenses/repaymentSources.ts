import type { RepaymentSource } from '@/lib/types/expense';

export const REPAYMENT_SOURCE_LABELS: Record<RepaymentSource, string> = {
  estate: 'Estate',
  insurance: 'Insurance',
  benefit: 'Benefit',
  gift: 'Gift',
};

export const REPAYMENT_SOURCE_EXPLANATIONS: Record<RepaymentSource, string> = {
  estate: 'The estate is the money and property left by the person who died.',
  insurance: 'Money from a life or burial insurance policy.',
  benefit: 'Money from a program such as Social Security or the VA, or from an employer.',
  gift: 'Money from family, friends or a fundraiser.',
};
