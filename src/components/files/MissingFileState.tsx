import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { MISSING_FILE_MESSAGE } from '@/lib/files/missingFileMessage';

export function MissingFileState(): ReactNode {
  return <EmptyState message={MISSING_FILE_MESSAGE.title} detail={MISSING_FILE_MESSAGE.detail} />;
}
