import type { TaskTemplate } from '@/lib/types/taskTemplate';

export const DONATION_TASKS: TaskTemplate[] = [
  {
    key: 'sign-donation-forms',
    title: 'Complete the donation program’s forms',
    phase: 'arrangements',
    why: 'The program needs consent and some medical history, even when the person signed up in advance.',
    how: 'Read how the gift may be used before you sign. Ask who files the death certificate, what the family pays, and whether you need a funeral home at all.',
    haveReady: ['Their medical history', "Their doctor's name"],
    when: { disposition: ['donation'] },
    immediateWhen: { expeditedFuneral: ['yes'] },
    actions: [{ type: 'section', label: 'Open documents', section: 'Documents' }],
  },
  {
    key: 'plan-donation-fallback',
    title: 'Have a second plan in case the program says no',
    phase: 'arrangements',
    why: 'A program can say no even to a registered donor, for reasons such as an autopsy, an infection or weight. That takes nothing away from their generosity.',
    how: 'Ask whether another program might accept. Agree on burial or cremation just in case, and keep one provider in mind.',
    haveReady: ['The number of one funeral home or cremation provider'],
    when: { disposition: ['donation'] },
    actions: [
      { type: 'article', label: 'Read about donation', articleId: 'organ-and-body-donation' },
    ],
  },
];
