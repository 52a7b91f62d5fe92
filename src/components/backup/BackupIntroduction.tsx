import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { planAtom } from '@/atoms/plan';
import { RowGroup } from '@/components/form/RowGroup';
import { AppText } from '@/components/text/AppText';
import { useDateFormat } from '@/hooks/useDateFormat';
import { toCalendarDate } from '@/lib/dates/calendarDates';

import { ExplanationRow } from './ExplanationRow';

export function BackupIntroduction(): ReactNode {
  const { name, lastBackupAt } = useAtomValue(planAtom);
  const { formatDate } = useDateFormat();

  return (
    <>
      <AppText role="heading" variant="title">
        Keep a copy somewhere safe
      </AppText>
      <AppText color="textSecondary">
        If this phone is lost, only a backup can bring back “{name}”.
      </AppText>
      <RowGroup>
        <ExplanationRow
          icon="archive-outline"
          text="One file holds the plan with its documents and receipts. Share links are left out."
        />
        <ExplanationRow
          icon="laptop-outline"
          text="Your family can open it on any computer, without Rosemary."
        />
        <ExplanationRow
          icon="lock-open-outline"
          text="Anyone with the file can read it. Send it only to people you trust."
        />
      </RowGroup>

      <AppText variant="secondary">
        {lastBackupAt === null
          ? 'No backup has been saved yet'
          : `Last saved: ${formatDate(toCalendarDate(lastBackupAt))}`}
      </AppText>
    </>
  );
}
