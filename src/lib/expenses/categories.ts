import type { IconName } from '@/lib/types/common';
import type { ExpenseCategory } from '@/lib/types/expense';

type CategoryDetails = { label: string; icon: IconName; color: string };

/** Each color is the same in light and dark mode, with a contrast of at least 3:1 in both. */
export const CATEGORIES: Record<ExpenseCategory, CategoryDetails> = {
  funeral_home: { label: 'Funeral home', icon: 'home-outline', color: '#B4535E' },
  burial: { label: 'Burial', icon: 'leaf-outline', color: '#4F7F5C' },
  cremation: { label: 'Cremation', icon: 'flame-outline', color: '#C9713F' },
  flowers: { label: 'Flowers', icon: 'flower-outline', color: '#C66892' },
  catering: { label: 'Catering', icon: 'restaurant-outline', color: '#9F8624' },
  venue: { label: 'Venue', icon: 'business-outline', color: '#3392A5' },
  transport: { label: 'Transport', icon: 'car-outline', color: '#93653F' },
  memorial: { label: 'Memorial', icon: 'ribbon-outline', color: '#937AD5' },
  legal: { label: 'Legal', icon: 'document-text-outline', color: '#5A70B8' },
  other: { label: 'Other', icon: 'pricetag-outline', color: '#8C8882' },
};
