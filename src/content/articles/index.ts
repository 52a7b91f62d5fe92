import type { Article } from '@/lib/types/article';

import { FINANCIAL_ARTICLES } from './financialArticles';
import { GRIEF_ARTICLES } from './griefArticles';
import { LEGAL_ARTICLES } from './legalArticles';
import { PRACTICAL_ARTICLES } from './practicalArticles';
import { VETERANS_ARTICLES } from './veteransArticles';

/** Every bundled article, in display order. */
export const ARTICLES: readonly Article[] = [
  ...PRACTICAL_ARTICLES,
  ...FINANCIAL_ARTICLES,
  ...LEGAL_ARTICLES,
  ...VETERANS_ARTICLES,
  ...GRIEF_ARTICLES,
];

export function findArticle(articleId: string): Article | null {
  return ARTICLES.find((article) => article.id === articleId) ?? null;
}
