import type { Article } from '@/lib/types/article';

import type { ArticleGroup } from './articleSearch';

export type ResourceRow =
  | { type: 'heading'; id: string; title: string }
  | { type: 'article'; id: string; article: Article };

/** Returns each group's heading followed by its articles, as one flat list. */
export function getResourceRows(groups: ArticleGroup[]): ResourceRow[] {
  return groups.flatMap(({ title, articles }): ResourceRow[] => [
    { type: 'heading', id: title, title },
    ...articles.map((article): ResourceRow => ({ type: 'article', id: article.id, article })),
  ]);
}
