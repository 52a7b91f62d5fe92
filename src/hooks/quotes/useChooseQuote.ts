import { usePlatform } from '@/hooks/usePlatform';
import { useWrite } from '@/hooks/useWrite';
import type { ChoiceAnswers } from '@/lib/quotes/quoteChoice';
import { preserveReceipts } from '@/services/expenses/preserveReceipts';
import { chooseQuote } from '@/storage/chooseQuote';

export function useChooseQuote(): (quoteId: string, answers: ChoiceAnswers) => void {
  const runWrite = useWrite();
  const { files } = usePlatform();
  return (quoteId, answers) =>
    runWrite((context) =>
      preserveReceipts(context, files, () => chooseQuote(context, quoteId, answers)),
    );
}
