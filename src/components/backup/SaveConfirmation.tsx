import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { Notice } from '@/components/feedback/Notice';
import { AppText } from '@/components/text/AppText';
import { formatTitleList } from '@/lib/backup/formatTitleList';
import { formatCount } from '@/lib/text/formatCount';

type SaveConfirmationProps = {
  missingFileTitles: string[];
  onConfirm(): void;
  onShareAgain(): void;
};

/** The share sheet does not report whether the file was saved, so the user is asked. */
export function SaveConfirmation({
  missingFileTitles,
  onConfirm,
  onShareAgain,
}: SaveConfirmationProps): ReactNode {
  return (
    <>
      <AppText role="heading" variant="title">
        Did you save the file?
      </AppText>
      <AppText color="textSecondary">
        Keep it somewhere other than this phone: on a computer, in your own online storage, or with
        someone you trust.
      </AppText>
      {missingFileTitles.length > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(missingFileTitles.length, 'file')} could not be included`}
          detail={`No longer on this phone: ${formatTitleList(missingFileTitles)}. Everything else is in the backup.`}
        />
      )}
      <View className="gap-3 pt-2">
        <PillButton label="Yes, it is saved" onPress={onConfirm} />
        <PillButton
          variant="tinted"
          icon="share-outline"
          label="Save or send it again"
          onPress={onShareAgain}
        />
      </View>
    </>
  );
}
