import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';

type AmountHeadingProps = {
  title: string;
  detail: string;
  amountMinorUnits: number;
};

export function AmountHeading({ title, detail, amountMinorUnits }: AmountHeadingProps): ReactNode {
  const amountText = useMoneyFormat().formatMoney(amountMinorUnits);
  return (
    <View className="pb-3 pt-5">
      <View
        accessible
        role="heading"
        aria-label={`${title}, ${amountText}`}
        className="flex-row flex-wrap justify-between gap-x-3"
      >
        <AppText variant="heading" className="shrink">
          {title}
        </AppText>
        <AppText variant="heading" className="shrink">
          {amountText}
        </AppText>
      </View>
      <AppText variant="secondary">{detail}</AppText>
    </View>
  );
}
