import type { CalendarDate } from './common';

/** In display order. */
export const ARTICLE_TOPICS = ['practical', 'financial', 'legal', 'veterans', 'grief'] as const;

export type ArticleTopic = (typeof ARTICLE_TOPICS)[number];

export type Article = {
  /** The Markdown file's name without its extension, and the target of `article:` links. */
  id: string;
  topic: ArticleTopic;
  title: string;
  /** One line, shown under the title in a list. */
  summary: string;
  writtenOn: CalendarDate;
  /** Excludes `title` and `writtenOn`. Links use the `https:`, `tel:` and `article:` schemes. */
  bodyMarkdown: string;
};
