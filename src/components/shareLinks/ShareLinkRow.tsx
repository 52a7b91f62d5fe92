import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { InfoChip } from '@/components/chips/InfoChip';
import { AppText } from '@/components/text/AppText';
import { useExpiryLabel } from '@/hooks/shareLinks/useExpiryLabel';
import { useRevokeLink } from '@/hooks/shareLinks/useRevokeLink';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { ListedShareLink } from '@/lib/types/shareLink';

type ShareLinkRowProps = {
  link: ListedShareLink;
};

export const ShareLinkRow = memo(function ShareLinkRow({ link }: ShareLinkRowProps): ReactNode {
  const { isRevoking, revokeLink } = useRevokeLink(link);
  const expiryLabel = useExpiryLabel(link);
  const isCompact = useIsCompactLayout();

  const title = link.documentTitle ?? 'A document in another plan';
  const layoutClass = isCompact ? 'items-start gap-2' : 'flex-row items-center gap-3';

  return (
    <View className={`border-b-hairline border-separator py-3 ${layoutClass}`}>
      <View accessible className={isCompact ? '' : 'flex-1'}>
        <AppText>{title}</AppText>
        <AppText variant="secondary">{link.isRevokeQueued ? 'Still works' : expiryLabel}</AppText>
      </View>
      {link.isRevokeQueued ? (
        <InfoChip
          icon="time-outline"
          color="warning"
          label={isRevoking ? 'Revoking' : 'Waiting to revoke'}
        />
      ) : (
        <Touchable
          aria-label={`Revoke link, ${title}`}
          onPress={() => revokeLink()}
          className="justify-center rounded-[28px] bg-dangerBackground px-5"
        >
          <AppText variant="strong" color="danger">
            Revoke
          </AppText>
        </Touchable>
      )}
    </View>
  );
}, isDeepEqual);
