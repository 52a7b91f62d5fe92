import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { plansWithVendorsAtom } from '@/atoms/planList';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { RowGroup } from '@/components/form/RowGroup';
import { formatCount } from '@/lib/text/formatCount';

type VendorSourceChoicesProps = {
  /** Undefined when no vendors are copied. */
  selectedPlanId: string | undefined;
  onSelect(planId: string | undefined): void;
};

export function VendorSourceChoices({
  selectedPlanId,
  onSelect,
}: VendorSourceChoicesProps): ReactNode {
  const plans = useAtomValue(plansWithVendorsAtom);

  if (plans.length === 0) return null;

  return (
    <RowGroup
      title="Copy vendors from another plan"
      footer="Their contact details and notes are copied. Quotes and expenses are not."
    >
      <ChoiceRow
        label="Start with no vendors"
        isSelected={selectedPlanId === undefined}
        onPress={() => onSelect(undefined)}
      />
      {plans.map(({ id, name, vendorCount }) => (
        <ChoiceRow
          key={id}
          label={`${name} (${formatCount(vendorCount, 'vendor')})`}
          isSelected={selectedPlanId === id}
          onPress={() => onSelect(id)}
        />
      ))}
    </RowGroup>
  );
}
