import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isMotionReducedAtom } from '@/atoms/motion';
import { RoundButton } from '@/components/buttons/RoundButton';
import { AppText } from '@/components/text/AppText';
import { BAR_MAX_FONT_SCALE } from '@/lib/design/typography';

type SheetProps = {
  title: string;
  isOpen: boolean;
  children: ReactNode;
  onClose(): void;
  /** Called once the sheet is off the screen. Android never calls it. */
  onDismiss?(): void;
};

/** A bottom sheet. Mount it inside the current screen, or iOS may show it under a modal. */
export function Sheet({ title, isOpen, children, onClose, onDismiss }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useAtomValue(isMotionReducedAtom);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isOpen}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <View className="flex-1 justify-end bg-black/50" style={{ paddingTop: insets.top + 16 }}>
        <Pressable aria-hidden onPress={onClose} className="absolute inset-0" />
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          className="w-full max-w-xl shrink self-center rounded-t-3xl border-hairline border-b-0 border-separator bg-background"
        >
          <View className="flex-row items-center gap-2 p-4">
            <AppText
              role="heading"
              variant="title"
              numberOfLines={2}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              className="flex-1"
            >
              {title}
            </AppText>
            <RoundButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
            <View className="gap-4 px-4" style={{ paddingBottom: insets.bottom + 24 }}>
              {children}
            </View>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
