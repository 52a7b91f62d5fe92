import type { TaskTemplate } from '@/lib/types/taskTemplate';

export const BENEFIT_TASKS: TaskTemplate[] = [
  {
    key: 'notify-social-security',
    title: 'Make sure Social Security knows',
    phase: 'admin',
    why: 'If they received Social Security, none is due for the month of the death. The payment that arrives the next month, and any after it, has to go back.',
    how: 'Ask whether the funeral director has reported the death. If not, call 800-772-1213 (TTY 800-325-0778) soon. One report covers Medicare too. Ask the bank to return any payments that are not owed.',
    haveReady: ['Their Social Security number', 'Their dates of birth and death'],
    phoneScript:
      'I am calling about [name], who died on [date]. Has the death been reported, and does any payment need to go back? Could a relative or former spouse get survivor benefits?',
    actions: [
      { type: 'call', label: 'Call Social Security', phone: '800-772-1213' },
      { type: 'article', label: 'Read about Social Security', articleId: 'social-security' },
    ],
  },
  {
    key: 'ask-about-survivor-benefits',
    title: 'Ask about survivor benefits',
    phase: 'admin',
    why: 'A spouse, former spouse, child or dependent parent may qualify for monthly Social Security. A spouse or child may also get a one-time payment of $255.',
    how: 'Call 800-772-1213 and ask who qualifies. The one-time payment must be applied for within two years of the death.',
    haveReady: [
      'Social Security numbers for them and each survivor',
      'Marriage and birth certificates',
    ],
    phoneScript:
      '[Name] died on [date], and I am their [relationship]. Can anyone in our family get survivor benefits or the one-time death payment?',
    unless: { spouse: ['yes'], dependents: ['yes'], job: ['child'] },
    actions: [
      { type: 'call', label: 'Call Social Security', phone: '800-772-1213' },
      { type: 'article', label: 'Read about Social Security', articleId: 'social-security' },
    ],
  },
  {
    key: 'claim-spouse-benefits',
    title: 'Ask about Social Security for their spouse',
    phase: 'admin',
    why: 'A surviving spouse may get a one-time payment of $255, and monthly benefits depending on age, disability or caring for a child.',
    how: 'Call 800-772-1213 soon. Apply for the one-time payment within two years of the death. Ask how the monthly amount would differ if it started now or later.',
    haveReady: [
      'Both Social Security numbers',
      'The marriage certificate',
      'Bank details for direct deposit',
    ],
    phoneScript:
      '[Name] died on [date], and I am calling about benefits for their spouse. Do we need to apply for the one-time death payment? What monthly benefits are possible?',
    when: { spouse: ['yes'] },
    actions: [
      { type: 'call', label: 'Call Social Security', phone: '800-772-1213' },
      { type: 'article', label: 'Read about Social Security', articleId: 'social-security' },
    ],
  },
  {
    key: 'claim-dependent-benefits',
    title: 'Ask about benefits for their dependents',
    phase: 'admin',
    why: 'A child, an adult child with a disability or a dependent parent may qualify for monthly Social Security.',
    how: 'Call 800-772-1213 and ask about each person. If any of them shared the health plan of the person who died, ask the plan when coverage ends. There are 60 days from then to join a plan through the Health Insurance Marketplace.',
    haveReady: [
      'Birth certificates',
      'Social Security numbers',
      'Any custody or guardianship papers',
    ],
    phoneScript:
      '[Name] died on [date] and supported [names and ages]. Can they get survivor benefits or the one-time death payment? How do we apply?',
    when: { dependents: ['yes'] },
    actions: [
      { type: 'call', label: 'Call Social Security', phone: '800-772-1213' },
      { type: 'article', label: 'Read about Social Security', articleId: 'social-security' },
    ],
  },
  {
    key: 'keep-spouse-health-coverage',
    title: 'Check their spouse’s health insurance',
    phase: 'admin',
    why: 'If a spouse was on their plan, that coverage may end, and the time to replace it is short.',
    how: "Ask the plan for the last covered day. There are 60 days from then to join a plan through the Health Insurance Marketplace. Many work plans can be kept for a time under a law called COBRA, with at least 60 days to choose. The spouse's own employer may allow less time, so ask there first.",
    haveReady: ['The insurance card', 'Any letter from the plan'],
    when: { spouse: ['yes'] },
    actions: [
      {
        type: 'article',
        label: 'Read about insurance and work',
        articleId: 'insurance-and-work-benefits',
      },
    ],
  },
  {
    key: 'claim-life-insurance',
    title: 'Claim any life insurance',
    phase: 'admin',
    why: 'The person named on a policy, called the beneficiary, usually has to file a claim to be paid.',
    how: 'Call each insurer for a claim form. If you cannot find a policy, try the free Life Insurance Policy Locator at naic.org. It can take months, and you hear back only if you are the beneficiary.',
    haveReady: ['The policy number', 'A certified death certificate'],
    phoneScript:
      '[Name] died on [date], and I believe they had a policy with you. How does the beneficiary make a claim? How long does payment take?',
    actions: [
      {
        type: 'article',
        label: 'Read about insurance and work',
        articleId: 'insurance-and-work-benefits',
      },
    ],
  },
  {
    key: 'notify-va',
    title: 'Tell VA, and ask about help for survivors',
    phase: 'admin',
    why: 'Any VA payments need to stop. A spouse or child may qualify for monthly payments, health coverage or help with school.',
    how: 'See va.gov for how to report the death, or ask your county veterans office to help. If they had military retirement pay, also tell the Defense Finance and Accounting Service (DFAS). TAPS, a group for grieving military families, answers at any hour at 800-959-8277.',
    haveReady: ['Their Social Security or VA file number', 'The DD214', 'The death certificate'],
    when: { veteran: ['yes'] },
    actions: [
      { type: 'article', label: 'Read about VA allowances', articleId: 'va-allowances' },
      { type: 'call', label: 'Call TAPS for grief support', phone: '800-959-8277' },
    ],
  },
  {
    key: 'claim-va-allowance',
    title: 'Apply for a VA burial allowance',
    phase: 'admin',
    why: 'VA may repay part of the cost if the death was related to their service, if they had VA pension or compensation, or if they died in VA care.',
    how: 'Apply at va.gov or with VA Form 21P-530EZ. If the death was not related to their service, apply within two years of the burial. The amount depends on the date of death, and va.gov lists the rates.',
    haveReady: ['The DD214', 'The death certificate', 'Receipts for the funeral and transport'],
    when: { veteran: ['yes'] },
    actions: [
      { type: 'article', label: 'Read about VA allowances', articleId: 'va-allowances' },
      { type: 'section', label: 'Make an expense statement', section: 'StatementExport' },
    ],
  },
  {
    key: 'request-va-marker',
    title: 'Request a VA marker and certificate',
    phase: 'admin',
    why: 'VA provides a headstone or marker for an eligible veteran at no cost. A private cemetery may charge to set it.',
    how: 'Ask the cemetery whether it orders the marker for you. If not, use VA Form 40-1330, or 40-1330M for a medallion to go on a stone you buy. Form 40-0247 requests a Presidential Memorial Certificate.',
    haveReady: [
      'Copies of the DD214 and the death certificate',
      'The words you would like on the marker',
    ],
    when: { veteran: ['yes'] },
    actions: [{ type: 'article', label: 'Read about VA burial', articleId: 'va-burial' }],
  },
];
