import type { ReactNode } from 'react';

import { ButtonRow } from '@/components/form/ButtonRow';
import { RowGroup } from '@/components/form/RowGroup';
import { type MenuAction, MenuSheet } from '@/components/sheets/MenuSheet';
import { useSheet } from '@/hooks/useSheet';
import type { Receipt } from '@/lib/expenses/receipts';
import { FILE_SOURCE_OPTIONS, type FileSource } from '@/lib/files/fileSources';

import { ReceiptPreview } from './ReceiptPreview';

type ReceiptFieldProps = {
  receipt: Receipt | null;
  isPreparing: boolean;
  onPick(source: FileSource): void;
  onRemove(): void;
};

export function ReceiptField({
  receipt,
  isPreparing,
  onPick,
  onRemove,
}: ReceiptFieldProps): ReactNode {
  const { isOpen, openSheet, closeSheet } = useSheet();

  const actionLabel = receipt ? 'Change' : 'Add';
  const sourceActions = FILE_SOURCE_OPTIONS.map(({ value, label, icon }) => ({
    label,
    icon,
    onPress: () => onPick(value),
  }));
  const removeAction: MenuAction = {
    label: 'Remove receipt',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: onRemove,
  };

  return (
    <>
      <RowGroup>
        <ButtonRow
          icon="camera-outline"
          label="Receipt photo or PDF"
          value={isPreparing ? 'Adding…' : actionLabel}
          disabled={isPreparing}
          onPress={openSheet}
        />
        {receipt && <ReceiptPreview receipt={receipt} />}
      </RowGroup>
      <MenuSheet
        title="Receipt"
        isOpen={isOpen}
        actions={receipt ? [...sourceActions, removeAction] : sourceActions}
        onClose={closeSheet}
      />
    </>
  );
}
