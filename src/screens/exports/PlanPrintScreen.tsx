import { type ReactNode, useState } from 'react';

import { PillButton } from '@/components/buttons/PillButton';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { RowGroup } from '@/components/form/RowGroup';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AppText } from '@/components/text/AppText';
import { useExports } from '@/hooks/exports/useExports';
import { PLAN_SECTION_TITLES, PLAN_SECTIONS, type PlanSection } from '@/lib/exports/planSections';

export function PlanPrintScreen(): ReactNode {
  const { isExporting, exportPlan } = useExports();

  const [sections, setSections] = useState<readonly PlanSection[]>(PLAN_SECTIONS);

  const hasSections = sections.length > 0;

  function handleToggle(section: PlanSection): void {
    setSections(
      sections.includes(section)
        ? sections.filter((otherSection) => otherSection !== section)
        : [...sections, section],
    );
  }

  return (
    <ScrollScreen
      variant="modal"
      title="Print plan"
      mainButton={
        <PillButton
          icon="print-outline"
          label={isExporting ? 'Making the PDF…' : 'Print or send PDF'}
          disabled={isExporting || !hasSections}
          onPress={() => exportPlan(sections)}
        />
      }
    >
      <AppText color="textSecondary">
        Make a PDF in large type, to keep with important papers or send to family.
      </AppText>
      <RowGroup
        title="What to include"
        footer={
          hasSections
            ? 'Your notes are included. Anyone with a copy can read them.'
            : 'Choose at least one part.'
        }
      >
        {PLAN_SECTIONS.map((section) => (
          <ChoiceRow
            key={section}
            role="checkbox"
            label={PLAN_SECTION_TITLES[section]}
            isSelected={sections.includes(section)}
            onPress={() => handleToggle(section)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
