import type { ReactNode } from 'react';

import { AppText } from '@/components/text/AppText';
import { BAR_MAX_FONT_SCALE } from '@/lib/design/typography';

type HeaderTitleProps = {
  title: string;
};

export function HeaderTitle({ title }: HeaderTitleProps): ReactNode {
  return (
    <AppText
      role="heading"
      variant="heading"
      numberOfLines={2}
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      className="min-w-0 flex-1"
    >
      {title}
    </AppText>
  );
}
