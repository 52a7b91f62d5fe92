import { addDays } from '@/lib/dates/calendarDates';
import type { CalendarDate } from '@/lib/types/common';
import type { Plan } from '@/lib/types/plan';
import type { QuestionKey, TailoringAnswers } from '@/lib/types/tailoring';
import type { Phase } from '@/lib/types/task';
import type { DueRule, TaskCondition, TaskLibrary, TaskTemplate } from '@/lib/types/taskTemplate';

/**
 * The only due rule of the Immediate phase. The next step prefers dated tasks within a phase, so a
 * later date would outrank the first call once that call's own date had passed.
 */
export const DUE_ON_DATE_OF_DEATH: DueRule = { anchor: 'dateOfDeath', dayOffset: 0 };

/** Returns, for each question that `condition` names, whether its answer matches. */
function matchQuestions(condition: TaskCondition, answers: TailoringAnswers): boolean[] {
  return Object.entries(condition).map(([questionKey, values]) =>
    values.some((value) => value === answers[questionKey as QuestionKey]),
  );
}

function isApplicable(
  { when = {}, unless = {} }: TaskTemplate,
  answers: TailoringAnswers,
): boolean {
  return (
    matchQuestions(when, answers).every(Boolean) && !matchQuestions(unless, answers).some(Boolean)
  );
}

function isExpedited({ immediateWhen }: TaskTemplate, answers: TailoringAnswers): boolean {
  return immediateWhen !== undefined && matchQuestions(immediateWhen, answers).every(Boolean);
}

export function listAllTemplates(library: TaskLibrary): TaskTemplate[] {
  return [...library.afterDeath, ...library.planningAhead];
}

/** Returns the templates that apply to `plan` and `answers`, in checklist order. */
export function selectTemplates(
  library: TaskLibrary,
  plan: Plan,
  answers: TailoringAnswers,
): TaskTemplate[] {
  const templates = plan.planningAhead ? library.planningAhead : library.afterDeath;
  return templates.filter((template) => isApplicable(template, answers));
}

export function getTemplatePhase(template: TaskTemplate, answers: TailoringAnswers): Phase {
  return isExpedited(template, answers) ? 'immediate' : template.phase;
}

/** Returns the date that the template's due rule gives, which may be in the past. */
export function getTemplateDueDate(
  template: TaskTemplate,
  plan: Plan,
  answers: TailoringAnswers,
): CalendarDate | null {
  const rule = isExpedited(template, answers) ? DUE_ON_DATE_OF_DEATH : template.due;
  if (!rule || plan.planningAhead) return null;

  const anchorDate = plan[rule.anchor];
  return anchorDate === null ? null : addDays(anchorDate, rule.dayOffset);
}
