import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

type ChipScrollerProps = {
  children: ReactNode;
};

/** One line of filter chips that scrolls past the screen's 16 pt inset. */
export function ChipScroller({ children }: ChipScrollerProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
