import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { planAtom } from '@/atoms/plan';
import { PillButton } from '@/components/buttons/PillButton';
import { Notice } from '@/components/feedback/Notice';
import { RowGroup } from '@/components/form/RowGroup';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AppText } from '@/components/text/AppText';
import { WishFieldRow } from '@/components/wishes/WishFieldRow';
import { WISH_GROUPS } from '@/content/wishFields';
import { useWishesForm } from '@/hooks/wishes/useWishesForm';
import type { ScreenProps } from '@/lib/types/routes';

export function WishesScreen({ navigation }: ScreenProps<'Wishes'>): ReactNode {
  const { control, hasUnsavedChanges, saveChanges } = useWishesForm();
  const { planningAhead, serviceDate } = useAtomValue(planAtom);

  const hasServiceDateField = !planningAhead || serviceDate !== null;
  const introduction = planningAhead
    ? 'Write down what you want, so that your family does not have to guess.'
    : 'Write down what they wanted and what the family has decided.';

  function handlePrint(): void {
    if (saveChanges()) navigation.navigate('PlanPrint');
  }

  return (
    <ScrollScreen
      variant="page"
      title="Wishes and key facts"
      onSave={hasUnsavedChanges ? saveChanges : undefined}
    >
      {hasUnsavedChanges && <Notice tone="danger" title="Your latest changes are not saved yet" />}
      <AppText color="textSecondary">{introduction} It is saved as you go.</AppText>
      <Notice
        tone="info"
        title="No Social Security number or passwords"
        detail="There is no field for them, because this page can be printed and passed on."
      />
      {WISH_GROUPS.map(({ title, footer, fields }) => (
        <RowGroup key={title} title={title} footer={footer}>
          {fields
            .filter((field) => field.type !== 'service_date' || hasServiceDateField)
            .map((field) => (
              <WishFieldRow key={field.key} control={control} field={field} />
            ))}
        </RowGroup>
      ))}
      <PillButton variant="tinted" icon="print-outline" label="Print plan" onPress={handlePrint} />
    </ScrollScreen>
  );
}
