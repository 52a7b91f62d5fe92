import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { AppText } from '@/components/text/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCrisisLine } from '@/hooks/useCrisisLine';
import { useHasLargeText } from '@/hooks/useHasLargeText';

const DIAL_INSTRUCTION = 'Dial 988 from any phone';

export function CrisisOptions(): ReactNode {
  const { mayLackTelephony, startCall, startText } = useCrisisLine();
  const hasLargeText = useHasLargeText();

  // In large text this follows the buttons, which it would otherwise push off a small screen.
  const introduction = (
    <AppText selectable>
      The 988 Suicide & Crisis Lifeline is free, confidential and open day and night. Grief is
      reason enough to reach out.
    </AppText>
  );

  useAnnouncement(mayLackTelephony ? DIAL_INSTRUCTION : null);

  return (
    <>
      {!hasLargeText && introduction}
      {mayLackTelephony && (
        <View className="rounded-2xl bg-warningBackground p-4">
          <AppText variant="secondary" color="warning" className="text-center">
            If the call or text does not start here
          </AppText>
          <AppText selectable variant="title" color="warning" className="text-center">
            {DIAL_INSTRUCTION}
          </AppText>
        </View>
      )}
      <PillButton icon="call" label="Call 988" onPress={startCall} />
      <PillButton icon="chatbubble-outline" label="Text 988" variant="tinted" onPress={startText} />
      {hasLargeText && introduction}
      <AppText variant="secondary" className="text-center">
        Veterans press 1. Para español, oprima 2.{'\n'}
        In immediate danger, call 911.{'\n'}
        988 serves the US and Canada.
      </AppText>
    </>
  );
}
