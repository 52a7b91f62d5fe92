import { FAITHS } from '@/lib/types/tailoring';
import type { TaskTemplate } from '@/lib/types/taskTemplate';

export const OFFICIANT_TASKS: TaskTemplate[] = [
  {
    key: 'choose-officiant',
    title: 'Ask clergy or a friend to lead the service',
    phase: 'ceremony',
    why: 'When one person guides the service, the family is free to take part and to grieve.',
    how: 'It can be a faith leader, a relative or a friend. Share a few stories, and ask whether there is a fee or a customary gift.',
    haveReady: ['The day and place you have in mind'],
    phoneScript:
      '[Name] has died, and we are planning the service for [day]. Would you be willing to lead it?',
    unless: { tradition: [...FAITHS, 'none'] },
    immediateWhen: { expeditedFuneral: ['yes'] },
    actions: [
      { type: 'article', label: 'Read about planning a service', articleId: 'planning-a-service' },
    ],
  },
  {
    key: 'choose-celebrant',
    title: 'Ask a friend or celebrant to lead',
    phase: 'ceremony',
    why: 'A service needs no religion, only someone to welcome people and introduce each part.',
    how: 'Ask someone who is at ease speaking, or hire a celebrant, a person who writes and leads personal ceremonies. Tell them what to include and what to leave out.',
    haveReady: ['The day and place you have in mind', 'A few stories'],
    when: { tradition: ['none'] },
    immediateWhen: { expeditedFuneral: ['yes'] },
    replaces: 'choose-officiant',
    actions: [
      { type: 'article', label: 'Read about planning a service', articleId: 'planning-a-service' },
    ],
  },
];
