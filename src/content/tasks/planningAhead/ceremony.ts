import { FAITHS } from '@/lib/types/tailoring';
import type { TaskTemplate } from '@/lib/types/taskTemplate';

export const CEREMONY_PLANNING_TASKS: TaskTemplate[] = [
  {
    key: 'ahead-record-service-wishes',
    title: 'Record your wishes for the service',
    phase: 'ceremony',
    why: 'Even a few lines help. Keep them apart from your will, which is often read after the funeral.',
    how: 'Say where it should be, how it should feel and anything you do not want. Mark what matters most, and leave the rest to your family.',
    haveReady: ['What you liked about services you have been to'],
    actions: [
      { type: 'section', label: 'Open wishes', section: 'Wishes' },
      { type: 'article', label: 'Read about planning a service', articleId: 'planning-a-service' },
    ],
  },
  {
    key: 'ahead-discuss-customs',
    title: 'Write down the customs that matter to you',
    phase: 'ceremony',
    why: 'People of one faith practice it in different ways, and your family may not know what you would want.',
    how: 'Note anything about timing, care of the body, prayers and mourning. A faith leader can talk it through with you.',
    haveReady: ['The name of your congregation or faith leader, if any'],
    when: { tradition: FAITHS },
    actions: [
      { type: 'section', label: 'Open wishes', section: 'Wishes' },
      {
        type: 'article',
        label: 'Read about faith and timing',
        articleId: 'faith-and-prompt-burial',
      },
    ],
  },
  {
    key: 'ahead-note-secular-wishes',
    title: 'Say if you want a service without religion',
    phase: 'ceremony',
    why: 'Unless they are told, families often fall back on the service they know.',
    how: 'Say whether prayers or hymns would be welcome. A friend can lead, or a celebrant, a person who writes and leads personal ceremonies.',
    haveReady: ['Anything you would like left out'],
    when: { tradition: ['none'] },
    actions: [{ type: 'section', label: 'Open wishes', section: 'Wishes' }],
  },
  {
    key: 'ahead-choose-readings',
    title: 'Pick music, readings and speakers',
    phase: 'ceremony',
    why: 'It comforts people to hear something that you chose yourself.',
    how: 'List a few favorites, with the version you like. Name anyone you would want to lead or speak.',
    haveReady: ['Favorite songs, poems or prayers'],
    actions: [{ type: 'section', label: 'Open wishes', section: 'Wishes' }],
  },
  {
    key: 'ahead-write-obituary-notes',
    title: 'Make notes for your obituary',
    phase: 'ceremony',
    why: 'You know the names, places and dates better than anyone.',
    how: 'Note where you have lived, your work, your family and what you love. Name a cause, if you would like gifts to go to one.',
    haveReady: ['Important dates and family names'],
    actions: [
      {
        type: 'article',
        label: 'Read about writing an obituary',
        articleId: 'writing-an-obituary',
      },
    ],
  },
  {
    key: 'ahead-choose-photos',
    title: 'Choose a few photos you like',
    phase: 'ceremony',
    why: 'Your family will want a picture for the notice and the service.',
    how: 'Pick one clear portrait and a few from different times in your life. Add a note about who is in each.',
    haveReady: ['Albums, or the photos on your phone'],
    actions: [{ type: 'section', label: 'Open documents', section: 'Documents' }],
  },
];
