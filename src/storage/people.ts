import { eq } from 'drizzle-orm';

import { compareText } from '@/lib/text/compareText';
import type { Person } from '@/lib/types/plan';
import type { Database } from '@/platform/PlatformAdapters';

import { people } from './schema';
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
  const existingPerson = listPeople(database, planId).find(
    (person) => person.name.toLowerCase() === name.toLowerCase(),
  );
  if (existingPerson) return existingPerson.id;

  const id = generateId();
  database.insert(people).values({ id, planId, name }).run();
  return id;
}
