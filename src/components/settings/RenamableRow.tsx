import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MenuButton } from '@/components/buttons/MenuButton';

import { RenameForm } from './RenameForm';

type RenamableRowProps = {
  name: string;
  deleteLabel: string;
  children: ReactNode;
  /** May return or resolve to false to keep the form open. */
  onRename(name: string): unknown;
  onDelete(): void;
};

/** A row whose menu deletes its record or replaces the row with a form for its name. */
export function RenamableRow({
  name,
  deleteLabel,
  children,
  onRename,
  onDelete,
}: RenamableRowProps): ReactNode {
  const [isRenaming, setIsRenaming] = useState(false);

  if (isRenaming) {
    return <RenameForm name={name} onRename={onRename} onClose={() => setIsRenaming(false)} />;
  }

  return (
    <View className="flex-row items-center gap-2 py-2">
      <View className="flex-1">{children}</View>
      <MenuButton
        title={`Options for ${name}`}
        actions={[
          { label: 'Rename', icon: 'pencil-outline', onPress: () => setIsRenaming(true) },
          { label: deleteLabel, icon: 'trash-outline', isDestructive: true, onPress: onDelete },
        ]}
      />
    </View>
  );
}
