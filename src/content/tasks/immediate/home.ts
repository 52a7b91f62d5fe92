import type { TaskTemplate } from '@/lib/types/taskTemplate';

export const HOME_TASKS: TaskTemplate[] = [
  {
    key: 'secure-home',
    title: 'Make sure their home is safe',
    phase: 'immediate',
    why: 'A home that stands empty is at risk from theft, leaks and spoiled food.',
    how: 'If the police are involved, wait until they say you may go in. You can ask someone else to do this. If no one is living there, go with another person. Lock up the home and any car, put valuables somewhere safe, clear out food and trash, and bring in the mail. Tell the family, and give nothing away yet.',
    haveReady: ['Keys and any alarm code'],
    unless: { home: ['care_facility', 'with_others'], job: ['child'] },
    staysOpenAfterFuneral: true,
    actions: [],
  },
];
