import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';

type TotalAmountProps = {
  amountText: string;
  /** Sits beside the amount when it fits, and under it otherwise. */
  caption: string;
};

/** The main figure at the top of a screen. */
export function TotalAmount({ amountText, caption }: TotalAmountProps): ReactNode {
  return (
    <View
      accessible
      aria-label={`${amountText} ${caption}`}
      className="shrink flex-row flex-wrap items-baseline gap-x-1.5"
    >
      <AppText variant="title" className="shrink">
        {amountText}
      </AppText>
      <AppText variant="secondary" className="shrink">
        {caption}
      </AppText>
    </View>
  );
}
