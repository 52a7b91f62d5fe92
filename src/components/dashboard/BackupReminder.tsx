import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { planAtom } from '@/atoms/plan';
import { AppIcon } from '@/components/AppIcon';
import { RoundButton } from '@/components/buttons/RoundButton';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useAppNavigation } from '@/hooks/useAppNavigation';

const ACTION_TEXT = 'Back up now';

type BackupReminderProps = {
  onDismiss(): void;
};

export function BackupReminder({ onDismiss }: BackupReminderProps): ReactNode {
  const navigation = useAppNavigation();
  const { lastBackupAt } = useAtomValue(planAtom);

  const message = lastBackupAt === null ? 'This plan has no backup.' : 'Recent work has no backup.';

  return (
    <View className="-my-2 flex-row items-center">
      <Touchable
        aria-label={`${message} ${ACTION_TEXT}`}
        onPress={() => navigation.navigate('Backup')}
        className="flex-1 flex-row items-center gap-2 pl-1"
      >
        <AppIcon name="archive-outline" size={18} color="textSecondary" />
        <View className="flex-1 flex-row flex-wrap gap-x-1">
          <AppText variant="secondary" className="shrink">
            {message}
          </AppText>
          <AppText variant="secondary" color="primary" className="underline">
            {ACTION_TEXT}
          </AppText>
        </View>
      </Touchable>
      <RoundButton
        variant="plain"
        icon="close"
        label="Dismiss backup reminder"
        onPress={onDismiss}
      />
    </View>
  );
}
