import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/buttons/RoundButton';
import { ToastStack } from '@/components/feedback/ToastStack';
import { HeaderTitle } from '@/components/headers/HeaderTitle';
import { LargeTitle } from '@/components/headers/LargeTitle';
import { ScreenHeader } from '@/components/headers/ScreenHeader';
import { usePalette } from '@/hooks/usePalette';
import { useBottomInset } from '@/hooks/useScreenScroll';
import type { IconName } from '@/lib/types/common';

export type ScreenFrameProps = {
  /** `root` has a large title, `page` a Back button and `modal` a Close button. */
  variant: 'root' | 'page' | 'modal';
  title?: string;
  /** A button to the left of the 988 button. */
  headerButton?: ReactNode;
  floatingButton?: { icon: IconName; label: string; onPress(): void };
  /** Stays in view under the content and the toasts. */
  mainButton?: ReactNode;
  onSave?(): void;
};

/** The header, buttons and toasts around a screen's content. */
export function ScreenFrame({
  variant,
  title,
  headerButton,
  floatingButton,
  mainButton,
  onSave,
  isScrolled = false,
  children,
}: ScreenFrameProps & { isScrolled?: boolean; children: ReactNode }): ReactNode {
  const { goBack } = useNavigation();
  const isFocused = useIsFocused();
  const { left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { background } = usePalette();

  const Title = variant === 'root' ? LargeTitle : HeaderTitle;
  const saveButton = onSave && (
    <RoundButton variant="primary" icon="checkmark" label="Save" onPress={onSave} />
  );

  return (
    <View className="flex-1 bg-background" style={{ paddingLeft: left, paddingRight: right }}>
      <View className="w-full max-w-3xl flex-1 self-center">
        <ScreenHeader trailingButton={saveButton}>
          {variant === 'page' && <RoundButton icon="chevron-back" label="Back" onPress={goBack} />}
          {variant === 'modal' && <RoundButton icon="close" label="Close" onPress={goBack} />}
          {title !== undefined && <Title title={title} isScrolled={isScrolled} />}
          {headerButton}
        </ScreenHeader>
        <View className="flex-1">
          {children}
          <View className="pointer-events-none absolute inset-x-0 top-0">
            <LinearGradient colors={[background, `${background}00`]} style={{ height: 10 }} />
          </View>
          <View
            pointerEvents="box-none"
            className="absolute inset-x-4 items-end gap-2"
            style={{ bottom: mainButton ? 0 : bottomInset + 16 }}
          >
            {isFocused && <ToastStack />}
            {floatingButton && <RoundButton variant="floating" {...floatingButton} />}
          </View>
        </View>
        {mainButton && (
          <View className="px-4 pt-2" style={{ paddingBottom: bottomInset + 16 }}>
            {mainButton}
          </View>
        )}
      </View>
    </View>
  );
}
