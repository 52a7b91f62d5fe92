import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORIES } from '@/lib/expenses/categories';
import type { ExpenseCategory } from '@/lib/types/expense';

type CategoryDotProps = {
  category: ExpenseCategory;
};

export function CategoryDot({ category }: CategoryDotProps): ReactNode {
  return (
    <View
      className="h-3 w-3 rounded-full"
      style={{ backgroundColor: CATEGORIES[category].color }}
    />
  );
}
