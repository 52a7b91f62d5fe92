import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import type { Comparison } from '@/lib/quotes/compareQuotes';
import { getComparisonRows } from '@/lib/quotes/comparisonRows';
import { getTableLayout } from '@/lib/quotes/getTableLayout';

import { ComparisonTableRow } from './ComparisonTableRow';

const SCREEN_INSET = 16;

type ComparisonTableProps = {
  comparison: Comparison;
};

export function ComparisonTable({ comparison }: ComparisonTableProps): ReactNode {
  const { formatShortMoney } = useMoneyFormat();
  const { width: windowWidth, fontScale } = useWindowDimensions();

  const [width, setWidth] = useState(windowWidth - 2 * SCREEN_INSET);

  const rows = getComparisonRows(comparison, formatShortMoney);
  const layout = getTableLayout(rows, width, fontScale);
  const vendorNames = comparison.quotes.map((quote) => quote.vendorName);

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {layout.mode !== 'list' && (
        <View aria-hidden className="flex-row items-end justify-end pb-3">
          {comparison.quotes.map(({ id, vendorName }) => (
            <AppText
              key={id}
              variant="chip"
              color="textSecondary"
              numberOfLines={3}
              className="pl-2 text-right"
              style={{ width: layout.columnWidth }}
            >
              {vendorName}
            </AppText>
          ))}
        </View>
      )}
      {rows.map((row) => (
        <ComparisonTableRow key={row.key} row={row} vendorNames={vendorNames} layout={layout} />
      ))}
    </View>
  );
}
