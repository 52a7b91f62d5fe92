import { formatAbsoluteDue } from '@/lib/checklist/formatTaskMessage';
import { PHASE_TEXT } from '@/lib/checklist/phases';
import { getProgress } from '@/lib/checklist/progress';
import type { Person } from '@/lib/types/plan';
import { PHASES, type Task } from '@/lib/types/task';

import { type Html, html } from './html';
import { joinDetails, renderDetail, renderSubsection } from './printElements';

const DONE_CHECKBOX = html`<span class="checkbox" role="img" aria-label="Done">✓</span>`;
const OPEN_CHECKBOX = html`<span class="checkbox" role="img" aria-label="Not done">&nbsp;</span>`;

function renderTaskRow(task: Task, assignee: Person | undefined, languageTag: string): Html {
  const dueText = task.done ? null : formatAbsoluteDue(task, languageTag);
  const details = joinDetails([
    dueText && `Due ${dueText}`,
    assignee && `Assigned to ${assignee.name}`,
  ]);
  return html`<tr>
    <td class="short">${task.done ? DONE_CHECKBOX : OPEN_CHECKBOX}</td>
    <td>${task.title} ${renderDetail(details)} ${renderDetail(task.notes)}</td>
  </tr>`;
}

/** Returns one subsection for each phase that has a task. */
export function renderChecklist(tasks: Task[], people: Person[], languageTag: string): Html[] {
  const peopleById = new Map<string | null, Person>(people.map((person) => [person.id, person]));

  return PHASES.flatMap((phase) => {
    const phaseTasks = tasks.filter((task) => task.phase === phase);
    const { doneCount, totalCount } = getProgress(phaseTasks);
    if (totalCount === 0) return [];

    const title = joinDetails([PHASE_TEXT[phase].title, `${doneCount} of ${totalCount} done`]);
    const rows = phaseTasks.map((task) =>
      renderTaskRow(task, peopleById.get(task.assigneeId), languageTag),
    );
    return renderSubsection(
      title,
      html`<table>
        ${rows}
      </table>`,
    );
  });
}
