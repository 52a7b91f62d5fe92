import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/lib/types/common';

type DescribedButtonRowProps = {
  icon: IconName;
  label: string;
  description: string;
  isWarning?: boolean;
  onPress(): void;
};

/** Like `ButtonRow`, with a sentence under the label. */
export function DescribedButtonRow({
  icon,
  label,
  description,
  isWarning,
  onPress,
}: DescribedButtonRowProps): ReactNode {
  return (
    <Touchable
      aria-label={`${label}, ${description}`}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 py-3"
    >
      <AppIcon name={icon} />
      <View className="flex-1">
        <AppText>{label}</AppText>
        <AppText variant="secondary" color={isWarning ? 'warning' : 'textSecondary'}>
          {description}
        </AppText>
      </View>
      <AppIcon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
}
