import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ButtonRow } from '@/components/form/ButtonRow';
import { RowGroup } from '@/components/form/RowGroup';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/lib/types/common';
import type { TaskAction, TaskTemplate } from '@/lib/types/taskTemplate';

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
  const passages = [
    { heading: 'What to do', text: how },
    { heading: 'Why it matters', text: why },
    { heading: 'Have ready', text: haveReady.map((item) => `• ${item}`).join('\n') },
    { heading: 'You could say', text: phoneScript && `“${phoneScript}”` },
  ].filter((passage) => passage.text);

  return (
    <>
      <View className="gap-3 rounded-2xl bg-primaryBackground p-4">
        {passages.map(({ heading, text }) => (
          <View key={heading} className="gap-0.5">
            <AppText role="heading" variant="strong" color="primary">
              {heading}
            </AppText>
            <AppText selectable>{text}</AppText>
          </View>
        ))}
      </View>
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
    </>
  );
}
