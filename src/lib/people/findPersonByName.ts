import type { Person } from '@/lib/types/plan';

/** Names that differ only in case belong to the same person. */
export function findPersonByName(people: Person[], name: string): Person | undefined {
  return people.find((person) => person.name.toLowerCase() === name.toLowerCase());
}
