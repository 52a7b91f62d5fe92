import type { ReactNode } from 'react';

import { ChipScroller } from '@/components/chips/ChipScroller';
import { ChoiceChip } from '@/components/chips/ChoiceChip';
import { SearchBox } from '@/components/form/SearchBox';

/** The chips are not virtualized. Search finds the rarer tags. */
const MAX_CHIP_COUNT = 40;

type DocumentFiltersProps = {
  query: string;
  tags: string[];
  selectedTag: string | null;
  onChangeQuery(query: string): void;
  onSelectTag(tag: string | null): void;
};

export function DocumentFilters({
  query,
  tags,
  selectedTag,
  onChangeQuery,
  onSelectTag,
}: DocumentFiltersProps): ReactNode {
  return (
    <>
      <SearchBox label="Search documents" value={query} onChangeText={onChangeQuery} />
      {tags.length > 0 && (
        <ChipScroller>
          <ChoiceChip
            label="All"
            isSelected={selectedTag === null}
            onPress={() => onSelectTag(null)}
          />
          {tags.slice(0, MAX_CHIP_COUNT).map((tag) => (
            <ChoiceChip
              key={tag}
              label={tag}
              isSelected={tag === selectedTag}
              onPress={() => onSelectTag(tag === selectedTag ? null : tag)}
            />
          ))}
        </ChipScroller>
      )}
    </>
  );
}
