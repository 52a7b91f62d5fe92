import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ButtonRow } from '@/components/form/ButtonRow';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { SearchBox } from '@/components/form/SearchBox';
import { Hairline } from '@/components/layout/Hairline';
import { compareText } from '@/lib/text/compareText';
import { matchesQuery } from '@/lib/text/matchesQuery';
import { normalizeLine } from '@/lib/text/normalizeLine';
import type { Option } from '@/lib/types/common';

export type OptionListProps<Value> = {
  options: Option<Value>[];
  selectedValue: Value;
  searchLabel: string;
  onSelect(value: Value): void;
  /** When given, the user can also choose the text that they typed. */
  onEnterText?(text: string): void;
  onClose(): void;
};

export function OptionList<Value>({
  options,
  selectedValue,
  searchLabel,
  onSelect,
  onEnterText,
  onClose,
}: OptionListProps<Value>): ReactNode {
  const insets = useSafeAreaInsets();

  const [query, setQuery] = useState('');

  const typedText = normalizeLine(query);
  const typedOption = options.find((option) => compareText(option.label, typedText) === 0);
  const canEnterText = onEnterText !== undefined && typedText !== '' && !typedOption;
  // The first option only clears the field, so with no other the user has to type.
  const needsTyping = onEnterText !== undefined && options.length <= 1;
  const matchingOptions = options.filter((option) => matchesQuery(query, [option.label]));

  function handleSelect(value: Value): void {
    onSelect(value);
    onClose();
  }

  function handleEnterText(): void {
    if (typedOption) return handleSelect(typedOption.value);
    if (!canEnterText) return;
    onEnterText(typedText);
    onClose();
  }

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
      <View className="px-4 py-2">
        <SearchBox
          label={searchLabel}
          value={query}
          autoFocus={needsTyping}
          autoCapitalize="words"
          returnKeyType="done"
          onChangeText={setQuery}
          onSubmitEditing={handleEnterText}
        />
        {canEnterText && (
          <ButtonRow
            icon="add-circle-outline"
            label={`Use “${typedText}”`}
            hasChevron={false}
            onPress={handleEnterText}
          />
        )}
      </View>
      <FlatList
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: insets.bottom + 16 }}
        ItemSeparatorComponent={Hairline}
        ListEmptyComponent={canEnterText ? null : <EmptyState message="Nothing matches" />}
        renderItem={({ item: option }) => (
          <ChoiceRow
            label={option.label}
            isSelected={option.value === selectedValue}
            onPress={() => handleSelect(option.value)}
          />
        )}
      />
    </KeyboardAvoidingView>
  );
}
