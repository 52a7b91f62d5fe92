import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { ComparisonRow } from '@/lib/quotes/comparisonRows';
import type { TableLayout } from '@/lib/quotes/getTableLayout';

const CELL_TEXT_PROPS = {
  priced: { variant: 'strong', color: 'text' },
  included: { variant: 'chip', color: 'primary' },
  declined: { variant: 'chip', color: 'textSecondary' },
  no_package: { variant: 'chip', color: 'textSecondary' },
  not_asked: { variant: 'chip', color: 'warning' },
} as const;

type ComparisonTableRowProps = {
  row: ComparisonRow;
  /** In the order of `row.cells`. */
  vendorNames: string[];
  layout: TableLayout;
};

export function ComparisonTableRow({
  row,
  vendorNames,
  layout,
}: ComparisonTableRowProps): ReactNode {
  const hasLargeText = useHasLargeText();

  const isList = layout.mode === 'list';
  const isNameAbovePrice = isList && hasLargeText;
  const spokenCells = row.cells.map((cell, index) => `${vendorNames[index]}: ${cell.text}`);

  return (
    <View
      accessible
      aria-label={[row.label, ...spokenCells].join('. ')}
      className={`border-t-hairline border-separator ${layout.mode === 'inline' ? 'flex-row items-center py-3' : 'gap-1 py-2.5'}`}
    >
      <AppText variant={row.isTotal ? 'strong' : 'body'} className="shrink grow">
        {row.label}
      </AppText>
      <View className={isList ? 'gap-1' : 'flex-row items-center'}>
        {row.cells.map(({ text, status }, index) => (
          <View
            key={index}
            className={isNameAbovePrice ? '' : 'flex-row items-center justify-end gap-3'}
            style={{ width: layout.columnWidth }}
          >
            {isList && (
              <AppText
                variant="secondary"
                numberOfLines={2}
                className={isNameAbovePrice ? '' : 'flex-1'}
              >
                {vendorNames[index]}
              </AppText>
            )}
            <AppText {...CELL_TEXT_PROPS[status]} className="shrink text-right">
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
