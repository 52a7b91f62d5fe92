import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { AppText } from '@/components/text/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type TransferProgressProps = {
  title: string;
  fraction: number;
  onCancel(): void;
};

export function TransferProgress({ title, fraction, onCancel }: TransferProgressProps): ReactNode {
  const label = `${title}, ${Math.floor(fraction * 100)}%`;

  useAnnouncement(title);

  return (
    <View className="gap-3 rounded-2xl bg-surface p-4">
      <AppText variant="heading">{label}</AppText>
      <ProgressBar fraction={fraction} label={label} />
      <AppText variant="secondary">Keep this screen open until it finishes.</AppText>
      <PillButton variant="tinted" label="Cancel" onPress={onCancel} />
    </View>
  );
}
