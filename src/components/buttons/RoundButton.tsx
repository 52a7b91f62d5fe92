import type { ReactNode } from 'react';

import { AppIcon } from '@/components/AppIcon';
import type { IconName } from '@/lib/types/common';

import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { className: 'border-hairline border-separator bg-surface', color: 'text', size: 22 },
  primary: { className: 'bg-primary', color: 'onPrimary', size: 24 },
  floating: { className: 'h-14 w-14 bg-primary', color: 'onPrimary', size: 30 },
  plain: { className: '', color: 'primary', size: 22 },
} as const;

type RoundButtonProps = {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
  onPress(): void;
};

export function RoundButton({
  icon,
  label,
  variant = 'surface',
  disabled,
  onPress,
}: RoundButtonProps): ReactNode {
  const { className, color, size } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full ${className}`}
    >
      <AppIcon name={icon} color={color} size={size} />
    </Touchable>
  );
}
