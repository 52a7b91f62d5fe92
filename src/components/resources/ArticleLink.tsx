import type { ReactNode } from 'react';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useOpenArticleLink } from '@/hooks/resources/useOpenArticleLink';

type ArticleLinkProps = {
  url: string;
  text: string;
  /** An `inline` link flows with its sentence. A `row` stands alone, with a full touch target. */
  variant: 'inline' | 'row';
};

export function ArticleLink({ url, text, variant }: ArticleLinkProps): ReactNode {
  const openArticleLink = useOpenArticleLink();

  function handlePress(): void {
    openArticleLink(url, text);
  }

  if (variant === 'inline') {
    // Non-breaking hyphens keep a phone number on one line.
    const displayText = url.startsWith('tel:') ? text.replaceAll('-', '\u2011') : text;
    return (
      <AppText
        role="link"
        aria-label={text}
        color="primary"
        onPress={handlePress}
        className="underline"
      >
        {displayText}
      </AppText>
    );
  }
  return (
    <Touchable
      role="link"
      aria-label={text}
      onPress={handlePress}
      className="flex-row items-center gap-3 rounded-2xl bg-surface px-4 py-3"
    >
      <AppText color="primary" className="flex-1">
        {text}
      </AppText>
      <AppIcon name={url.startsWith('https:') ? 'open-outline' : 'chevron-forward'} size={18} />
    </Touchable>
  );
}
