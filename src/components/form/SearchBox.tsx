import type { ReactNode } from 'react';
import { type TextInputProps, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { RoundButton } from '@/components/buttons/RoundButton';
import { AppTextInput } from '@/components/text/AppTextInput';

type SearchBoxProps = TextInputProps & {
  label: string;
  value: string;
  onChangeText(text: string): void;
};

export function SearchBox(inputProps: SearchBoxProps): ReactNode {
  const { label, value, onChangeText } = inputProps;
  return (
    <View className="flex-row items-center gap-2 rounded-2xl bg-surface pl-4">
      <AppIcon name="search-outline" size={20} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
        className="flex-1 pr-3"
      />
      {value !== '' && (
        <RoundButton
          variant="plain"
          icon="close-circle"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
