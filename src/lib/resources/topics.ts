import type { ArticleTopic } from '@/lib/types/article';

export const TOPIC_TITLES: Record<ArticleTopic, string> = {
  practical: 'Practical help',
  financial: 'Financial planning',
  legal: 'Legal guidance',
  veterans: 'Veterans benefits',
  grief: 'Grief and healing',
};
