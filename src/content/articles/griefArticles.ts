import type { Article } from '@/lib/types/article';

import childrenAndGrief from './children-and-grief.md';
import earlyGrief from './early-grief.md';
import findingSupport from './finding-support.md';
import prolongedGrief from './prolonged-grief.md';
import suicideLoss from './suicide-loss.md';

export const GRIEF_ARTICLES: readonly Article[] = [
  {
    id: 'early-grief',
    topic: 'grief',
    title: 'The first days of grief',
    summary: 'What you may feel, and small things that help.',
    writtenOn: '2027-01-07',
    bodyMarkdown: earlyGrief,
  },
  {
    id: 'prolonged-grief',
    topic: 'grief',
    title: 'When grief does not ease',
    summary: 'The signs of prolonged grief, and the help there is for it.',
    writtenOn: '2027-01-07',
    bodyMarkdown: prolongedGrief,
  },
  {
    id: 'children-and-grief',
    topic: 'grief',
    title: 'Helping a grieving child',
    summary: 'What to say to children, and how to prepare them for the funeral.',
    writtenOn: '2027-01-07',
    bodyMarkdown: childrenAndGrief,
  },
  {
    id: 'suicide-loss',
    topic: 'grief',
    title: 'After a suicide',
    summary: 'Getting through the first days, and finding people who understand.',
    writtenOn: '2027-01-07',
    bodyMarkdown: suicideLoss,
  },
  {
    id: 'finding-support',
    topic: 'grief',
    title: 'Finding support',
    summary: 'Someone to talk to, now or in the months ahead.',
    writtenOn: '2027-01-07',
    bodyMarkdown: findingSupport,
  },
];
