import type { ReactNode } from 'react';

import { AppText } from '@/components/text/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type FieldErrorProps = {
  message: string | undefined;
};

export function FieldError({ message }: FieldErrorProps): ReactNode {
  useAnnouncement(message);

  if (message === undefined) return null;
  return (
    <AppText role="alert" variant="secondary" color="danger" className="pb-3">
      {message}
    </AppText>
  );
}
