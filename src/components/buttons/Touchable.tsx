import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: a 48 pt target with a role, pressed feedback and a disabled look. */
export function Touchable({ className = '', ...pressableProps }: PressableProps): ReactNode {
  const opacityClass = pressableProps.disabled ? 'opacity-30' : '';
  return (
    <Pressable
      role="button"
      {...pressableProps}
      className={`min-h-12 min-w-12 active:opacity-60 ${opacityClass} ${className}`}
    />
  );
}
