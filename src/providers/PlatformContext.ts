import { createContext } from 'react';

import type { PlatformAdapters } from '@/platform/PlatformAdapters';

export const PlatformContext = createContext<PlatformAdapters | null>(null);
