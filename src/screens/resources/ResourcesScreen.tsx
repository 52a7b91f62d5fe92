import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchBox } from '@/components/form/SearchBox';
import { ListScreen } from '@/components/layout/ListScreen';
import { ArticleRow } from '@/components/resources/ArticleRow';
import { AppText } from '@/components/text/AppText';
import { ARTICLES } from '@/content/articles';
import { createArticleSearch } from '@/lib/resources/articleSearch';
import { getResourceRows, type ResourceRow } from '@/lib/resources/resourceRows';

const searchArticles = createArticleSearch(ARTICLES);

function renderRow({ item: row }: { item: ResourceRow }): ReactElement {
  if (row.type === 'article') return <ArticleRow article={row.article} />;
  return (
    <AppText role="heading" variant="heading" className="pb-2 pt-6">
      {row.title}
    </AppText>
  );
}

export function ResourcesScreen(): ReactNode {
  const [query, setQuery] = useState('');

  return (
    <ListScreen
      variant="page"
      title="Resources"
      items={getResourceRows(searchArticles(query))}
      renderItem={renderRow}
      listHeader={
        <View className="gap-3">
          <SearchBox label="Search articles" value={query} onChangeText={setQuery} />
          <AppText variant="secondary">
            This is general information for the United States, not legal advice. Rules vary by
            state.
          </AppText>
        </View>
      }
      emptyState={
        <EmptyState
          message="No articles match"
          detail="Try fewer words, or different ones."
          button={{ label: 'Show all articles', onPress: () => setQuery('') }}
        />
      }
    />
  );
}
