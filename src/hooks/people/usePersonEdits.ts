import { useAtomValue } from 'jotai';

import { peopleAtom } from '@/atoms/people';
import { useDialogs } from '@/hooks/useDialogs';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useWrite } from '@/hooks/useWrite';
import { findPersonByName } from '@/lib/people/findPersonByName';
import type { Person } from '@/lib/types/plan';
import { UserFacingError } from '@/lib/UserFacingError';
import * as peopleStorage from '@/storage/people';

type PersonEdits = {
  /** Offers a merge when `name` is another person's. Resolves to false if the user declines. */
  renamePerson(name: string): Promise<boolean>;
  /** Asks for confirmation first. Rejects with a `UserFacingError` if the person was repaid. */
  removePerson(): Promise<void>;
};

export function usePersonEdits(person: Person): PersonEdits {
  const runWrite = useWrite();
  const { database } = useServiceContext();
  const { askConfirmation } = useDialogs();
  const people = useAtomValue(peopleAtom);

  async function renamePerson(name: string): Promise<boolean> {
    const target = findPersonByName(people, name);
    if (!target || target.id === person.id) {
      runWrite((context) => peopleStorage.renamePerson(context, person.id, name));
      return true;
    }

    const isConfirmed = await askConfirmation({
      title: `Merge with ${target.name}?`,
      message: `${target.name} is already in this plan. The tasks, payments and repayments of ${person.name} will move to ${target.name}. This cannot be undone.`,
      confirmLabel: 'Merge',
    });
    if (isConfirmed)
      runWrite((context) => peopleStorage.mergePeople(context, person.id, target.id));
    return isConfirmed;
  }

  async function removePerson(): Promise<void> {
    if (peopleStorage.hasRepayments(database, person.id)) {
      throw new UserFacingError(
        `Money was repaid to ${person.name}, and that record needs their name. To remove them, first delete their repayments in Expenses, under Who paid.`,
      );
    }
    const isConfirmed = await askConfirmation({
      title: `Remove ${person.name}?`,
      message:
        'Their tasks stay, assigned to no one. Their payments stay without a name, so Who paid will no longer show money owed to them.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) runWrite((context) => peopleStorage.deletePerson(context, person.id));
  }

  return { renamePerson, removePerson };
}
