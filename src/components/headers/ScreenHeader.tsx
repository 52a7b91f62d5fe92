import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CrisisButton } from '@/components/crisis/CrisisButton';

type ScreenHeaderProps = {
  /** Everything to the left of the 988 button. */
  children?: ReactNode;
  /** The button to the right of the 988 button. */
  trailingButton?: ReactNode;
};

export function ScreenHeader({ children, trailingButton }: ScreenHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-row items-center justify-end gap-2 px-4 pb-1"
      style={{ paddingTop: Math.max(insets.top + 4, 16) }}
    >
      {children}
      <CrisisButton />
      {trailingButton}
    </View>
  );
}
