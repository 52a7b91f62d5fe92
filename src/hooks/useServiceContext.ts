import { useAtomValue } from 'jotai';

import { serviceContextAtom } from '@/atoms/database';
import type { ServiceContext } from '@/services/ServiceContext';

export function useServiceContext(): ServiceContext {
  return useAtomValue(serviceContextAtom);
}
