import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TransferProgress } from '@/components/feedback/TransferProgress';
import { AppText } from '@/components/text/AppText';
import { useShareLink } from '@/hooks/shareLinks/useShareLink';
import { usePlatform } from '@/hooks/usePlatform';
import type { StoredDocument } from '@/lib/types/document';

import { CreateLinkCard } from './CreateLinkCard';
import { LiveLinkCard } from './LiveLinkCard';

type ShareLinkSectionProps = {
  document: StoredDocument;
};

export function ShareLinkSection({ document }: ShareLinkSectionProps): ReactNode {
  const { shareApiUrl } = usePlatform().config;
  const { link, linkState, upload, createLink } = useShareLink(document);

  function renderContent(): ReactNode {
    if (link && (linkState === 'active' || linkState === 'revoke_queued')) {
      return <LiveLinkCard link={link} />;
    }
    if (upload?.status === 'running') {
      return (
        <TransferProgress
          title="Creating your link"
          fraction={upload.sentFraction}
          onCancel={upload.cancel}
        />
      );
    }
    if (shareApiUrl === null) {
      return (
        <AppText color="textSecondary">
          Links are unavailable in this version of Rosemary. You can still send the file itself.
        </AppText>
      );
    }
    return (
      <CreateLinkCard
        linkState={linkState}
        failureMessage={upload?.message}
        onCreate={createLink}
      />
    );
  }

  return (
    <View className="gap-2">
      <AppText role="heading" variant="strong">
        Share link
      </AppText>
      {renderContent()}
    </View>
  );
}
