import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/lib/types/common';

type ChoiceChipProps = {
  label: string;
  /** What a screen reader says in place of `label`, where that repeats on the screen. */
  spokenLabel?: string;
  icon?: IconName;
  /** `checkbox` for a chip that toggles independently of its neighbors. */
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
};

export function ChoiceChip({
  label,
  spokenLabel = label,
  icon,
  role = 'radio',
  isSelected,
  onPress,
}: ChoiceChipProps): ReactNode {
  const color = isSelected ? 'onPrimary' : 'textSecondary';
  const pillClass = isSelected ? 'border-primary bg-primary' : 'border-border';
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="max-w-full py-1"
    >
      <View
        className={`min-h-10 flex-row items-center justify-center gap-1.5 rounded-[20px] border px-3 py-1 ${pillClass}`}
      >
        {icon && <AppIcon name={icon} size={16} color={color} />}
        <AppText variant="secondary" color={color} className="shrink">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
