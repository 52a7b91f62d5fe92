import type { TaskTemplate } from '@/lib/types/taskTemplate';

export const PAPERWORK_TASKS: TaskTemplate[] = [
  {
    key: 'gather-papers',
    title: 'Gather their papers and details',
    phase: 'arrangements',
    why: 'The death certificate is filled in from what you provide, and many later steps use the same papers.',
    how: 'Keep what you find in one place, and save a photo of each. Ask to check the death certificate before it is filed, since a mistake is slow to correct.',
    haveReady: [
      'Their full legal name and any earlier name',
      'Their address, birth date and Social Security number',
      'Birth and marriage records',
      'Any will or insurance policy',
    ],
    staysOpenAfterFuneral: true,
    actions: [{ type: 'section', label: 'Open documents', section: 'Documents' }],
  },
  {
    key: 'order-death-certificates',
    title: 'Order certified death certificates',
    phase: 'arrangements',
    why: 'Banks, insurers, pension plans and government offices ask for a certified copy, which is an official one with a seal.',
    how: 'Order through the funeral home, or from the vital records office of the state where they died. Count one for each bank, insurer, pension and property, plus a spare. The fee varies by state, and you can order more later.',
    haveReady: ['Your photo ID', 'A rough list of their accounts and policies'],
    staysOpenAfterFuneral: true,
    actions: [
      { type: 'article', label: 'Read about death certificates', articleId: 'death-certificates' },
      { type: 'section', label: 'Open documents', section: 'Documents' },
    ],
  },
  {
    key: 'ask-travelers-for-dates',
    title: 'Ask faraway family when they can come',
    phase: 'arrangements',
    why: 'With no need to hurry, waiting a little can let more people be there and make travel cheaper.',
    how: 'Ask the few people who most need to be there. Check whether the funeral home charges for extra days before you settle on one.',
    haveReady: ['A few possible dates'],
    when: { expeditedFuneral: ['no'] },
    actions: [],
  },
  {
    key: 'set-service-date',
    title: 'Set the date and place of the service',
    phase: 'arrangements',
    why: 'Once these are fixed, people can make plans. A service can be at a place of worship, a funeral home, a graveside or a home. It is also fine to have none.',
    how: 'Check the time with the place, the person leading and any cemetery before you announce it. Then enter the date in Wishes, so that the checklist can follow it.',
    haveReady: ['A rough number of guests'],
    immediateWhen: { expeditedFuneral: ['yes'] },
    actions: [
      { type: 'section', label: 'Open wishes', section: 'Wishes' },
      { type: 'article', label: 'Read about planning a service', articleId: 'planning-a-service' },
    ],
  },
  {
    key: 'review-statement',
    title: 'Read the itemized bill before you sign',
    phase: 'arrangements',
    why: 'The funeral home must give you a written statement with each thing you chose, its price and the total.',
    how: 'Ask them to remove anything you did not choose. If you are told that something is required, the reason must be written there. If a caller later demands more money, end the call and phone the funeral home yourself.',
    haveReady: ['The General Price List', 'Your budget'],
    actions: [
      { type: 'section', label: 'Open expenses', section: 'Expenses' },
      { type: 'article', label: 'Read about your rights', articleId: 'funeral-rule' },
    ],
  },
];
