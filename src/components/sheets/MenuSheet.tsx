import { type ReactNode, useRef } from 'react';
import { Platform } from 'react-native';

import { ButtonRow } from '@/components/form/ButtonRow';
import { RowGroup } from '@/components/form/RowGroup';
import type { IconName } from '@/lib/types/common';

import { Sheet } from './Sheet';

export type MenuAction = {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
};

type MenuSheetProps = {
  title: string;
  isOpen: boolean;
  actions: MenuAction[];
  onClose(): void;
};

export function MenuSheet({ title, isOpen, actions, onClose }: MenuSheetProps): ReactNode {
  const pendingActionRef = useRef<MenuAction | null>(null);

  // iOS cannot present a picker, alert or modal until this sheet has left the screen.
  function handleSelect(action: MenuAction): void {
    onClose();
    if (Platform.OS === 'android') action.onPress();
    else pendingActionRef.current = action;
  }

  function handleDismiss(): void {
    pendingActionRef.current?.onPress();
    pendingActionRef.current = null;
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose} onDismiss={handleDismiss}>
      <RowGroup>
        {actions.map((action) => (
          <ButtonRow
            key={action.label}
            icon={action.icon}
            label={action.label}
            isDestructive={action.isDestructive}
            hasChevron={false}
            onPress={() => handleSelect(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
