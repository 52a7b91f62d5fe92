import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { ButtonRow } from '@/components/form/ButtonRow';
import { RowGroup } from '@/components/form/RowGroup';
import { AppText } from '@/components/text/AppText';
import { useCopyLink } from '@/hooks/shareLinks/useCopyLink';
import { useExpiryLabel } from '@/hooks/shareLinks/useExpiryLabel';
import { useRevokeLink } from '@/hooks/shareLinks/useRevokeLink';
import { useAction } from '@/hooks/useAction';
import { usePlatform } from '@/hooks/usePlatform';
import type { TrackedShareLink } from '@/lib/types/shareLink';

import { RevokeRetryNotice } from './RevokeRetryNotice';

type LiveLinkCardProps = {
  link: TrackedShareLink;
};

/** A link that a recipient can open: its actions or, once Revoke is chosen, its progress. */
export function LiveLinkCard({ link }: LiveLinkCardProps): ReactNode {
  const { sharing } = usePlatform();
  const copyLink = useCopyLink();
  const sendLink = useAction('The link could not be sent', sharing.shareText);
  const { isRevoking, revokeLink } = useRevokeLink(link);
  const expiryLabel = useExpiryLabel(link);

  const { url } = link;

  if (url === null) return null;
  if (isRevoking)
    return <Notice tone="info" title="Revoking. The link works until this is done." />;
  if (link.isRevokeQueued) return <RevokeRetryNotice title="This link still works" />;

  return (
    <RowGroup footer="Anyone with the link can open this file.">
      <View className="gap-1 py-3">
        <AppText>{expiryLabel}</AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {url}
        </AppText>
      </View>
      <ButtonRow
        icon="copy-outline"
        label="Copy link"
        hasChevron={false}
        onPress={() => copyLink(url)}
      />
      <ButtonRow
        icon="paper-plane-outline"
        label="Send link"
        hasChevron={false}
        onPress={() => sendLink(url)}
      />
      <ButtonRow
        icon="unlink-outline"
        label="Revoke link"
        isDestructive
        hasChevron={false}
        onPress={revokeLink}
      />
    </RowGroup>
  );
}
