import { listAllTemplates } from '@/lib/tailoring/templateRules';
import type { TaskLibrary, TaskTemplate } from '@/lib/types/taskTemplate';

import { BENEFIT_TASKS } from './admin/benefits';
import { ESTATE_TASKS } from './admin/estate';
import { HOUSEHOLD_TASKS } from './admin/household';
import { REMEMBRANCE_TASKS } from './admin/remembrance';
import { WILL_TASKS } from './admin/will';
import { WORK_TASKS } from './admin/work';
import { DISPOSITION_TASKS } from './arrangements/disposition';
import { DONATION_TASKS } from './arrangements/donation';
import { FUNERAL_HOME_TASKS } from './arrangements/funeralHome';
import { EARLY_NOTICE_TASKS } from './arrangements/notices';
import { PAPERWORK_TASKS } from './arrangements/paperwork';
import { TRADITION_TASKS } from './arrangements/traditions';
import { VETERAN_ARRANGEMENT_TASKS } from './arrangements/veterans';
import { OFFICIANT_TASKS } from './ceremony/officiant';
import { SERVICE_TASKS } from './ceremony/service';
import { FAMILY_TASKS } from './immediate/family';
import { FIRST_HOURS_TASKS } from './immediate/firstHours';
import { HOME_TASKS } from './immediate/home';
import { TRANSPORT_TASKS } from './immediate/transport';
import { AFFAIRS_PLANNING_TASKS } from './planningAhead/affairs';
import { ARRANGEMENT_PLANNING_TASKS } from './planningAhead/arrangements';
import { CEREMONY_PLANNING_TASKS } from './planningAhead/ceremony';
import { FIRST_DAY_PLANNING_TASKS } from './planningAhead/firstDay';

export const TASK_LIBRARY: TaskLibrary = {
  // The phases interleave, because `immediateWhen` moves tasks into Immediate in this order.
  afterDeath: [
    ...FIRST_HOURS_TASKS,
    ...FAMILY_TASKS,
    ...TRADITION_TASKS,
    ...DONATION_TASKS,
    ...FUNERAL_HOME_TASKS,
    ...TRANSPORT_TASKS,
    ...VETERAN_ARRANGEMENT_TASKS,
    ...DISPOSITION_TASKS,
    ...PAPERWORK_TASKS,
    ...EARLY_NOTICE_TASKS,
    ...OFFICIANT_TASKS,
    ...SERVICE_TASKS,
    ...HOME_TASKS,
    ...WILL_TASKS,
    ...BENEFIT_TASKS,
    ...WORK_TASKS,
    ...ESTATE_TASKS,
    ...HOUSEHOLD_TASKS,
    ...REMEMBRANCE_TASKS,
  ],
  planningAhead: [
    ...FIRST_DAY_PLANNING_TASKS,
    ...ARRANGEMENT_PLANNING_TASKS,
    ...CEREMONY_PLANNING_TASKS,
    ...AFFAIRS_PLANNING_TASKS,
  ],
};

const TEMPLATES_BY_KEY = new Map<string | null, TaskTemplate>(
  listAllTemplates(TASK_LIBRARY).map((template) => [template.key, template]),
);

/** Returns null for a task that the user added, or whose `templateKey` this release lacks. */
export function findTaskTemplate(templateKey: string | null): TaskTemplate | null {
  return TEMPLATES_BY_KEY.get(templateKey) ?? null;
}
