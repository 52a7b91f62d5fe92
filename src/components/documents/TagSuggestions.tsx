import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { documentTagsAtom } from '@/atoms/documents';
import { Touchable } from '@/components/buttons/Touchable';
import { InfoChip } from '@/components/chips/InfoChip';
import { getTagSuggestions } from '@/lib/documents/documentForm';

type TagSuggestionsProps = {
  tagsText: string;
  onChangeText(tagsText: string): void;
};

/** Offers the plan's other tags, so that the same tag is not spelled in two ways. */
export function TagSuggestions({ tagsText, onChangeText }: TagSuggestionsProps): ReactNode {
  const planTags = useAtomValue(documentTagsAtom);

  return (
    <View className="flex-row flex-wrap gap-x-2">
      {getTagSuggestions(tagsText, planTags).map((suggestion) => (
        <Touchable
          key={suggestion.tag}
          aria-label={`Add tag ${suggestion.tag}`}
          onPress={() => onChangeText(suggestion.tagsText)}
          className="max-w-full justify-center"
        >
          <InfoChip icon="add" label={suggestion.tag} color="primary" />
        </Touchable>
      ))}
    </View>
  );
}
