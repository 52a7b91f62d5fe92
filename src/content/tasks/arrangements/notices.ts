import type { TaskTemplate } from '@/lib/types/taskTemplate';

export const EARLY_NOTICE_TASKS: TaskTemplate[] = [
  {
    key: 'tell-employer',
    title: 'Tell their employer',
    phase: 'arrangements',
    why: 'Their workplace will be expecting them, and coworkers may want to come to the service.',
    how: 'Call their manager or the human resources office, and say what may be shared. Questions about pay can wait, but ask now when any family health coverage ends.',
    haveReady: ["Their manager's name and number"],
    phoneScript:
      'I am the [relationship] of [name], and I am sorry to tell you that they died on [date]. Who should I speak to about their pay, benefits and health plan?',
    when: { job: ['employed'] },
    staysOpenAfterFuneral: true,
    actions: [],
  },
  {
    key: 'tell-business-contacts',
    title: 'Tell their staff, partners and clients',
    phase: 'arrangements',
    why: 'People may be waiting on appointments, work or pay.',
    how: 'Ask someone who knows the business to send a short message and cancel the coming appointments. Make no promises about money or the future yet.',
    haveReady: ['Their calendar and main contacts'],
    when: { job: ['self_employed'] },
    staysOpenAfterFuneral: true,
    actions: [],
  },
  {
    key: 'clear-facility-room',
    title: 'Ask the care home about their room',
    phase: 'arrangements',
    why: 'Some homes keep charging until the room is empty.',
    how: 'Ask how long you have, and take someone with you. Make a list of what you bring home, and ask about anything kept in the office safe.',
    haveReady: ['The admission agreement', 'Boxes and photo ID'],
    phoneScript:
      'I am calling about the room of [name]. When do you need it cleared, and when do the charges stop?',
    when: { home: ['care_facility'] },
    staysOpenAfterFuneral: true,
    actions: [],
  },
];
