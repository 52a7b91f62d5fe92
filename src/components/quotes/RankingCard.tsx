import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import type { Comparison } from '@/lib/quotes/compareQuotes';
import { describeRanking } from '@/lib/quotes/describeRanking';

const SINGLE_QUOTE_TEXT = {
  title: 'A second quote is worth a call',
  detail: 'In the same town, one funeral home can charge twice as much as another.',
};

type RankingCardProps = {
  comparison: Comparison;
};

export function RankingCard({ comparison }: RankingCardProps): ReactNode {
  const { formatShortMoney } = useMoneyFormat();

  const { title, detail } = describeRanking(comparison, formatShortMoney) ?? SINGLE_QUOTE_TEXT;
  const isRanked = comparison.ranking?.status === 'ranked';

  return (
    <View
      accessible
      className={`gap-0.5 rounded-2xl px-4 py-3 ${isRanked ? 'bg-primaryBackground' : 'bg-surfaceMuted'}`}
    >
      <AppText variant="heading">{title}</AppText>
      <AppText variant="secondary">{detail}</AppText>
    </View>
  );
}
