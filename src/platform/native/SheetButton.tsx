import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

type SheetButtonProps = {
  label: string;
  color: string;
  backgroundColor: string;
  onPress(): void;
};

export function SheetButton({
  label,
  color,
  backgroundColor,
  onPress,
}: SheetButtonProps): ReactElement {
  // NativeWind drops a function passed as a Pressable's `style`.
  const [isPressed, setIsPressed] = useState(false);

  return (
    <Pressable
      role="button"
      style={[styles.button, { backgroundColor }, isPressed && styles.pressed]}
      onPress={onPress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
    >
      <Text style={[styles.label, { color }]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: 120,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: 24,
  },
  pressed: { opacity: 0.6 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 16 },
});
