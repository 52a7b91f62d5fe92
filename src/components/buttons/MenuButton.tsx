import type { ReactNode } from 'react';

import { type MenuAction, MenuSheet } from '@/components/sheets/MenuSheet';
import { useSheet } from '@/hooks/useSheet';

import { RoundButton } from './RoundButton';

type MenuButtonProps = {
  /** Names both the button and its menu, such as "Checklist options". */
  title: string;
  actions: MenuAction[];
};

export function MenuButton({ title, actions }: MenuButtonProps): ReactNode {
  const { isOpen, openSheet, closeSheet } = useSheet();
  return (
    <>
      <RoundButton icon="ellipsis-horizontal" label={title} onPress={openSheet} />
      <MenuSheet title={title} isOpen={isOpen} actions={actions} onClose={closeSheet} />
    </>
  );
}
