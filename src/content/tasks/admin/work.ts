import type { TaskTemplate } from '@/lib/types/taskTemplate';

export const WORK_TASKS: TaskTemplate[] = [
  {
    key: 'contact-employer-or-pension',
    title: 'Contact any employer or pension plan',
    phase: 'admin',
    why: 'There may be final pay, life insurance or retirement savings for the family.',
    how: 'Call the benefits office of their current or last employer, and any union. If others were on their health plan, ask when that coverage ends, since the time to replace it is short.',
    haveReady: ['A pay stub or pension statement', 'A certified death certificate'],
    phoneScript:
      '[Name], who worked with you, died on [date]. Is any pay, insurance or retirement money owed? What happens to the health plan?',
    unless: { job: ['employed', 'self_employed', 'retired', 'none', 'child'] },
    actions: [
      {
        type: 'article',
        label: 'Read about insurance and work',
        articleId: 'insurance-and-work-benefits',
      },
    ],
  },
  {
    key: 'claim-work-benefits',
    title: 'Claim final pay and work benefits',
    phase: 'admin',
    why: 'The family may be owed wages, unused leave, life insurance or retirement savings.',
    how: "Ask the benefits office for a written list, and who is named to receive each. Ask any union too. If the death was connected to the job, ask about workers' compensation.",
    haveReady: ['A recent pay stub', 'A certified death certificate'],
    when: { job: ['employed'] },
    actions: [
      {
        type: 'article',
        label: 'Read about insurance and work',
        articleId: 'insurance-and-work-benefits',
      },
    ],
  },
  {
    key: 'settle-business',
    title: 'Get advice about their business',
    phase: 'admin',
    why: 'Wages, taxes and contracts may still fall due, and the business may be worth something to the family.',
    how: 'Talk to their accountant or a lawyer before you sign, sell or close anything. Who may act depends on how the business was set up and on state law.',
    haveReady: [
      'Any partnership or company papers',
      'Recent tax returns',
      'Unpaid bills and invoices',
    ],
    when: { job: ['self_employed'] },
    actions: [{ type: 'article', label: 'Read about taxes', articleId: 'taxes' }],
  },
  {
    key: 'notify-pension-plans',
    title: 'Tell their pension and retirement plans',
    phase: 'admin',
    why: 'Payments made after the death may have to go back, and a survivor may be owed a share.',
    how: 'Call each plan and former employer. For a federal retiree, tell the Office of Personnel Management. Ask about taxes before you take money out of a retirement account.',
    haveReady: ['Recent plan statements', 'A certified death certificate'],
    phoneScript:
      '[Name], who had a plan with you, died on [date]. Is there a benefit or life insurance for a survivor? What do you need from us?',
    when: { job: ['retired'] },
    replaces: 'contact-employer-or-pension',
    actions: [
      {
        type: 'article',
        label: 'Read about insurance and work',
        articleId: 'insurance-and-work-benefits',
      },
    ],
  },
  {
    key: 'check-past-benefits',
    title: 'Check for benefits and past job savings',
    phase: 'admin',
    why: 'Any disability, unemployment or other aid needs to stop, and an earlier job may have left savings behind.',
    how: 'Look through their mail and bank statements for regular payments, and tell each office. Ask past employers about retirement accounts. Search the unclaimed property office of each state where they lived.',
    haveReady: ['Benefit letters or cards', 'The names of past employers'],
    when: { job: ['none'] },
    actions: [{ type: 'article', label: 'Read about whom to notify', articleId: 'whom-to-notify' }],
  },
];
