import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';

type RowGroupProps = {
  title?: string;
  footer?: string;
  children: ReactNode;
};

/** A rounded group with a hairline between its direct children. */
export function RowGroup({ title, footer, children }: RowGroupProps): ReactNode {
  // `toArray` drops the children that a condition left out, so `index` counts visible rows.
  const rows = Children.toArray(children);
  return (
    <View className="gap-2">
      {title !== undefined && (
        <AppText role="heading" variant="strong">
          {title}
        </AppText>
      )}
      <View className="rounded-2xl bg-surface px-4">
        {Children.map(rows, (row, index) => (
          <View className={`border-separator ${index > 0 ? 'border-t-hairline' : ''}`}>{row}</View>
        ))}
      </View>
      {footer !== undefined && <AppText variant="secondary">{footer}</AppText>}
    </View>
  );
}
