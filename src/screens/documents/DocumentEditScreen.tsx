import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { documentsAtom } from '@/atoms/documents';
import { TagSuggestions } from '@/components/documents/TagSuggestions';
import { ChipField } from '@/components/form/ChipField';
import { RowGroup } from '@/components/form/RowGroup';
import { TextAreaField } from '@/components/form/TextAreaField';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useDocumentWrites } from '@/hooks/documents/useDocumentWrites';
import { useFormModal } from '@/hooks/useFormModal';
import { useRecordSnapshot } from '@/hooks/useRecordSnapshot';
import { documentFormSchema, getDocumentFormValues } from '@/lib/documents/documentForm';
import { DOCUMENT_TYPE_OPTIONS } from '@/lib/documents/documentTypes';
import { createFormResolver } from '@/lib/forms/createFormResolver';
import type { ScreenProps } from '@/lib/types/routes';

export function DocumentEditScreen({ route }: ScreenProps<'DocumentEdit'>): ReactNode {
  const { documentId } = route.params;
  const { editDocument } = useDocumentWrites();
  const document = useRecordSnapshot(documentsAtom, documentId);
  if (!document) throw new Error(`no document has documentId ${documentId}`);

  const form = useForm({
    resolver: createFormResolver(documentFormSchema),
    defaultValues: getDocumentFormValues(document),
  });
  const { control } = form;
  const tagsText = useWatch({ control, name: 'tags' });
  const { handleSave } = useFormModal(form, (details) => editDocument(documentId, details));

  function handleChangeTags(text: string): void {
    form.setValue('tags', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <ScrollScreen variant="modal" title="Edit details" onSave={handleSave}>
      <RowGroup>
        <TextAreaField
          control={control}
          name="title"
          label="Title"
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
        />
        <ChipField control={control} name="type" label="Type" options={DOCUMENT_TYPE_OPTIONS} />
      </RowGroup>
      <RowGroup footer="Tags are words that help you find this later. Put commas between them.">
        <>
          <TextAreaField
            control={control}
            name="tags"
            label="Tags"
            placeholder="For example: bank, original"
            autoCapitalize="none"
          />
          <TagSuggestions tagsText={tagsText} onChangeText={handleChangeTags} />
        </>
      </RowGroup>
      <RowGroup>
        <TextAreaField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Where the original is, or who has a copy"
        />
      </RowGroup>
    </ScrollScreen>
  );
}
