import type { TaskTemplate } from '@/lib/types/taskTemplate';

export const WILL_TASKS: TaskTemplate[] = [
  {
    key: 'find-will',
    title: 'Find the will, if there is one',
    phase: 'admin',
    why: 'A will says who receives what, and names an executor, the person who settles their affairs.',
    how: 'Look for the signed original at home or with their lawyer. Then ask the county court when it must be handed in, since some states allow very little time.',
    haveReady: ["Their lawyer's name, if they had one"],
    unless: { will: ['yes', 'no', 'unknown'], job: ['child'] },
    actions: [
      { type: 'article', label: 'Read about wills and probate', articleId: 'wills-and-probate' },
    ],
  },
  {
    key: 'search-for-will',
    title: 'Search for a will',
    phase: 'admin',
    why: 'Who settles their affairs, and who inherits, depends on whether there is one.',
    how: 'Look in their files and any safe. Ask their lawyer, their bank and the county court. If you find one, ask the court right away when it must be handed in. If not, state law decides who inherits.',
    haveReady: ['The names of their lawyer, accountant and bank'],
    when: { will: ['unknown'] },
    replaces: 'find-will',
    unless: { job: ['child'] },
    actions: [
      { type: 'article', label: 'Read about wills and probate', articleId: 'wills-and-probate' },
    ],
  },
  {
    key: 'contact-executor',
    title: 'Contact the executor named in the will',
    phase: 'admin',
    why: 'The executor is the person chosen to gather what they owned, pay what they owed and pass on the rest.',
    how: 'Tell them where the original is, and share the funeral costs with them. If it is you, start keeping a record of every payment. A power of attorney ends at death and can no longer be used.',
    haveReady: ['A copy of the will'],
    when: { will: ['yes'] },
    due: { anchor: 'dateOfDeath', dayOffset: 7 },
    actions: [{ type: 'section', label: 'Open documents', section: 'Documents' }],
  },
  {
    key: 'file-will',
    title: 'Take the original will to the court',
    phase: 'admin',
    why: 'Whoever holds the original may have to hand it in soon. The deadline varies by state, and in some it is a matter of days.',
    how: 'Call the court that handles wills in the county where they lived. Make copies first, without removing staples or writing on the original.',
    haveReady: ['The signed original', 'A certified death certificate'],
    phoneScript:
      'I have the original will of [name], who lived in this county and died on [date]. When and how do I file it? Is there a fee?',
    when: { will: ['yes'] },
    due: { anchor: 'dateOfDeath', dayOffset: 7 },
    actions: [
      { type: 'article', label: 'Read about wills and probate', articleId: 'wills-and-probate' },
    ],
  },
  {
    key: 'choose-administrator',
    title: 'Agree on who will settle their affairs',
    phase: 'admin',
    why: 'With no will, state law decides who inherits. A court can appoint someone, called an administrator, to handle what they left.',
    how: 'Talk with the closest relatives about who should ask to be appointed. The county court or a legal aid office can explain the forms. A power of attorney ends at death and can no longer be used.',
    haveReady: ['The names and addresses of the closest relatives'],
    when: { will: ['no'] },
    unless: { job: ['child'] },
    actions: [
      { type: 'article', label: 'Read about wills and probate', articleId: 'wills-and-probate' },
    ],
  },
];
