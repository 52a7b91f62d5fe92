import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { plansAtom } from '@/atoms/planList';
import { PillButton } from '@/components/buttons/PillButton';
import { Notice } from '@/components/feedback/Notice';
import { ButtonRow } from '@/components/form/ButtonRow';
import { RowGroup } from '@/components/form/RowGroup';
import { TextField } from '@/components/form/TextField';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AppText } from '@/components/text/AppText';
import { useEraseAllData } from '@/hooks/plans/useEraseAllData';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createFormResolver } from '@/lib/forms/createFormResolver';
import { ERASE_WORD, eraseFormSchema } from '@/lib/plans/eraseForm';

export function EraseDataScreen(): ReactNode {
  const navigation = useAppNavigation();
  const eraseAllData = useEraseAllData();
  const planCount = useAtomValue(plansAtom).length;
  const form = useForm({
    defaultValues: { confirmation: '' },
    resolver: createFormResolver(eraseFormSchema),
  });

  const handleErase = form.handleSubmit(() => eraseAllData());

  return (
    <ScrollScreen variant="page" title="Erase all data">
      <Notice tone="danger" title="This cannot be undone" />
      <AppText>
        This removes every plan from this phone, with its tasks, expenses, receipts, vendors,
        documents and wishes. Every share link is revoked as soon as Rosemary can reach the
        internet.
      </AppText>
      <AppText color="textSecondary">
        Backups and files that you saved or sent outside Rosemary are not erased.
      </AppText>
      {planCount > 1 && (
        <Notice
          tone="warning"
          title={`You have ${planCount} plans`}
          detail="A backup holds only the plan that is open. To keep another, switch to it in Settings and back it up too."
        />
      )}
      <RowGroup>
        <ButtonRow
          icon="archive-outline"
          label="Back up this plan first"
          onPress={() => navigation.navigate('Backup')}
        />
      </RowGroup>
      <RowGroup>
        <TextField
          control={form.control}
          name="confirmation"
          icon="create-outline"
          label={`Type ${ERASE_WORD}`}
          placeholder="Type it here"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </RowGroup>
      <PillButton
        variant="danger"
        icon="trash-outline"
        label="Erase everything"
        onPress={handleErase}
      />
    </ScrollScreen>
  );
}
