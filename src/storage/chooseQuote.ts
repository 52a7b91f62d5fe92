import { eq } from 'drizzle-orm';

import { toCalendarDate } from '@/lib/dates/calendarDates';
import {
  type ChoosableQuote,
  findChosenExpense,
  getChoiceError,
  getPaymentDecisions,
  type PaymentDecision,
} from '@/lib/quotes/quoteChoice';
import { getQuoteTotal } from '@/lib/quotes/summarizeQuote';
import type { Expense } from '@/lib/types/expense';
import { UserFacingError } from '@/lib/UserFacingError';

import { insertExpense, updateExpense } from './expenses';
import { deletePayment } from './payments';
import { getPlan } from './plans';
import { findQuote } from './quotes';
import { readLedger } from './readLedger';
import { quotes } from './schema';
import type { WriteContext } from './WriteContext';

function getExpenseColumns(
  quote: ChoosableQuote,
): Pick<Expense, 'amountMinorUnits' | 'payee' | 'vendorId' | 'quoteId'> {
  return {
    amountMinorUnits: quote.totalMinorUnits,
    payee: null,
    vendorId: quote.vendorId,
    quoteId: quote.id,
  };
}

function addQuoteExpense(context: WriteContext, quote: ChoosableQuote): void {
  const { database, planId, now, generateId } = context;
  insertExpense(database, {
    ...getExpenseColumns(quote),
    id: generateId(),
    planId,
    category: 'funeral_home',
    date: toCalendarDate(now),
    note: null,
    receiptPath: null,
    createdAt: now,
    updatedAt: now,
  });
}

/**
 * Makes `quoteId` the plan's only chosen quote, with one expense for its total. `decision` must be
 * one of `getPaymentDecisions`, or null when there are none.
 */
export function chooseQuote(
  context: WriteContext,
  quoteId: string,
  decision: PaymentDecision | null,
): void {
  const { database, planId } = context;
  const savedQuote = findQuote(database, quoteId);
  if (!savedQuote) throw new Error(`no quote has quoteId ${quoteId}`);
  const quote = { ...savedQuote, totalMinorUnits: getQuoteTotal(savedQuote) };
  const chosenExpense = findChosenExpense(readLedger(database, planId).entries);

  const errorMessage = getChoiceError(quote, chosenExpense, getPlan(database, planId).currency);
  if (errorMessage !== null) throw new UserFacingError(errorMessage);

  const decisions = getPaymentDecisions(quote, chosenExpense);
  const isValidDecision = decision === null ? decisions.length === 0 : decisions.includes(decision);
  if (!isValidDecision) {
    throw new RangeError(`decision must be one of [${decisions}], received ${decision}`);
  }

  if (!chosenExpense) {
    addQuoteExpense(context, quote);
  } else if (decision === 'kept') {
    const { id, paidMinorUnits } = chosenExpense;
    updateExpense(context, id, { amountMinorUnits: paidMinorUnits, quoteId: null });
    addQuoteExpense(context, quote);
  } else {
    if (decision === 'refunded') {
      for (const payment of chosenExpense.payments) deletePayment(database, payment.id);
    }
    // Reusing the row keeps the note and the receipt that the user added.
    updateExpense(context, chosenExpense.id, getExpenseColumns(quote));
  }
  database
    .update(quotes)
    .set({ chosenTotalMinorUnits: quote.totalMinorUnits })
    .where(eq(quotes.id, quoteId))
    .run();
}
