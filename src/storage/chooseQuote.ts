import { eq } from 'drizzle-orm';

import { toCalendarDate } from '@/lib/dates/calendarDates';
import { findPossibleDuplicates } from '@/lib/quotes/possibleDuplicates';
import {
  type ChoiceAnswers,
  findChosenExpense,
  getChoiceError,
  getPaymentDecisions,
  isVendorChange,
  type QuoteChoice,
} from '@/lib/quotes/quoteChoice';
import { getQuoteTotal } from '@/lib/quotes/summarizeQuote';
import { UserFacingError } from '@/lib/UserFacingError';

import { removeUnpaidBalance } from './expenseEdits';
import { insertExpense, updateExpense } from './expenses';
import { mergeExpenses } from './mergeExpenses';
import { deletePayment } from './payments';
import { getPlan } from './plans';
import { findQuote } from './quotes';
import { readLedger } from './readLedger';
import { quotes } from './schema';
import type { WriteContext } from './WriteContext';

/** Adds the expense of the choice, or reuses that of the previous one. Returns its id. */
function saveQuoteExpense(
  context: WriteContext,
  { quote, chosenExpense, decision }: QuoteChoice,
): string {
  const { database, planId, now, generateId } = context;
  const columns = {
    amountMinorUnits: quote.totalMinorUnits,
    payee: null,
    vendorId: quote.vendorId,
    quoteId: quote.id,
  };
  const newBillColumns = { ...columns, date: toCalendarDate(now), receiptPath: null };

  if (chosenExpense && decision !== 'kept') {
    if (decision === 'refunded') {
      for (const payment of chosenExpense.payments) deletePayment(database, payment.id);
    }
    updateExpense(
      context,
      chosenExpense.id,
      isVendorChange(quote, chosenExpense) ? newBillColumns : columns,
    );
    return chosenExpense.id;
  }

  if (chosenExpense) removeUnpaidBalance(context, chosenExpense);
  const id = generateId();
  insertExpense(database, {
    ...newBillColumns,
    id,
    planId,
    category: 'funeral_home',
    note: null,
    createdAt: now,
    updatedAt: now,
  });
  return id;
}

/**
 * Makes `quoteId` the plan's only chosen quote, with one expense for its total. It can detach a
 * receipt, so call it through `preserveReceipts`.
 */
export function chooseQuote(
  context: WriteContext,
  quoteId: string,
  { decision, isPartOfBillById }: ChoiceAnswers,
): void {
  const { database, planId } = context;
  const savedQuote = findQuote(database, quoteId);
  if (!savedQuote) throw new Error(`no quote has quoteId ${quoteId}`);
  const quote = { ...savedQuote, totalMinorUnits: getQuoteTotal(savedQuote) };
  const { entries } = readLedger(database, planId);
  const chosenExpense = findChosenExpense(entries);
  const possibleDuplicates = findPossibleDuplicates(entries, quote);
  const mergedEntries = possibleDuplicates.filter(({ id }) => isPartOfBillById[id]);
  const choice = { quote, chosenExpense, decision, mergedEntries };

  const errorMessage = getChoiceError(choice, getPlan(database, planId).currency);
  if (errorMessage !== null) throw new UserFacingError(errorMessage);

  const decisions = getPaymentDecisions(quote, chosenExpense);
  const isValidDecision = decision === null ? decisions.length === 0 : decisions.includes(decision);
  if (!isValidDecision) {
    throw new RangeError(`decision must be one of [${decisions}], received ${decision}`);
  }
  const unansweredEntry = possibleDuplicates.find(({ id }) => !(id in isPartOfBillById));
  if (unansweredEntry) {
    throw new RangeError(`isPartOfBillById has no answer for expense ${unansweredEntry.id}`);
  }

  const expenseId = saveQuoteExpense(context, choice);
  const mergedIds = mergedEntries.map(({ id }) => id);
  mergeExpenses(context, mergedIds, expenseId);
  database
    .update(quotes)
    .set({ chosenTotalMinorUnits: quote.totalMinorUnits })
    .where(eq(quotes.id, quoteId))
    .run();
}
