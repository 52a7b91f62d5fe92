import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { AppText } from '@/components/text/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const TITLE = 'Creating your link';

type UploadProgressCardProps = {
  sentFraction: number;
  onCancel(): void;
};

export function UploadProgressCard({ sentFraction, onCancel }: UploadProgressCardProps): ReactNode {
  useAnnouncement(TITLE);

  const progressLabel = `${Math.floor(sentFraction * 100)}% sent`;

  return (
    <View className="gap-3 rounded-2xl bg-surface px-4 pb-2 pt-4">
      <AppText>{TITLE}</AppText>
      <ProgressBar fraction={sentFraction} label={progressLabel} />
      <AppText variant="secondary">{progressLabel}. Keep Rosemary open until it is ready.</AppText>
      <PillButton variant="plain" label="Cancel" onPress={onCancel} />
    </View>
  );
}
