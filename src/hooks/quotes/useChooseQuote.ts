import { useWrite } from '@/hooks/useWrite';
import type { PaymentDecision } from '@/lib/quotes/quoteChoice';
import { chooseQuote } from '@/storage/chooseQuote';

export function useChooseQuote(): (quoteId: string, decision: PaymentDecision | null) => void {
  const runWrite = useWrite();
  return (quoteId, decision) => runWrite((context) => chooseQuote(context, quoteId, decision));
}
