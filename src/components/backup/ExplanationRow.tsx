import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/lib/types/common';

type ExplanationRowProps = {
  icon: IconName;
  text: string;
};

export function ExplanationRow({ icon, text }: ExplanationRowProps): ReactNode {
  return (
    <View className="flex-row gap-3 py-[15px]">
      <AppIcon name={icon} color="primary" />
      <AppText className="flex-1">{text}</AppText>
    </View>
  );
}
