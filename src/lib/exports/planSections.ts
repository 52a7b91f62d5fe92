/** In print order. */
export const PLAN_SECTIONS = ['wishes', 'checklist', 'contacts', 'budget', 'documents'] as const;

export type PlanSection = (typeof PLAN_SECTIONS)[number];

export const PLAN_SECTION_TITLES: Record<PlanSection, string> = {
  wishes: 'Wishes and key facts',
  checklist: 'Checklist',
  contacts: 'Contacts',
  budget: 'Budget',
  documents: 'List of documents',
};
