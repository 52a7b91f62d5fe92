import { eq } from 'drizzle-orm';

import { findPersonByName } from '@/lib/people/findPersonByName';
import { compareText } from '@/lib/text/compareText';
import type { Person } from '@/lib/types/plan';
import type { Database } from '@/platform/PlatformAdapters';

import { payments, people, repayments, tasks } from './schema';
import type { WriteContext } from './WriteContext';

/** Returns the people of `planId` in alphabetical order. */
export function listPeople(database: Database, planId: string): Person[] {
  return database
    .select()
    .from(people)
    .where(eq(people.planId, planId))
    .all()
    .sort((first, second) => compareText(first.name, second.name));
}

/** Returns the id of the person called `name`, ignoring case, and adds them if there is none. */
export function resolvePersonId(context: WriteContext, name: string | null): string | null {
  if (name === null) return null;

  const { database, planId, generateId } = context;
  const existingPerson = findPersonByName(listPeople(database, planId), name);
  if (existingPerson) return existingPerson.id;

  const id = generateId();
  database.insert(people).values({ id, planId, name }).run();
  return id;
}

export function renamePerson({ database }: WriteContext, personId: string, name: string): void {
  database.update(people).set({ name }).where(eq(people.id, personId)).run();
}

export function hasRepayments(database: Database, personId: string): boolean {
  return (
    database.select().from(repayments).where(eq(repayments.personId, personId)).limit(1).all()
      .length > 0
  );
}

/**
 * Gives the person's tasks and payments to `successorId`, or to no one, and deletes the person.
 * Throws if they have a repayment, which must name someone.
 */
export function deletePerson(
  { database, now }: WriteContext,
  personId: string,
  successorId: string | null = null,
): void {
  database
    .update(tasks)
    .set({ assigneeId: successorId, updatedAt: now })
    .where(eq(tasks.assigneeId, personId))
    .run();
  database
    .update(payments)
    .set({ personId: successorId })
    .where(eq(payments.personId, personId))
    .run();
  database.delete(people).where(eq(people.id, personId)).run();
}

/** Moves every record of `sourceId` to `targetId`, then deletes the person `sourceId`. */
export function mergePeople(context: WriteContext, sourceId: string, targetId: string): void {
  context.database
    .update(repayments)
    .set({ personId: targetId })
    .where(eq(repayments.personId, sourceId))
    .run();
  deletePerson(context, sourceId, targetId);
}
