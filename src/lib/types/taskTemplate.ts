import type { AnswerValue, QuestionKey } from './tailoring';
import type { Phase } from './task';

/** For each named question, the answers that match. A skipped question never matches. */
export type TaskCondition = { [Key in QuestionKey]?: readonly AnswerValue<Key>[] };

/** The due date is `dayOffset` days after the plan's `anchor` date. */
type DueRule = { anchor: 'dateOfDeath' | 'serviceDate'; dayOffset: number };

/** The name of a tab or stack route that opens with no parameters. */
export type AppSection =
  | 'Expenses'
  | 'BudgetEdit'
  | 'Vendors'
  | 'QuoteComparison'
  | 'Documents'
  | 'Wishes'
  | 'WhoPaid'
  | 'StatementExport'
  | 'PlanPrint'
  | 'Backup';

/** A button on a task. `label` is the button's whole text. */
export type TaskAction =
  | { type: 'call'; label: string; phone: string }
  | { type: 'article'; label: string; articleId: string }
  | { type: 'section'; label: string; section: AppSection };

export type TaskTemplate = {
  /** Stored in databases and backups as `Task.templateKey`, so it never changes. */
  key: string;
  title: string;
  phase: Phase;
  why: string;
  how: string;
  haveReady: string[];
  /** Two or three sentences to say on a hard call. Square brackets mark what the caller fills in. */
  phoneScript?: string;
  /** The template applies only if every named question matches. */
  when?: TaskCondition;
  /** The template does not apply if any named question matches. */
  unless?: TaskCondition;
  /** The key of a general template for the same job. Neither is added once the other is done or deleted. */
  replaces?: string;
  /** The task is not added when more days than this have passed since the date of death. */
  maxDaysAfterDeath?: number;
  /** If every named question matches, the task is Immediate. */
  immediateWhen?: TaskCondition;
  due?: DueRule;
  /** True for a task before the `admin` phase that is still needed after the funeral. */
  staysOpenAfterFuneral?: boolean;
  actions: TaskAction[];
};

/** Each list is in checklist order. Keys are unique across both. */
export type TaskLibrary = {
  afterDeath: TaskTemplate[];
  planningAhead: TaskTemplate[];
};
