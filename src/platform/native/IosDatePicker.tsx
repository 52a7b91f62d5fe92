import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useRef, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, useColorScheme, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { PALETTES } from '@/lib/design/colors';

import type { DatePickerProps } from '../components';
import { SheetButton } from './SheetButton';

export function IosDatePicker({
  mode,
  label,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isMotionReduced = useReducedMotion();
  const isClosedRef = useRef(false);
  // The control shows `maximumDate` in place of a later value without reporting a change.
  const [value, setValue] = useState(
    maximumDate && initialValue > maximumDate ? maximumDate : initialValue,
  );

  const palette = PALETTES[colorScheme];

  function closeOnce(reportResult: () => void): void {
    if (isClosedRef.current) return;
    isClosedRef.current = true;
    reportResult();
  }

  function handleCancel(): void {
    closeOnce(onCancel);
  }

  function handleDone(): void {
    closeOnce(() => onConfirm(value));
  }

  return (
    <Modal
      transparent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={handleCancel}
    >
      {/* The sheet covers the window, whose insets differ from those of a modal screen. */}
      <SafeAreaProvider>
        <SafeAreaView edges={['top']} style={styles.backdrop}>
          <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={handleCancel} />
          <SafeAreaView
            accessibilityViewIsModal
            edges={['bottom']}
            style={[styles.sheet, { backgroundColor: palette.surface }]}
            onAccessibilityEscape={handleCancel}
          >
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
              <Text role="heading" style={[styles.title, { color: palette.text }]}>
                {label}
              </Text>
              <DateTimePicker
                testID="date-time-control"
                mode={mode}
                display={mode === 'date' ? 'inline' : 'spinner'}
                value={value}
                maximumDate={maximumDate}
                accentColor={palette.primary}
                themeVariant={colorScheme}
                onValueChange={(_event, selectedValue) => setValue(selectedValue)}
              />
            </ScrollView>
            <View style={styles.buttons}>
              <SheetButton
                label="Cancel"
                color={palette.text}
                backgroundColor={palette.surfaceMuted}
                onPress={handleCancel}
              />
              <SheetButton
                label="Done"
                color={palette.onPrimary}
                backgroundColor={palette.primary}
                onPress={handleDone}
              />
            </View>
          </SafeAreaView>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: 'rgba(0, 0, 0, 0.4)',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  content: { alignItems: 'center', paddingTop: 20 },
  title: {
    alignSelf: 'stretch',
    paddingHorizontal: 16,
    fontFamily: 'Nunito_800ExtraBold',
    fontSize: 19,
    textAlign: 'center',
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, padding: 16 },
});
