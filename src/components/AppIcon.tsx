import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { usePalette } from '@/hooks/usePalette';
import type { ColorToken } from '@/lib/design/colors';
import type { IconName } from '@/lib/types/common';

type AppIconProps = {
  name: IconName;
  size?: number;
  color?: ColorToken;
};

/** Decorative: the control or text beside it carries the accessible name. */
export function AppIcon({ name, size = 22, color = 'primary' }: AppIconProps): ReactNode {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
}
