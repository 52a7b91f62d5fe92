import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/text/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHasLargeText } from '@/hooks/useHasLargeText';

const TONES = {
  info: { className: 'bg-primaryBackground', color: 'primary', icon: 'information-circle-outline' },
  warning: { className: 'bg-warningBackground', color: 'warning', icon: 'alert-circle-outline' },
  danger: { className: 'bg-dangerBackground', color: 'danger', icon: 'alert-circle-outline' },
} as const;

type NoticeProps = {
  tone: keyof typeof TONES;
  title: string;
  /** Sits beside the title when it fits, and under it otherwise. */
  detail?: string;
};

/** A tinted banner. The screen reader announces a `warning` or `danger` when it appears. */
export function Notice({ tone, title, detail }: NoticeProps): ReactNode {
  const hasLargeText = useHasLargeText();

  const { className, color, icon } = TONES[tone];

  useAnnouncement(tone === 'info' ? null : title);

  return (
    <View
      accessible
      role={tone === 'info' ? undefined : 'alert'}
      className={`flex-row gap-2 rounded-2xl px-4 py-3 ${className}`}
    >
      {/* Large text needs the icon's width to keep an amount on one line. */}
      {!hasLargeText && <AppIcon name={icon} color={color} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="strong" color={color} className="shrink">
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="secondary" color={color} className="shrink">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}
