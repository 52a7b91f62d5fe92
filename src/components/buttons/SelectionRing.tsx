import type { ReactNode } from 'react';
import { View } from 'react-native';

type SelectionRingProps = {
  isSelected: boolean;
};

/** The mark of a checkbox or radio button: a ring that gains an inset dot. */
export function SelectionRing({ isSelected }: SelectionRingProps): ReactNode {
  const borderClass = isSelected ? 'border-primary' : 'border-border';
  return (
    <View className={`h-6 w-6 items-center justify-center rounded-full border ${borderClass}`}>
      {isSelected && <View className="h-4 w-4 rounded-full bg-primary" />}
    </View>
  );
}
