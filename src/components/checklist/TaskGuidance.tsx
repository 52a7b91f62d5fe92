import type { ReactNode } from 'react';

import { ButtonRow } from '@/components/form/ButtonRow';
import { RowGroup } from '@/components/form/RowGroup';
import type { IconName } from '@/lib/types/common';
import type { TaskAction, TaskTemplate } from '@/lib/types/taskTemplate';

import { GuidanceCard } from './GuidanceCard';

const ACTION_ICONS: Record<TaskAction['type'], IconName> = {
  call: 'call-outline',
  article: 'book-outline',
  section: 'arrow-forward-circle-outline',
};

type TaskGuidanceProps = {
  template: TaskTemplate;
  onAction(action: TaskAction): void;
};

/** A template's explanation. It ships with the app and is never mixed into the user's notes. */
export function TaskGuidance({ template, onAction }: TaskGuidanceProps): ReactNode {
  const { why, how, haveReady, phoneScript, actions } = template;
  const supportingPassages = [
    { heading: 'Have ready', text: haveReady.map((item) => `• ${item}`).join('\n') },
    { heading: 'You could say', text: phoneScript && `“${phoneScript}”` },
    { heading: 'Why it matters', text: why },
  ];

  return (
    <>
      <GuidanceCard passages={[{ heading: 'What to do', text: how }]} />
      {actions.length > 0 && (
        <RowGroup>
          {actions.map((action) => (
            <ButtonRow
              key={action.label}
              icon={ACTION_ICONS[action.type]}
              label={action.label}
              onPress={() => onAction(action)}
            />
          ))}
        </RowGroup>
      )}
      <GuidanceCard passages={supportingPassages} />
    </>
  );
}
