import type { ReactNode } from 'react';

import { AppText } from '@/components/text/AppText';
import { useBarMaxFontScale } from '@/hooks/useBarMaxFontScale';

type HeaderTitleProps = {
  title: string;
};

export function HeaderTitle({ title }: HeaderTitleProps): ReactNode {
  const maxFontScale = useBarMaxFontScale();
  return (
    <AppText
      role="heading"
      variant="heading"
      numberOfLines={2}
      maxFontSizeMultiplier={maxFontScale}
      className="flex-1"
    >
      {title}
    </AppText>
  );
}
