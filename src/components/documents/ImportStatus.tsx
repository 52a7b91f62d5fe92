import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/feedback/ProgressBar';
import { AppText } from '@/components/text/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type ImportStatusProps = {
  fileNumber: number;
  fileCount: number;
};

export function ImportStatus({ fileNumber, fileCount }: ImportStatusProps): ReactNode {
  const label = fileCount === 1 ? 'Adding your file' : `Adding file ${fileNumber} of ${fileCount}`;

  useAnnouncement(label);

  return (
    <View className="gap-2 rounded-2xl bg-surface p-4">
      <AppText aria-hidden variant="strong">
        {label}
      </AppText>
      {/* The current file counts as half done, so the bar is never empty or full. */}
      <ProgressBar label={label} fraction={(fileNumber - 0.5) / fileCount} />
    </View>
  );
}
