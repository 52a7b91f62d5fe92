import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/lib/types/common';

type ButtonRowProps = {
  icon: IconName;
  label: string;
  /** What a screen reader says in place of `label`, where that repeats on the screen. */
  spokenLabel?: string;
  /** Sits at the right when it fits, and under the label otherwise. */
  value?: string;
  isDestructive?: boolean;
  hasChevron?: boolean;
  disabled?: boolean;
  onPress(): void;
};

export function ButtonRow({
  icon,
  label,
  spokenLabel = label,
  value,
  isDestructive,
  hasChevron = true,
  disabled,
  onPress,
}: ButtonRowProps): ReactNode {
  return (
    <Touchable
      aria-label={value === undefined ? spokenLabel : `${spokenLabel}, ${value}`}
      disabled={disabled}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 py-[15px]"
    >
      <AppIcon name={icon} color={isDestructive ? 'danger' : 'primary'} />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        <AppText color={isDestructive ? 'danger' : 'text'} className="shrink">
          {label}
        </AppText>
        {value !== undefined && (
          <AppText color="textSecondary" className="shrink">
            {value}
          </AppText>
        )}
      </View>
      {hasChevron && <AppIcon name="chevron-forward" size={16} color="textSecondary" />}
    </Touchable>
  );
}
