import type { ReactNode } from 'react';

import { SelectionRing } from '@/components/buttons/SelectionRing';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';

type ChoiceRowProps = {
  label: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
};

export function ChoiceRow({
  label,
  role = 'radio',
  isSelected,
  onPress,
}: ChoiceRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 py-[15px]"
    >
      <SelectionRing isSelected={isSelected} />
      <AppText className="flex-1">{label}</AppText>
    </Touchable>
  );
}
