import type { TaskTemplate } from '@/lib/types/taskTemplate';

export const FUNERAL_HOME_TASKS: TaskTemplate[] = [
  {
    key: 'ask-for-time-to-decide',
    title: 'Ask how long you have to decide',
    phase: 'arrangements',
    why: 'You may have more time than it seems. A funeral home can often keep the person in cool care while the family talks.',
    how: 'Say that you have not chosen between burial and cremation. Ask whether there is a daily charge, and what your state requires.',
    haveReady: ['The day you expect the family to be together'],
    phoneScript:
      'We have not decided between burial and cremation. How long can you care for [name] as they are, and what does each day cost?',
    when: { disposition: ['undecided'] },
    immediateWhen: { expeditedFuneral: ['yes'] },
    actions: [],
  },
  {
    key: 'decide-disposition',
    title: 'Decide on burial or cremation',
    phase: 'arrangements',
    why: 'Most other choices, and most of the cost, follow from this one.',
    how: 'Start with what they wanted, then think about what the family needs and can afford. You can have a service with either. A cremation cannot be undone, so talk with close family first.',
    haveReady: ['Any wishes they wrote down or spoke about'],
    unless: { disposition: ['burial', 'cremation', 'donation'] },
    immediateWhen: { expeditedFuneral: ['yes'] },
    actions: [
      { type: 'section', label: 'Open wishes', section: 'Wishes' },
      { type: 'article', label: 'Read about funeral costs', articleId: 'funeral-costs' },
    ],
  },
  {
    key: 'set-budget',
    title: 'Decide what you can spend',
    phase: 'arrangements',
    why: 'It is easier to keep to a limit that you set before the first meeting. Spending less does not mean caring less.',
    how: 'Agree on a total with whoever will help pay. Leave room for costs outside the funeral home, such as the cemetery, flowers, food and the obituary.',
    haveReady: ['What each person can give without hardship'],
    actions: [
      { type: 'section', label: 'Set the budget', section: 'BudgetEdit' },
      { type: 'article', label: 'Read about funeral costs', articleId: 'funeral-costs' },
    ],
  },
  {
    key: 'plan-how-to-pay',
    title: 'Work out how to pay',
    phase: 'arrangements',
    why: 'Whoever signs the funeral contract can be held to the bill, and money from insurance or their accounts may be slow to arrive.',
    how: 'Look for a prepaid plan, life insurance or a bank account that names someone to receive it. If money is short, ask the county social services office about help before you sign or pay.',
    haveReady: ['Any insurance policy or prepaid contract', 'A recent bank statement'],
    phoneScript:
      'My [relationship] has died, and we cannot afford the funeral. Does the county help with burial or cremation? Do I need your approval before I sign anything?',
    staysOpenAfterFuneral: true,
    actions: [{ type: 'article', label: 'Read about help with paying', articleId: 'help-paying' }],
  },
  {
    key: 'compare-prices',
    title: 'Ask two or three funeral homes for prices',
    phase: 'arrangements',
    why: 'Prices for the same service can differ a great deal in one town. Federal law says funeral homes must give prices over the phone.',
    how: 'Ask each about the same kind of service. You do not have to give your name, and a friend can call for you. If you visit, they must hand you a printed General Price List to keep.',
    haveReady: ['The kind of service you have in mind'],
    phoneScript:
      'I am comparing prices for [kind of service]. What is your total, and what does it include? What else would I have to pay for?',
    immediateWhen: { expeditedFuneral: ['yes'] },
    actions: [
      { type: 'section', label: 'Compare quotes', section: 'QuoteComparison' },
      { type: 'article', label: 'Read about your rights', articleId: 'funeral-rule' },
    ],
  },
  {
    key: 'choose-funeral-home',
    title: 'Choose a funeral home',
    phase: 'arrangements',
    why: 'The funeral director cares for the person, files the paperwork and helps plan the service.',
    how: 'Bring someone with you to the first meeting. You may choose item by item instead of taking a package. The basic services fee is normally the only funeral home fee that you cannot turn down.',
    haveReady: ['The prices you collected', 'Your budget', 'The person with the right to sign'],
    immediateWhen: { expeditedFuneral: ['yes'] },
    actions: [
      { type: 'section', label: 'Open vendors', section: 'Vendors' },
      { type: 'article', label: 'Look up funeral terms', articleId: 'glossary' },
    ],
  },
  {
    key: 'decide-embalming',
    title: 'Decide whether you want embalming',
    phase: 'arrangements',
    why: 'Embalming uses chemicals to preserve the body for a short time. The law requires it only in special cases, if at all.',
    how: 'A funeral home may require it for a viewing. Otherwise, ask about cooling instead. Give a clear yes or no, since you can be charged only if the family approves it or a law requires it.',
    haveReady: ['Whether people will come to see them', 'The likely date of the service'],
    unless: { expeditedFuneral: ['yes'], disposition: ['donation'] },
    actions: [{ type: 'article', label: 'Read about your rights', articleId: 'funeral-rule' }],
  },
];
