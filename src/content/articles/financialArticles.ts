import type { Article } from '@/lib/types/article';

import debts from './debts.md';
import funeralCosts from './funeral-costs.md';
import helpPaying from './help-paying.md';
import insuranceAndWorkBenefits from './insurance-and-work-benefits.md';
import prepaying from './prepaying.md';
import scams from './scams.md';
import socialSecurity from './social-security.md';
import taxes from './taxes.md';

export const FINANCIAL_ARTICLES: readonly Article[] = [
  {
    id: 'funeral-costs',
    topic: 'financial',
    title: 'What funerals cost',
    summary: 'Typical prices, and ways to spend less.',
    writtenOn: '2027-01-07',
    bodyMarkdown: funeralCosts,
  },
  {
    id: 'help-paying',
    topic: 'financial',
    title: 'Help when you cannot pay',
    summary: 'Where to ask before you sign anything.',
    writtenOn: '2027-01-07',
    bodyMarkdown: helpPaying,
  },
  {
    id: 'prepaying',
    topic: 'financial',
    title: 'Paying in advance',
    summary: 'What to ask before prepaying, and another way to save.',
    writtenOn: '2027-01-07',
    bodyMarkdown: prepaying,
  },
  {
    id: 'social-security',
    topic: 'financial',
    title: 'Social Security',
    summary: 'Reporting the death and asking about survivor benefits.',
    writtenOn: '2027-01-07',
    bodyMarkdown: socialSecurity,
  },
  {
    id: 'insurance-and-work-benefits',
    topic: 'financial',
    title: 'Insurance and work benefits',
    summary: 'Keeping health coverage and claiming life insurance.',
    writtenOn: '2027-01-07',
    bodyMarkdown: insuranceAndWorkBenefits,
  },
  {
    id: 'debts',
    topic: 'financial',
    title: 'Debts after a death',
    summary: 'Why relatives usually do not owe, and what to tell a collector.',
    writtenOn: '2027-01-07',
    bodyMarkdown: debts,
  },
  {
    id: 'taxes',
    topic: 'financial',
    title: 'Taxes after a death',
    summary: 'The last tax return, and the papers to keep for it.',
    writtenOn: '2027-01-07',
    bodyMarkdown: taxes,
  },
  {
    id: 'scams',
    topic: 'financial',
    title: 'Protecting yourself from scams',
    summary: 'How to spot a false bill, and what to do if you paid.',
    writtenOn: '2027-01-07',
    bodyMarkdown: scams,
  },
];
