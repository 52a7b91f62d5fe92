import type { ReactNode } from 'react';

import { ChipScroller } from '@/components/chips/ChipScroller';
import { ChoiceChip } from '@/components/chips/ChoiceChip';
import { CATEGORIES } from '@/lib/expenses/categories';
import type { ExpenseCategory } from '@/lib/types/expense';

type CategoryFilterProps = {
  categories: ExpenseCategory[];
  /** Null selects all categories. */
  selectedCategory: ExpenseCategory | null;
  onSelect(category: ExpenseCategory | null): void;
};

export function CategoryFilter({
  categories,
  selectedCategory,
  onSelect,
}: CategoryFilterProps): ReactNode {
  return (
    <ChipScroller>
      {[null, ...categories].map((category) => (
        <ChoiceChip
          key={category ?? 'all'}
          label={category === null ? 'All' : CATEGORIES[category].label}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      ))}
    </ChipScroller>
  );
}
