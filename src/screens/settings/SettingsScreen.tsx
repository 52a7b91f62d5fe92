import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { planAtom } from '@/atoms/plan';
import { ButtonRow } from '@/components/form/ButtonRow';
import { RowGroup } from '@/components/form/RowGroup';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { WaitingLinksNotice } from '@/components/shareLinks/WaitingLinksNotice';
import { AppText } from '@/components/text/AppText';
import { useResetChecklist } from '@/hooks/settings/useResetChecklist';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormat } from '@/hooks/useDateFormat';
import { usePlatform } from '@/hooks/usePlatform';
import { toCalendarDate } from '@/lib/dates/calendarDates';

export function SettingsScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const { appVersion } = usePlatform().config;
  const { formatDate } = useDateFormat();
  const { planningAhead, lastBackupAt } = useAtomValue(planAtom);
  const handleReset = useResetChecklist();

  const backupText = lastBackupAt ? formatDate(toCalendarDate(lastBackupAt)) : 'No backup yet';

  return (
    <ScrollScreen variant="page" title="Settings">
      <WaitingLinksNotice />
      <RowGroup title="This plan">
        <ButtonRow
          icon="bookmark-outline"
          label="Plan details"
          onPress={() => navigate('PlanEdit')}
        />
        <ButtonRow
          icon="wallet-outline"
          label="Budget and currency"
          onPress={() => navigate('BudgetEdit')}
        />
        <ButtonRow icon="person-outline" label="People" onPress={() => navigate('People')} />
        {planningAhead && (
          <ButtonRow
            icon="leaf-outline"
            label="A death has occurred"
            onPress={() => navigate('RecordDeath')}
          />
        )}
        <ButtonRow
          icon="refresh-outline"
          label="Reset checklist to template"
          hasChevron={false}
          onPress={handleReset}
        />
      </RowGroup>
      <RowGroup title="Keep a copy">
        <ButtonRow icon="print-outline" label="Print plan" onPress={() => navigate('PlanPrint')} />
        <ButtonRow
          icon="archive-outline"
          label="Back up this plan"
          value={backupText}
          onPress={() => navigate('Backup')}
        />
        <ButtonRow
          icon="download-outline"
          label="Restore from a backup"
          onPress={() => navigate('Restore')}
        />
      </RowGroup>
      <RowGroup title="On this phone">
        <ButtonRow icon="albums-outline" label="Plans" onPress={() => navigate('Plans')} />
        <ButtonRow icon="link-outline" label="Share links" onPress={() => navigate('ShareLinks')} />
        <ButtonRow icon="lock-closed-outline" label="Privacy" onPress={() => navigate('Privacy')} />
        <ButtonRow
          icon="trash-outline"
          label="Erase all data"
          isDestructive
          onPress={() => navigate('EraseData')}
        />
      </RowGroup>
      <AppText variant="secondary" className="text-center">
        Rosemary {appVersion}
      </AppText>
    </ScrollScreen>
  );
}
