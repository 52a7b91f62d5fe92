import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { dashboardPromptAtom } from '@/atoms/dashboardPrompt';
import { useDismissPrompt } from '@/hooks/dashboard/useDismissPrompt';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { BackupReminder } from './BackupReminder';
import { FuneralHeldPrompt } from './FuneralHeldPrompt';
import { PromptCard } from './PromptCard';

export function DashboardPrompt(): ReactNode {
  const navigation = useAppNavigation();
  const promptKey = useAtomValue(dashboardPromptAtom);
  const dismissPrompt = useDismissPrompt();

  switch (promptKey) {
    case null:
      return null;
    case 'funeral_held':
      return <FuneralHeldPrompt onDismiss={() => dismissPrompt(promptKey)} />;
    case 'backup':
      return <BackupReminder onDismiss={() => dismissPrompt(promptKey)} />;
    case 'tailoring':
      return (
        <PromptCard
          title="Make the checklist fit"
          detail="A few optional questions add the steps you need and remove those you do not."
          acceptLabel="Answer questions"
          dismissLabel="No thanks"
          onAccept={() => navigation.navigate('TailoringQuestions')}
          onDismiss={() => dismissPrompt(promptKey)}
        />
      );
  }
}
