import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { Notice } from '@/components/feedback/Notice';
import { useManualRevokeRetry } from '@/hooks/shareLinks/useManualRevokeRetry';

type RevokeRetryNoticeProps = {
  title: string;
};

export function RevokeRetryNotice({ title }: RevokeRetryNoticeProps): ReactNode {
  const { isRetrying, retryRevokes } = useManualRevokeRetry();

  return (
    <View>
      <Notice
        tone="warning"
        title={title}
        detail="Revoking has not finished. Rosemary tries again each time you open it while online. Keep the app until this message is gone."
      />
      <PillButton
        variant="plain"
        label={isRetrying ? 'Trying…' : 'Try again now'}
        disabled={isRetrying}
        onPress={retryRevokes}
      />
    </View>
  );
}
