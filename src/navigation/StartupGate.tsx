import type { ReactNode } from 'react';

import { useStartup } from '@/hooks/useStartup';
import { ErrorScreen } from '@/screens/ErrorScreen';

import { RootNavigator } from './RootNavigator';

/** Mounts the navigator only once the database is open. */
export function StartupGate(): ReactNode {
  const { status, retryStartup } = useStartup();

  if (status === 'loading') return null;
  if (status === 'ready') return <RootNavigator />;
  return <ErrorScreen cause={status} onRetry={retryStartup} />;
}
