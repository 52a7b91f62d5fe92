import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Article } from '@/lib/types/article';

type ArticleRowProps = {
  article: Article;
};

export const ArticleRow = memo(function ArticleRow({ article }: ArticleRowProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={`${article.title}, ${article.summary}`}
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
      className="flex-row items-center gap-3 border-t-hairline border-separator py-3"
    >
      <View className="flex-1 gap-0.5">
        <AppText>{article.title}</AppText>
        <AppText variant="secondary">{article.summary}</AppText>
      </View>
      <AppIcon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
});
