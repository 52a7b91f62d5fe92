import type { Article } from '@/lib/types/article';

import deathCertificates from './death-certificates.md';
import funeralRule from './funeral-rule.md';
import whoDecides from './who-decides.md';
import whomToNotify from './whom-to-notify.md';
import willsAndProbate from './wills-and-probate.md';

export const LEGAL_ARTICLES: readonly Article[] = [
  {
    id: 'funeral-rule',
    topic: 'legal',
    title: 'Your rights at a funeral home',
    summary: 'The FTC Funeral Rule lets you see prices and choose item by item.',
    writtenOn: '2027-01-07',
    bodyMarkdown: funeralRule,
  },
  {
    id: 'death-certificates',
    topic: 'legal',
    title: 'Death certificates',
    summary: 'How many copies to order, and where to get them.',
    writtenOn: '2027-01-07',
    bodyMarkdown: deathCertificates,
  },
  {
    id: 'who-decides',
    topic: 'legal',
    title: 'Who decides about the funeral',
    summary: 'Who has the legal say, and what to do if the family disagrees.',
    writtenOn: '2027-01-07',
    bodyMarkdown: whoDecides,
  },
  {
    id: 'wills-and-probate',
    topic: 'legal',
    title: 'Wills and probate',
    summary: 'What to do with the will, and when a court is needed.',
    writtenOn: '2027-01-07',
    bodyMarkdown: willsAndProbate,
  },
  {
    id: 'whom-to-notify',
    topic: 'legal',
    title: 'Whom to notify',
    summary: 'The agencies and companies to tell, in order.',
    writtenOn: '2027-01-07',
    bodyMarkdown: whomToNotify,
  },
];
