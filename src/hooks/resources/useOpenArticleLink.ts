import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOpenLink } from '@/hooks/useOpenLink';

const ARTICLE_SCHEME = 'article:';

/** Returns the function that opens an `article:`, `tel:` or `https:` link whose label is `text`. */
export function useOpenArticleLink(): (url: string, text: string) => void {
  const navigation = useAppNavigation();
  const openLink = useOpenLink();

  return (url, text) => {
    if (url.startsWith(ARTICLE_SCHEME)) {
      navigation.push('Article', { articleId: url.slice(ARTICLE_SCHEME.length) });
    } else if (url.startsWith('tel:')) {
      openLink({ kind: 'phone', url, text });
    } else {
      openLink({ kind: 'website', url, text: url });
    }
  };
}
