import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Switch, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { usePalette } from '@/hooks/usePalette';
import { PALETTES } from '@/lib/design/colors';
import type { IconName } from '@/lib/types/common';

import type { FieldProps } from './FieldProps';

type SwitchFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output, boolean> & {
  icon: IconName;
};

/** The whole row is the control, since the native switch alone is under 48 pt high. */
export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  icon,
}: SwitchFieldProps<Values, Output>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  const palette = usePalette();

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3"
    >
      <AppIcon name={icon} />
      <AppText className="flex-1 py-[15px]">{label}</AppText>
      <View aria-hidden className="pointer-events-none">
        <Switch
          value={value}
          thumbColor={PALETTES.light.surface}
          trackColor={{ false: palette.border, true: palette.primary }}
          ios_backgroundColor={palette.border}
        />
      </View>
    </Touchable>
  );
}
