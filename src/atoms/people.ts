import { atom } from 'jotai';

import { listPeople } from '@/storage/people';

import { createPlanQueryAtom } from './plan';

export const peopleAtom = createPlanQueryAtom(['people'], listPeople);

export const personNamesByIdAtom = atom(
  (get) => new Map<string | null, string>(get(peopleAtom).map(({ id, name }) => [id, name])),
);
