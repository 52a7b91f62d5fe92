import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/buttons/RoundButton';
import { AppText } from '@/components/text/AppText';
import { BAR_MAX_FONT_SCALE } from '@/lib/design/typography';

export type SheetPanelProps = {
  title: string;
  children: ReactNode;
  onClose(): void;
};

export function SheetPanel({ title, children, onClose }: SheetPanelProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 justify-end bg-black/50" style={{ paddingTop: insets.top + 16 }}>
      <Pressable aria-hidden onPress={onClose} className="absolute inset-0" />
      <View
        accessibilityViewIsModal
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
  );
}
