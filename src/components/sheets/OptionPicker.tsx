import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { isMotionReducedAtom } from '@/atoms/motion';
import { RoundButton } from '@/components/buttons/RoundButton';
import { HeaderTitle } from '@/components/headers/HeaderTitle';
import { ScreenHeader } from '@/components/headers/ScreenHeader';

import { OptionList, type OptionListProps } from './OptionList';

type OptionPickerProps<Value> = OptionListProps<Value> & {
  title: string;
  isOpen: boolean;
};

/** A modal with a searchable list, for choices too numerous for chips. */
export function OptionPicker<Value>({
  title,
  isOpen,
  ...listProps
}: OptionPickerProps<Value>): ReactNode {
  const isMotionReduced = useAtomValue(isMotionReducedAtom);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      visible={isOpen}
      presentationStyle="pageSheet"
      animationType={isMotionReduced ? 'none' : 'slide'}
      onRequestClose={listProps.onClose}
    >
      <SafeAreaProvider>
        <View className="flex-1 bg-background">
          <ScreenHeader>
            <RoundButton icon="close" label="Close" onPress={listProps.onClose} />
            <HeaderTitle title={title} />
          </ScreenHeader>
          <OptionList {...listProps} />
        </View>
      </SafeAreaProvider>
    </Modal>
  );
}
