import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { peopleAtom } from '@/atoms/people';
import { EmptyState } from '@/components/feedback/EmptyState';
import { RowGroup } from '@/components/form/RowGroup';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { PersonRow } from '@/components/people/PersonRow';

export function PeopleScreen(): ReactNode {
  const people = useAtomValue(peopleAtom);

  // Not `ListScreen`: a row that is being renamed must stay mounted and above the keyboard.
  return (
    <ScrollScreen variant="page" title="People">
      {people.length === 0 ? (
        <EmptyState
          message="No people yet"
          detail="A name appears here when you assign a task to someone or record who paid an expense."
        />
      ) : (
        <RowGroup footer="If someone is listed twice, give both the same name to merge them.">
          {people.map((person) => (
            <PersonRow key={person.id} person={person} />
          ))}
        </RowGroup>
      )}
    </ScrollScreen>
  );
}
