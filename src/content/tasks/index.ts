import { listAllTemplates } from '@/lib/tailoring/templateRules';
import type { TaskLibrary, TaskTemplate } from '@/lib/types/taskTemplate';

import { FIRST_HOURS_TASKS } from './immediate/firstHours';
import { PEOPLE_AND_HOME_TASKS } from './immediate/peopleAndHome';

export const TASK_LIBRARY: TaskLibrary = {
  afterDeath: [...FIRST_HOURS_TASKS, ...PEOPLE_AND_HOME_TASKS],
  planningAhead: [],
};

const TEMPLATES_BY_KEY = new Map<string | null, TaskTemplate>(
  listAllTemplates(TASK_LIBRARY).map((template) => [template.key, template]),
);

/** Returns null for a task that the user added, or whose `templateKey` this release lacks. */
export function findTaskTemplate(templateKey: string | null): TaskTemplate | null {
  return TEMPLATES_BY_KEY.get(templateKey) ?? null;
}
