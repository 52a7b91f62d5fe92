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
    due: { anchor: 'dateOfDeath', dayOffset: 0 },
    actions: [
      { type: 'call', label: 'Call 911 if there is no hospice', phone: '911' },
      { type: 'article', label: 'Read about the first hours', articleId: 'first-hours' },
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
    due: { anchor: 'dateOfDeath', dayOffset: 0 },
    actions: [
      { type: 'article', label: 'Read about donation', articleId: 'organ-and-body-donation' },
    ],
  },
  {
    key: 'check-on-dependents-and-pets',
    title: 'Check on anyone who relied on them',
    phase: 'immediate',
    why: 'A child, an older relative or a pet may need someone today.',
    how: 'Ask a person they know to step in for the next few days. Longer plans can wait.',
    haveReady: ['Keys, medicines and daily routines'],
    unless: { dependents: ['yes', 'no'], job: ['child'] },
    actions: [],
  },
  {
    key: 'arrange-dependent-care',
    title: 'Arrange care for those who relied on them',
    phase: 'immediate',
    why: 'Children and adults who depended on them need a safe place and a familiar face tonight.',
    how: 'Ask someone they trust to stay for the next few days, and to look after any pets. Tell the school or care provider who will pick up. If no parent or guardian is left, call a lawyer or the local family court soon.',
    haveReady: ['Medicines and daily routines', 'School, doctor and caregiver phone numbers'],
    when: { dependents: ['yes'] },
    staysOpenAfterFuneral: true,
    actions: [],
  },
  {
    key: 'arrange-pet-care',
    title: 'Arrange care for any pets',
    phase: 'immediate',
    why: 'An animal left at home needs food, water and company today.',
    how: 'Ask a neighbor or friend to help for a week or two. A lasting home can be settled later. If there are no pets, check this off.',
    haveReady: ["Food, medicines and the vet's name"],
    when: { dependents: ['no'] },
    replaces: 'check-on-dependents-and-pets',
    unless: { job: ['child'] },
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
    actions: [
      { type: 'article', label: 'Read about the first hours', articleId: 'first-hours' },
      { type: 'article', label: 'Read about losing someone to suicide', articleId: 'suicide-loss' },
    ],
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
    how: "Look at their driver's license or health care papers, then tell the nurse, doctor or medical examiner right away. If they chose whole-body donation, call that program first. If donation is not wanted, or the time has passed, check this off.",
    haveReady: ["Their driver's license or written health care wishes"],
    maxDaysAfterDeath: 1,
    actions: [
      { type: 'article', label: 'Read about donation', articleId: 'organ-and-body-donation' },
    ],
  },
];
