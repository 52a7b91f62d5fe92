import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { Notice } from '@/components/feedback/Notice';
import { AppText } from '@/components/text/AppText';
import type { ShareLinkState } from '@/lib/types/shareLink';

const PREVIOUS_LINK_TITLES: Partial<Record<ShareLinkState, string>> = {
  revoked: 'The last link was revoked',
  expired: 'The last link has expired',
  failed: 'The last upload did not finish',
};

type CreateLinkCardProps = {
  linkState: ShareLinkState | null;
  failureMessage?: { title: string; detail: string };
  onCreate(): void;
};

export function CreateLinkCard({
  linkState,
  failureMessage,
  onCreate,
}: CreateLinkCardProps): ReactNode {
  const previousLinkTitle = linkState && PREVIOUS_LINK_TITLES[linkState];
  const isRetry = linkState === 'failed';

  return (
    <View className="gap-3 rounded-2xl bg-surface p-4">
      {failureMessage && <Notice tone="warning" {...failureMessage} />}
      {!failureMessage && previousLinkTitle && <Notice tone="info" title={previousLinkTitle} />}
      <AppText color="textSecondary">
        A copy of this file leaves your phone and is kept online. Anyone with the link can open it
        until you revoke it or it expires, usually after 30 days.
      </AppText>
      <PillButton
        variant="tinted"
        icon={isRetry ? 'refresh' : 'link'}
        label={isRetry ? 'Retry' : 'Create link'}
        onPress={onCreate}
      />
    </View>
  );
}
