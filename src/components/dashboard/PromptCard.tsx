import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { AppText } from '@/components/text/AppText';

type PromptCardProps = {
  title: string;
  detail: string;
  acceptLabel: string;
  dismissLabel: string;
  onAccept(): void;
  onDismiss(): void;
};

export function PromptCard({
  title,
  detail,
  acceptLabel,
  dismissLabel,
  onAccept,
  onDismiss,
}: PromptCardProps): ReactNode {
  return (
    <View className="gap-0.5 rounded-2xl bg-surface px-4 pb-1 pt-4">
      <AppText role="heading" variant="strong">
        {title}
      </AppText>
      <AppText variant="secondary">{detail}</AppText>
      <View className="-mx-3 flex-row flex-wrap justify-between">
        <View className="max-w-full">
          <PillButton variant="plain" label={acceptLabel} onPress={onAccept} />
        </View>
        <PillButton variant="plain" label={dismissLabel} onPress={onDismiss} />
      </View>
    </View>
  );
}
