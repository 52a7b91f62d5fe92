import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/lib/types/common';

/** At the default text size two tiles fit a 320 pt screen. Larger text gives each its own line. */
const MIN_WIDTH = 138;

type SectionTileProps = {
  icon: IconName;
  title: string;
  detail: string;
  onPress(): void;
};

export function SectionTile({ icon, title, detail, onPress }: SectionTileProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={`${title}, ${detail}`}
      onPress={onPress}
      className="grow basis-2/5 flex-row items-center gap-2.5 rounded-2xl bg-surface py-3.5 pl-3 pr-1"
      style={{ minWidth: Math.min(fontScale, 2) * MIN_WIDTH }}
    >
      <AppIcon name={icon} size={24} />
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary">{detail}</AppText>
      </View>
    </Touchable>
  );
}
