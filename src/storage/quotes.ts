import { asc, eq, type SQL, sql } from 'drizzle-orm';

import { groupBy } from '@/lib/groupBy';
import type { QuoteDetails } from '@/lib/quotes/quoteForm';
import type { ItemizedQuote } from '@/lib/quotes/summarizeQuote';
import type { Quote } from '@/lib/types/quote';
import type { Database } from '@/platform/PlatformAdapters';

import { quoteItems, quotes, vendors } from './schema';
import type { WriteContext } from './WriteContext';

function selectQuotes(database: Database, condition: SQL): ItemizedQuote[] {
  const items = database
    .select({ item: quoteItems })
    .from(quoteItems)
    .innerJoin(quotes, eq(quotes.id, quoteItems.quoteId))
    .where(condition)
    .orderBy(asc(quoteItems.position))
    .all()
    .map(({ item }) => item);
  const itemsByQuoteId = groupBy(items, (item) => item.quoteId);

  return database
    .select({ quote: quotes, vendorName: vendors.name })
    .from(quotes)
    .innerJoin(vendors, eq(vendors.id, quotes.vendorId))
    .where(condition)
    .orderBy(asc(quotes.createdAt), sql`${quotes}.rowid`)
    .all()
    .map(({ quote, vendorName }) => ({
      ...quote,
      vendorName,
      items: itemsByQuoteId.get(quote.id) ?? [],
    }));
}

/** Returns the quotes of `planId`, oldest first. */
export function listQuotes(database: Database, planId: string): ItemizedQuote[] {
  return selectQuotes(database, eq(quotes.planId, planId));
}

export function findQuote(database: Database, quoteId: string): ItemizedQuote | undefined {
  return selectQuotes(database, eq(quotes.id, quoteId))[0];
}

/** Creates or updates the quote `id`, and replaces its items with those of `details`. */
export function saveQuote(
  { database, planId, now, generateId }: WriteContext,
  { id, vendorId, kind }: Pick<Quote, 'id' | 'vendorId' | 'kind'>,
  details: QuoteDetails,
): void {
  const { items, ...columns } = details;
  database
    .insert(quotes)
    .values({ ...columns, id, planId, vendorId, kind, createdAt: now, updatedAt: now })
    .onConflictDoUpdate({ target: quotes.id, set: { ...columns, updatedAt: now } })
    .run();
  database.delete(quoteItems).where(eq(quoteItems.quoteId, id)).run();

  const itemRows = items.map((item, position) => ({
    ...item,
    id: generateId(),
    planId,
    quoteId: id,
    position,
  }));
  if (itemRows.length > 0) database.insert(quoteItems).values(itemRows).run();
}

/** Deletes the quote and its items. The expense of a chosen quote stays. */
export function deleteQuote({ database }: WriteContext, quoteId: string): void {
  database.delete(quotes).where(eq(quotes.id, quoteId)).run();
}
