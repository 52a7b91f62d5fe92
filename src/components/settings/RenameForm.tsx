import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { TextField } from '@/components/form/TextField';
import { useFormModal } from '@/hooks/useFormModal';
import { createFormResolver } from '@/lib/forms/createFormResolver';
import { renameFormSchema } from '@/lib/settings/renameForm';

type RenameFormProps = {
  name: string;
  /** May return or resolve to false to keep the form open. */
  onRename(name: string): unknown;
  onClose(): void;
};

export function RenameForm({ name, onRename, onClose }: RenameFormProps): ReactNode {
  const form = useForm({ defaultValues: { name }, resolver: createFormResolver(renameFormSchema) });
  const { saveAndNavigate } = useFormModal(form, (values) => onRename(values.name));

  function handleSave(): Promise<void> {
    return saveAndNavigate(onClose);
  }

  return (
    <>
      <TextField
        control={form.control}
        name="name"
        icon="pencil-outline"
        label="Name"
        autoFocus
        onSubmitEditing={handleSave}
      />
      <View className="-mx-3 flex-row flex-wrap justify-end gap-x-2">
        <PillButton variant="plain" label="Cancel" onPress={onClose} />
        <PillButton variant="plain" icon="checkmark" label="Save" onPress={handleSave} />
      </View>
    </>
  );
}
