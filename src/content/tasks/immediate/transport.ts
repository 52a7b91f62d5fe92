import type { TaskTemplate } from '@/lib/types/taskTemplate';

export const TRANSPORT_TASKS: TaskTemplate[] = [
  {
    key: 'arrange-transport',
    title: 'Ask a funeral home to come for them',
    phase: 'immediate',
    why: 'Once the death is confirmed and officials allow it, a funeral home or cremation provider takes the person into its care.',
    how: 'Call once everyone who wants to has said goodbye. If you follow a faith, talk to your faith leader first. Ask the price on the phone, and mention any customs. A hospital may be able to wait while you choose, so ask. You can change funeral homes later, though you may pay for a second trip.',
    haveReady: ['Their full name and where they are now', 'The name of the doctor or hospice'],
    phoneScript:
      '[Name] has died and is at [place]. What do you charge to bring them into your care? Please do nothing further until we have talked about prices.',
    unless: { circumstance: ['away'], disposition: ['donation'] },
    actions: [{ type: 'section', label: 'Open vendors', section: 'Vendors' }],
  },
  {
    key: 'arrange-journey-home',
    title: 'Decide how to bring them home',
    phase: 'immediate',
    why: 'A long journey often involves two funeral homes, one at each end, and each charges a fee.',
    how: 'Call a funeral home near where the service will be, and let it work with one where they died. Ask for the whole cost in writing. If you are choosing cremation, having it done there usually costs less.',
    haveReady: ['Where they are now', 'Any travel insurance, which may pay for the journey'],
    phoneScript:
      '[Name] died in [place], and we want to bring them home to [town]. Can you arrange that? What is the total, including the other funeral home and the travel?',
    when: { circumstance: ['away'] },
    unless: { disposition: ['donation'] },
    actions: [
      {
        type: 'article',
        label: 'Read about a death away from home',
        articleId: 'death-away-from-home',
      },
    ],
  },
  {
    key: 'tell-provider-deadline',
    title: 'Tell the funeral home that time is short',
    phase: 'immediate',
    why: 'A funeral within a day or two is often possible when everyone knows from the first call.',
    how: 'Give the day you need, and ask what could delay it. Tell the doctor or medical examiner too. If your community will wash or dress the person, say so before the funeral home begins any care.',
    haveReady: ['The latest day and time that would work'],
    phoneScript:
      'We need the funeral to take place by [day]. Can you do that, and what do you need from us now? Please ask us before you prepare the body in any way.',
    when: { expeditedFuneral: ['yes'] },
    actions: [
      {
        type: 'article',
        label: 'Read about a prompt funeral',
        articleId: 'faith-and-prompt-burial',
      },
    ],
  },
  {
    key: 'get-burial-permit',
    title: 'Get the burial permit',
    phase: 'immediate',
    why: 'A cemetery usually needs a permit before a burial, and the permit usually waits on a signed death certificate. The rules vary by state.',
    how: 'The funeral director normally applies for you. Ask the doctor or medical examiner to sign as soon as they can. On a weekend or holiday, ask whether the local records office has someone on call.',
    haveReady: [
      "The doctor's name and phone number",
      'Their legal name, date of birth and Social Security number',
      'The name of the cemetery',
    ],
    phoneScript:
      'I am calling about [name], who died on [date]. The burial needs to take place by [day]. Can the death certificate be signed today, so that we can get the permit?',
    when: { expeditedFuneral: ['yes'] },
    unless: { disposition: ['cremation', 'donation'] },
    actions: [
      {
        type: 'article',
        label: 'Read about a prompt funeral',
        articleId: 'faith-and-prompt-burial',
      },
    ],
  },
];
