import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { todayAtom } from '@/atoms/clock';
import { PillButton } from '@/components/buttons/PillButton';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { NewPlanFields } from '@/components/plans/NewPlanFields';
import { WaitingLinksNotice } from '@/components/shareLinks/WaitingLinksNotice';
import { SprigMark } from '@/components/SprigMark';
import { AppText } from '@/components/text/AppText';
import { useLaunchFileRecovery } from '@/hooks/files/useLaunchFileRecovery';
import { useStartPlan } from '@/hooks/plans/useStartPlan';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createFormResolver } from '@/lib/forms/createFormResolver';
import { createNewPlanSchema, EMPTY_NEW_PLAN } from '@/lib/plans/planForm';

export function FirstRunScreen(): ReactNode {
  const navigation = useAppNavigation();
  const startPlan = useStartPlan();
  const today = useAtomValue(todayAtom);
  const form = useForm({
    defaultValues: EMPTY_NEW_PLAN,
    resolver: createFormResolver(createNewPlanSchema(today)),
  });

  // Finishes an erase that ended before its files were deleted.
  useLaunchFileRecovery();

  const handleContinue = useAction('Your plan could not be started', form.handleSubmit(startPlan));

  return (
    <ScrollScreen
      variant="root"
      mainButton={<PillButton label="Continue" onPress={handleContinue} />}
    >
      <WaitingLinksNotice />
      <SprigMark />
      <AppText role="heading" variant="display">
        We’ll take this one step at a time
      </AppText>
      <AppText color="textSecondary">
        Rosemary keeps your steps, costs, contacts and papers together. No account is needed.
      </AppText>
      <NewPlanFields control={form.control} />
      <View className="-mb-4 grow justify-end">
        <PillButton
          variant="plain"
          label="Restore from a backup"
          onPress={() => navigation.navigate('Restore')}
        />
      </View>
    </ScrollScreen>
  );
}
