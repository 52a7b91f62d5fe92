import type { ReactNode } from 'react';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/lib/types/common';

import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary px-6 py-4', color: 'onPrimary', text: 'heading' },
  tinted: { className: 'bg-primaryBackground px-6 py-4', color: 'primary', text: 'heading' },
  plain: { className: 'px-3 py-2', color: 'primary', text: 'strong' },
  danger: { className: 'bg-dangerBackground px-6 py-3', color: 'danger', text: 'strong' },
} as const;

type PillButtonProps = {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
  onPress(): void;
};

export function PillButton({
  label,
  icon,
  variant = 'primary',
  disabled,
  onPress,
}: PillButtonProps): ReactNode {
  const { className, color, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-[28px] ${className}`}
    >
      {icon && <AppIcon name={icon} color={color} />}
      <AppText variant={text} color={color} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
