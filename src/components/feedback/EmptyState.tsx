import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { AppText } from '@/components/text/AppText';

type EmptyStateProps = {
  message: string;
  detail?: string;
  button?: { label: string; onPress(): void };
};

export function EmptyState({ message, detail, button }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-6 px-4 py-8">
      <View className="gap-2">
        <AppText variant="heading" color="textSecondary" className="text-center">
          {message}
        </AppText>
        {detail !== undefined && (
          <AppText color="textSecondary" className="text-center">
            {detail}
          </AppText>
        )}
      </View>
      {button && <PillButton {...button} />}
    </View>
  );
}
