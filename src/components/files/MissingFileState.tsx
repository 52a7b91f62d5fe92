import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';

export function MissingFileState(): ReactNode {
  return (
    <EmptyState
      message="This file is no longer on this phone"
      detail="You can add it again, or restore a backup that holds it."
    />
  );
}
