import type { ComponentType } from 'react';

import { QuoteComparisonScreen } from '@/screens/quotes/QuoteComparisonScreen';
import { QuoteEditScreen } from '@/screens/quotes/QuoteEditScreen';
import { VendorDetailScreen } from '@/screens/vendors/VendorDetailScreen';
import { VendorEditScreen } from '@/screens/vendors/VendorEditScreen';
import { VendorsScreen } from '@/screens/vendors/VendorsScreen';

import type { StackRoutes } from '../StackRoutes';

export const VENDOR_ROUTES: StackRoutes = {
  VendorDetail: { component: VendorDetailScreen },
  VendorEdit: { component: VendorEditScreen, isModal: true },
  QuoteEdit: { component: QuoteEditScreen, isModal: true },
  QuoteComparison: { component: QuoteComparisonScreen },
};

export const VENDOR_TAB: ComponentType | null = VendorsScreen;
