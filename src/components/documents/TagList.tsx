import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InfoChip } from '@/components/chips/InfoChip';

type TagListProps = {
  tags: string[];
  /** The tags beyond this count are summarized in one chip. */
  maxCount?: number;
};

export function TagList({ tags, maxCount = tags.length }: TagListProps): ReactNode {
  if (tags.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1">
      {tags.slice(0, maxCount).map((tag) => (
        <InfoChip key={tag} label={tag} />
      ))}
      {tags.length > maxCount && <InfoChip label={`${tags.length - maxCount} more`} />}
    </View>
  );
}
