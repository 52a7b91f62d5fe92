import type { Article } from '@/lib/types/article';

import militaryHonors from './military-honors.md';
import vaAllowances from './va-allowances.md';
import vaBurial from './va-burial.md';

export const VETERANS_ARTICLES: readonly Article[] = [
  {
    id: 'va-burial',
    topic: 'veterans',
    title: 'Burial for veterans',
    summary: 'How to ask VA for a free grave or headstone.',
    writtenOn: '2027-01-07',
    bodyMarkdown: vaBurial,
  },
  {
    id: 'va-allowances',
    topic: 'veterans',
    title: 'VA help with funeral costs',
    summary: 'Who qualifies for a burial allowance, and how to apply.',
    writtenOn: '2027-01-07',
    bodyMarkdown: vaAllowances,
  },
  {
    id: 'military-honors',
    topic: 'veterans',
    title: 'Military honors and the flag',
    summary: 'How to request them, and what happens at the service.',
    writtenOn: '2027-01-07',
    bodyMarkdown: militaryHonors,
  },
];
