import type { TaskTemplate } from '@/lib/types/taskTemplate';

export const VETERAN_ARRANGEMENT_TASKS: TaskTemplate[] = [
  {
    key: 'check-military-service',
    title: 'Check whether they served in the military',
    phase: 'arrangements',
    why: 'Most veterans, and their spouses, can have a grave in a national cemetery at no cost. A veteran may also receive a flag and military honors.',
    how: 'Ask family, and look for a discharge paper called the DD214. Tell the funeral director before you buy a grave or a marker. If the funeral is over, the Department of Veterans Affairs (VA) may still provide a marker or repay some costs. Ask within two years of the burial.',
    haveReady: ['Their branch and years of service, if known'],
    unless: { veteran: ['yes', 'no'], job: ['child'] },
    staysOpenAfterFuneral: true,
    actions: [{ type: 'article', label: 'Read about burial for veterans', articleId: 'va-burial' }],
  },
  {
    key: 'find-discharge-papers',
    title: 'Find their discharge papers (DD214)',
    phase: 'arrangements',
    why: 'The DD214 proves military service. The Department of Veterans Affairs (VA) uses it to approve burial benefits.',
    how: 'Look with their important papers. If it is missing, next of kin can ask the National Archives online or with form SF 180. Say that it is for a funeral, since there is an emergency route.',
    haveReady: [
      'The name they served under',
      'Their branch and dates of service',
      'Their Social Security or service number',
    ],
    when: { veteran: ['yes'] },
    immediateWhen: { expeditedFuneral: ['yes'] },
    staysOpenAfterFuneral: true,
    actions: [
      { type: 'section', label: 'Open documents', section: 'Documents' },
      { type: 'article', label: 'Read about VA burial', articleId: 'va-burial' },
    ],
  },
  {
    key: 'consider-national-cemetery',
    title: 'Consider a VA national cemetery',
    phase: 'arrangements',
    why: 'For an eligible veteran, VA covers the burial itself, from the grave and liner to the marker and its care. Ashes can rest there too.',
    how: "You or the funeral director can call the National Cemetery Scheduling Office at 800-535-1117. Arlington has its own line, 877-907-8585. The funeral home's own charges generally stay with the family.",
    haveReady: ['The DD214', 'The cemetery you prefer', 'Whether it is for a casket or ashes'],
    phoneScript:
      'I would like to arrange a burial for [name], a veteran who died on [date]. We are hoping for [cemetery]. What do you need from me?',
    when: { veteran: ['yes'] },
    immediateWhen: { expeditedFuneral: ['yes'] },
    staysOpenAfterFuneral: true,
    actions: [
      { type: 'call', label: 'Call the VA scheduling office', phone: '800-535-1117' },
      { type: 'call', label: 'Call Arlington', phone: '877-907-8585' },
      { type: 'article', label: 'Read about VA burial', articleId: 'va-burial' },
    ],
  },
  {
    key: 'request-military-honors',
    title: 'Ask for military honors and a flag',
    phase: 'arrangements',
    why: 'Honors cost nothing, but someone has to ask. Taps is played, and a flag is folded and given to the family.',
    how: 'Ask the funeral director to request honors as early as possible. The flag is requested with VA Form 27-2008, through the funeral director, a VA regional office or some post offices. Keep it safe, as VA does not replace it.',
    haveReady: ['The DD214', 'The date and place of the service', 'Who will receive the flag'],
    when: { veteran: ['yes'] },
    immediateWhen: { expeditedFuneral: ['yes'] },
    actions: [
      { type: 'article', label: 'Read about military honors', articleId: 'military-honors' },
    ],
  },
];
