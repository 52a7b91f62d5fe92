import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';

type GuidanceCardProps = {
  /** A passage with no text is left out. */
  passages: { heading: string; text: string | null | undefined }[];
};

export function GuidanceCard({ passages }: GuidanceCardProps): ReactNode {
  return (
    <View className="gap-3 rounded-2xl bg-primaryBackground p-4">
      {passages
        .filter(({ text }) => text)
        .map(({ heading, text }) => (
          <View key={heading} className="gap-0.5">
            <AppText role="heading" variant="strong" color="primary">
              {heading}
            </AppText>
            <AppText selectable>{text}</AppText>
          </View>
        ))}
    </View>
  );
}
