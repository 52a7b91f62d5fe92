import { createQueryMatcher, getSearchText } from '@/lib/text/matchesQuery';
import { normalizeLine } from '@/lib/text/normalizeLine';
import { type Article, ARTICLE_TOPICS } from '@/lib/types/article';

import { TOPIC_TITLES } from './topics';

const LINK_TARGET_PATTERN = /\]\([^)]*\)/g;

export type ArticleGroup = { title: string; articles: Article[] };

type IndexedArticle = { article: Article; titleText: string; fullText: string };

function indexArticle(article: Article): IndexedArticle {
  const titleText = getSearchText([article.title, article.summary, TOPIC_TITLES[article.topic]]);
  const bodyText = getSearchText([article.bodyMarkdown.replace(LINK_TARGET_PATTERN, ']')]);
  return { article, titleText, fullText: `${titleText} ${bodyText}` };
}

function groupByTopic(articles: readonly Article[]): ArticleGroup[] {
  return ARTICLE_TOPICS.map((topic) => ({
    title: TOPIC_TITLES[topic],
    articles: articles.filter((article) => article.topic === topic),
  }));
}

function groupByRelevance(index: IndexedArticle[], query: string): ArticleGroup[] {
  const isMatch = createQueryMatcher(query);
  const titleMatches: Article[] = [];
  const bodyMatches: Article[] = [];
  for (const { article, titleText, fullText } of index) {
    if (isMatch(titleText)) titleMatches.push(article);
    else if (isMatch(fullText)) bodyMatches.push(article);
  }
  return [
    { title: 'Best matches', articles: titleMatches },
    { title: 'Mentioned in', articles: bodyMatches },
  ].filter((group) => group.articles.length > 0);
}

/**
 * Returns a search of `articles`. A blank query gives every article by topic, and any other query
 * gives its matches by relevance. The text is indexed at the first query that is not blank.
 */
export function createArticleSearch(
  articles: readonly Article[],
): (query: string) => ArticleGroup[] {
  let index: IndexedArticle[] | undefined;
  return (query) => {
    if (normalizeLine(query) === '') return groupByTopic(articles);
    index ??= articles.map(indexArticle);
    return groupByRelevance(index, query);
  };
}
