import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { planAtom } from '@/atoms/plan';
import { tailoringAnswersAtom } from '@/atoms/tailoring';
import { PillButton } from '@/components/buttons/PillButton';
import { ChipField } from '@/components/form/ChipField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { RowGroup } from '@/components/form/RowGroup';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AppText } from '@/components/text/AppText';
import { listTailoringQuestions } from '@/content/tailoringQuestions';
import { usePlanEdits } from '@/hooks/plans/usePlanEdits';
import { useFormModal } from '@/hooks/useFormModal';
import { createFormResolver } from '@/lib/forms/createFormResolver';
import { createTailoringFormSchema, getTailoringFormValues } from '@/lib/tailoring/tailoringForm';

export function TailoringQuestionsScreen(): ReactNode {
  const { editTailoring } = usePlanEdits();
  const { planningAhead, dateOfDeath, serviceDate } = useAtomValue(planAtom);
  const answers = useAtomValue(tailoringAnswersAtom);
  const form = useForm({
    defaultValues: getTailoringFormValues({ answers, serviceDate }),
    resolver: createFormResolver(createTailoringFormSchema(dateOfDeath)),
  });
  const { handleSave } = useFormModal(form, editTailoring);

  return (
    <ScrollScreen variant="modal" title="A few questions" onSave={handleSave}>
      <AppText color="textSecondary">
        Skip any you like, or tap an answer again to clear it. You can change them later from the
        Checklist menu.
      </AppText>
      <RowGroup>
        {listTailoringQuestions(planningAhead).map(({ key, text, options }) => (
          <ChipField
            key={key}
            control={form.control}
            name={`answers.${key}`}
            label={text}
            options={options}
            isQuestion
            isClearable
          />
        ))}
      </RowGroup>
      {!planningAhead && (
        <RowGroup footer="If you know it, the checklist can show when to announce the service.">
          <DateTimeField
            control={form.control}
            name="serviceDate"
            label="Service date"
            isClearable
          />
        </RowGroup>
      )}
      <PillButton label="Update checklist" onPress={handleSave} />
    </ScrollScreen>
  );
}
