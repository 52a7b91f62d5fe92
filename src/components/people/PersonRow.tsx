import type { ReactNode } from 'react';

import { RenamableRow } from '@/components/settings/RenamableRow';
import { AppText } from '@/components/text/AppText';
import { usePersonEdits } from '@/hooks/people/usePersonEdits';
import { useAction } from '@/hooks/useAction';
import type { Person } from '@/lib/types/plan';

type PersonRowProps = {
  person: Person;
};

export function PersonRow({ person }: PersonRowProps): ReactNode {
  const { renamePerson, removePerson } = usePersonEdits(person);

  const handleRemove = useAction(`${person.name} could not be removed`, removePerson);

  return (
    <RenamableRow
      name={person.name}
      deleteLabel="Remove"
      onRename={renamePerson}
      onDelete={handleRemove}
    >
      <AppText>{person.name}</AppText>
    </RenamableRow>
  );
}
