import type { ReactElement, ReactNode } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';

import { useScreenScroll } from '@/hooks/useScreenScroll';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

/** The rendered area, in screen heights. It bounds the number of mounted rows. */
const WINDOW_SIZE = 5;

type ListScreenProps<Item> = ScreenFrameProps & {
  items: Item[];
  renderItem: ListRenderItem<Item>;
  listHeader?: ReactElement | null;
  emptyState?: ReactElement;
};

/** A screen whose content is one virtualized list. */
export function ListScreen<Item extends { id: string }>({
  items,
  renderItem,
  listHeader,
  emptyState,
  ...frameProps
}: ListScreenProps<Item>): ReactNode {
  const { isScrolled, scrollProps } = useScreenScroll(frameProps.floatingButton !== undefined);
  return (
    <ScreenFrame {...frameProps} isScrolled={isScrolled}>
      <FlatList
        {...scrollProps}
        data={items}
        renderItem={renderItem}
        windowSize={WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyState}
      />
    </ScreenFrame>
  );
}
