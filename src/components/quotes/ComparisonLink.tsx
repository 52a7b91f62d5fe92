import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { quotedKindsAtom } from '@/atoms/quotes';
import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function ComparisonLink(): ReactNode {
  const navigation = useAppNavigation();
  const quoteCount = useAtomValue(quotedKindsAtom)[0]?.quoteCount ?? 0;

  const label =
    quoteCount < 2 ? 'Compare funeral home prices' : `Compare ${quoteCount} price quotes`;

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('QuoteComparison')}
      className="flex-row items-center gap-2 rounded-2xl bg-primaryBackground px-4 py-3"
    >
      <AppIcon name="git-compare-outline" />
      <AppText variant="strong" color="primary" className="flex-1">
        {label}
      </AppText>
      <AppIcon name="chevron-forward" size={18} />
    </Touchable>
  );
}
