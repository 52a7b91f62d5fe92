import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ArticleBody } from '@/components/resources/ArticleBody';
import { AppText } from '@/components/text/AppText';
import { findArticle } from '@/content/articles';
import { usePlatform } from '@/hooks/usePlatform';
import { formatLongDate } from '@/lib/dates/formatDates';
import { TOPIC_TITLES } from '@/lib/resources/topics';
import type { ScreenProps } from '@/lib/types/routes';

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactNode {
  const { languageTag } = usePlatform().locale;

  const { articleId } = route.params;
  const article = findArticle(articleId);
  if (!article) throw new Error(`no article has articleId ${articleId}`);

  return (
    <ScrollScreen variant="page" title={TOPIC_TITLES[article.topic]}>
      <View className="gap-1">
        <AppText role="heading" variant="title">
          {article.title}
        </AppText>
        <AppText variant="secondary">{article.summary}</AppText>
      </View>
      <ArticleBody markdown={article.bodyMarkdown} />
      <AppText variant="secondary">
        Written on {formatLongDate(article.writtenOn, languageTag)}
      </AppText>
    </ScrollScreen>
  );
}
