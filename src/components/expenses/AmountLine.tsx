import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';

type AmountLineProps = {
  label: string;
  amountText: string;
  isTotal?: boolean;
};

export function AmountLine({ label, amountText, isTotal }: AmountLineProps): ReactNode {
  const color = isTotal ? 'text' : 'textSecondary';
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <AppText color={color} className="shrink">
        {label}
      </AppText>
      <AppText variant="strong" color={color} className="shrink">
        {amountText}
      </AppText>
    </View>
  );
}
