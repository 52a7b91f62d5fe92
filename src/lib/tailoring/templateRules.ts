import { addDays } from '@/lib/dates/calendarDates';
import type { CalendarDate } from '@/lib/types/common';
import type { Plan } from '@/lib/types/plan';
import type { QuestionKey, TailoringAnswers } from '@/lib/types/tailoring';
import type { Phase } from '@/lib/types/task';
import type { TaskCondition, TaskLibrary, TaskTemplate } from '@/lib/types/taskTemplate';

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

export function listAllTemplates(library: TaskLibrary): TaskTemplate[] {
  return [...library.afterDeath, ...library.planningAhead];
}

/** Returns the template keys of the mode that the plan is not in. */
export function getOtherModeKeys(library: TaskLibrary, planningAhead: boolean): Set<string | null> {
  const templates = planningAhead ? library.afterDeath : library.planningAhead;
  return new Set(templates.map((template) => template.key));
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

export function getTemplatePhase(
  { phase, immediateWhen }: TaskTemplate,
  answers: TailoringAnswers,
): Phase {
  return immediateWhen && matchQuestions(immediateWhen, answers).every(Boolean)
    ? 'immediate'
    : phase;
}

/** Returns the date that the template's due rule gives, which may be in the past. */
export function getTemplateDueDate(
  { due }: TaskTemplate,
  plan: Plan,
  answers: TailoringAnswers,
): CalendarDate | null {
  if (!due || plan.planningAhead) return null;
  // Such a date would be overdue within a day, and would then outrank the permit and the grave.
  if (due.anchor === 'serviceDate' && answers.expeditedFuneral === 'yes') return null;

  const anchorDate = plan[due.anchor];
  return anchorDate === null ? null : addDays(anchorDate, due.dayOffset);
}
