import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/text/AppText';
import { usePalette } from '@/hooks/usePalette';
import type { ColorToken } from '@/lib/design/colors';
import type { IconName } from '@/lib/types/common';

type InfoChipProps = {
  label: string;
  icon?: IconName;
  color?: ColorToken;
};

export function InfoChip({ label, icon, color = 'textSecondary' }: InfoChipProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-xl border px-2 py-0.5"
      style={{ borderColor: palette[color] }}
    >
      {icon && <AppIcon name={icon} size={13} color={color} />}
      <AppText variant="chip" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
