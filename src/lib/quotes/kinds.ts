import type { IconName } from '@/lib/types/common';
import type { QuoteKind } from '@/lib/types/quote';

import { BASIC_SERVICES_KEY } from './catalogItem';

type KindDetails = {
  label: string;
  description: string;
  icon: IconName;
  /** The item that every quote of this kind must cover before it can be ranked. */
  baseItemKey: string;
  isCremation: boolean;
  /** True when the Funeral Rule makes the basic services fee part of the base item's price. */
  includesBasicServices: boolean;
};

export const QUOTE_KIND_DETAILS: Record<QuoteKind, KindDetails> = {
  direct_cremation: {
    label: 'Direct cremation',
    description: 'Cremation with no viewing or ceremony first. You can hold a memorial later.',
    icon: 'flame-outline',
    baseItemKey: 'direct_cremation',
    isCremation: true,
    includesBasicServices: true,
  },
  cremation_with_service: {
    label: 'Cremation with service',
    description: 'Cremation, with a viewing, funeral or memorial service.',
    icon: 'flame-outline',
    baseItemKey: BASIC_SERVICES_KEY,
    isCremation: true,
    includesBasicServices: false,
  },
  immediate_burial: {
    label: 'Immediate burial',
    description: 'Burial with no viewing or ceremony first. You can still gather at the grave.',
    icon: 'leaf-outline',
    baseItemKey: 'immediate_burial',
    isCremation: false,
    includesBasicServices: true,
  },
  burial_with_service: {
    label: 'Burial with service',
    description: 'A viewing or funeral, followed by burial.',
    icon: 'leaf-outline',
    baseItemKey: BASIC_SERVICES_KEY,
    isCremation: false,
    includesBasicServices: false,
  },
};
