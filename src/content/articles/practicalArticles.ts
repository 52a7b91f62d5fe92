import type { Article } from '@/lib/types/article';

import ashes from './ashes.md';
import deathAwayFromHome from './death-away-from-home.md';
import faithAndPromptBurial from './faith-and-prompt-burial.md';
import firstHours from './first-hours.md';
import givingAEulogy from './giving-a-eulogy.md';
import glossary from './glossary.md';
import greenBurial from './green-burial.md';
import organAndBodyDonation from './organ-and-body-donation.md';
import planningAService from './planning-a-service.md';
import planningAhead from './planning-ahead.md';
import writingAnObituary from './writing-an-obituary.md';

export const PRACTICAL_ARTICLES: readonly Article[] = [
  {
    id: 'first-hours',
    topic: 'practical',
    title: 'The first hours',
    summary: 'Whom to call, what to do today and what can wait.',
    writtenOn: '2027-01-07',
    bodyMarkdown: firstHours,
  },
  {
    id: 'death-away-from-home',
    topic: 'practical',
    title: 'A death away from home',
    summary: 'Bringing someone home from another state or country.',
    writtenOn: '2027-01-07',
    bodyMarkdown: deathAwayFromHome,
  },
  {
    id: 'organ-and-body-donation',
    topic: 'practical',
    title: 'Organ, tissue and body donation',
    summary: 'Whom to tell now if the person wanted to be a donor.',
    writtenOn: '2027-01-07',
    bodyMarkdown: organAndBodyDonation,
  },
  {
    id: 'faith-and-prompt-burial',
    topic: 'practical',
    title: 'Faith and prompt burial',
    summary: 'What to do when the funeral must be within a day or two.',
    writtenOn: '2027-01-07',
    bodyMarkdown: faithAndPromptBurial,
  },
  {
    id: 'planning-a-service',
    topic: 'practical',
    title: 'Planning a service',
    summary: 'The kinds of gathering, and a simple order to follow.',
    writtenOn: '2027-01-07',
    bodyMarkdown: planningAService,
  },
  {
    id: 'writing-an-obituary',
    topic: 'practical',
    title: 'Writing an obituary',
    summary: 'An outline, an example and what to leave out.',
    writtenOn: '2027-01-07',
    bodyMarkdown: writingAnObituary,
  },
  {
    id: 'giving-a-eulogy',
    topic: 'practical',
    title: 'Giving a eulogy',
    summary: 'How to write a short talk about the person, and get through it.',
    writtenOn: '2027-01-07',
    bodyMarkdown: givingAEulogy,
  },
  {
    id: 'ashes',
    topic: 'practical',
    title: 'Caring for ashes',
    summary: 'Keeping, scattering, carrying or mailing ashes after a cremation.',
    writtenOn: '2027-01-07',
    bodyMarkdown: ashes,
  },
  {
    id: 'green-burial',
    topic: 'practical',
    title: 'Green burial',
    summary: 'How to arrange a simple, natural burial.',
    writtenOn: '2027-01-07',
    bodyMarkdown: greenBurial,
  },
  {
    id: 'planning-ahead',
    topic: 'practical',
    title: 'Planning ahead',
    summary: 'Three steps that spare your family from guessing.',
    writtenOn: '2027-01-07',
    bodyMarkdown: planningAhead,
  },
  {
    id: 'glossary',
    topic: 'practical',
    title: 'Words you may hear',
    summary: 'A plain glossary of funeral, cemetery and legal terms.',
    writtenOn: '2027-01-07',
    bodyMarkdown: glossary,
  },
];
