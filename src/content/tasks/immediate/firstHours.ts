import { DUE_ON_DATE_OF_DEATH } from '@/lib/tailoring/templateRules';
import type { TaskTemplate } from '@/lib/types/taskTemplate';

export const FIRST_HOURS_TASKS: TaskTemplate[] = [
  {
    key: 'make-first-call',
    title: 'Call the hospice, or 911',
    phase: 'immediate',
    why: 'A doctor, nurse or other official has to confirm the death before anything else can happen. This is called pronouncing the death.',
    how: 'In a hospital or nursing home, tell the staff. If they were in hospice care, call the hospice instead of 911. Otherwise, call 911. If this has already been done, check it off.',
    haveReady: [
      'The address where you are',
      'Any do-not-resuscitate (DNR) order, since without it medics may try to revive them',
    ],
    phoneScript:
      'I am at [address], and I think [name] has died. The death was [expected or not expected]. Please tell me what to do now.',
    due: DUE_ON_DATE_OF_DEATH,
    actions: [
      { type: 'call', label: 'Call 911', phone: '911' },
      { type: 'article', label: 'Read about the first hours', articleId: 'first-hours' },
    ],
  },
  {
    key: 'take-time-to-say-goodbye',
    title: 'Take time to say goodbye, if you wish',
    phase: 'immediate',
    why: 'After an expected death there is no rush. Some people find comfort in a quiet while together, and others would rather not stay. Either is all right.',
    how: 'Tell the nurse or staff how long you would like, and whether anyone is on the way. If donation is planned, mention it first, because it has time limits.',
    haveReady: ['The names of anyone who would want to be there'],
    when: { circumstance: ['expected'] },
    actions: [],
  },
  {
    key: 'contact-medical-examiner',
    title: 'Talk to the medical examiner or coroner',
    phase: 'immediate',
    why: 'This local office looks into sudden deaths. That is routine, and it does not always mean an autopsy, which is a medical exam to find the cause.',
    how: 'Ask the police or hospital which office to call. You can plan the funeral while you wait. If your family objects to an autopsy, say so now, though some are required by law.',
    haveReady: ['Their full name and date of birth', 'The case number, if you were given one'],
    phoneScript:
      'I am the [relationship] of [name], who died on [date]. Will there be an autopsy, and when can a funeral home come for them? What do I need to sign?',
    when: { circumstance: ['sudden'] },
    due: DUE_ON_DATE_OF_DEATH,
    actions: [{ type: 'article', label: 'Read about the first hours', articleId: 'first-hours' }],
  },
  {
    key: 'contact-local-officials',
    title: 'Call the officials where they died',
    phase: 'immediate',
    why: 'The place where a person dies decides when they can be moved, and issues the death certificate.',
    how: 'Start with the hospital or police there, and write down one name to call back. If a US citizen died abroad, the US embassy or consulate in that country helps with local officials and paperwork.',
    haveReady: ['Their full name and date of birth', 'Their passport details, if abroad'],
    phoneScript:
      'I am the [relationship] of [name], who died there on [date]. I live in [place]. What has to happen before they can be moved?',
    when: { circumstance: ['away'] },
    due: DUE_ON_DATE_OF_DEATH,
    actions: [
      {
        type: 'article',
        label: 'Read about a death away from home',
        articleId: 'death-away-from-home',
      },
    ],
  },
  {
    key: 'share-donor-wishes',
    title: 'Check if they wished to be an organ donor',
    phase: 'immediate',
    why: 'Eye and tissue donation has to happen within 24 hours of the death. It costs the family nothing, and you can still have the funeral you want.',
    how: "Look at their driver's license or health care papers, then tell the nurse, doctor or medical examiner right away. If donation is not wanted, or the time has passed, check this off.",
    haveReady: ["Their driver's license or written health care wishes"],
    due: DUE_ON_DATE_OF_DEATH,
    actions: [
      { type: 'article', label: 'Read about donation', articleId: 'organ-and-body-donation' },
    ],
  },
  {
    key: 'call-donation-program',
    title: 'Call the body donation program',
    phase: 'immediate',
    why: 'Programs have short time limits, some as little as 24 hours, and each decides at the time whether it can accept the gift.',
    how: 'Call the program they signed up with, or the nearest medical school, before you hire a funeral home. Say where they are now, and mention any organ donation or autopsy.',
    haveReady: ['Their donor card or enrollment letter', 'The time and cause of death, if known'],
    phoneScript:
      '[Name] died on [date] and wished to donate their body. Can you accept the gift? Who arranges the transport, and is there a cost?',
    when: { disposition: ['donation'] },
    due: DUE_ON_DATE_OF_DEATH,
    actions: [
      { type: 'article', label: 'Read about donation', articleId: 'organ-and-body-donation' },
    ],
  },
  {
    key: 'find-funeral-wishes',
    title: 'Look for their wishes or a prepaid plan',
    phase: 'immediate',
    why: 'They may have already chosen, or paid for, a funeral home or a grave. Knowing now can spare you decisions and keep you from paying twice.',
    how: 'Look where they kept important papers, and ask close family or their lawyer. See whether they named someone to make funeral decisions. If not, that usually falls to the closest relative.',
    haveReady: ['Any letter of wishes, funeral contract or cemetery deed'],
    actions: [
      { type: 'section', label: 'Open wishes', section: 'Wishes' },
      { type: 'article', label: 'Read about who decides', articleId: 'who-decides' },
    ],
  },
  {
    key: 'arrange-transport',
    title: 'Ask a funeral home to come for them',
    phase: 'immediate',
    why: 'Once the death is confirmed and officials allow it, a funeral home or cremation provider takes the person into its care.',
    how: 'Ask the price on the phone first, and mention any religious customs. A hospital may be able to wait while you choose, so ask. You can change funeral homes later, though you may pay for a second trip.',
    haveReady: ['Their full name and where they are now', 'The name of the doctor or hospice'],
    phoneScript:
      '[Name] has died and is at [place]. What do you charge to bring them into your care? Please do nothing further until we have talked about prices.',
    unless: { circumstance: ['away'], disposition: ['donation'] },
    due: DUE_ON_DATE_OF_DEATH,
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
    due: DUE_ON_DATE_OF_DEATH,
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
    due: DUE_ON_DATE_OF_DEATH,
    actions: [
      {
        type: 'article',
        label: 'Read about a prompt funeral',
        articleId: 'faith-and-prompt-burial',
      },
    ],
  },
];
