import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';
import { SPRIG } from '@/lib/design/sprig';

export function SprigMark(): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden className="self-start rounded-3xl bg-primaryBackground p-2">
      <Svg width={56} height={56} viewBox={SPRIG.viewBox}>
        {SPRIG.layers.map(({ path, opacity }) => (
          <Path key={path} d={path} opacity={opacity} fill={palette.primary} />
        ))}
      </Svg>
    </View>
  );
}
