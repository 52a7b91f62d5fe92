import type { Person } from '@/lib/types/plan';

import { isSameName } from './isSameName';

export function findPersonByName(people: Person[], name: string): Person | undefined {
  return people.find((person) => isSameName(person.name, name));
}
