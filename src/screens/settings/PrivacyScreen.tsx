import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/lib/types/common';

/** docs/privacy.md names the code behind each statement. Change both together. */
const SECTIONS: { icon: IconName; title: string; paragraphs: string[] }[] = [
  {
    icon: 'phone-portrait-outline',
    title: 'Your plan stays on this phone',
    paragraphs: [
      'Rosemary has no account, ads or tracking. Nothing leaves your phone unless you choose to send it. Anyone who can unlock your phone can open your plan.',
    ],
  },
  {
    icon: 'link-outline',
    title: 'Share links',
    paragraphs: [
      'Creating a link sends that one file to Rosemary’s link service, without your title, notes or tags. The service stores it encrypted. It uses your internet address to limit misuse and does not save it.',
      'Anyone with the link can open the file and keep a copy. The service deletes the file when you revoke the link or it expires, usually after 30 days.',
    ],
  },
  {
    icon: 'archive-outline',
    title: 'Backups and files you send',
    paragraphs: [
      'Your plan is left out of iCloud and Google backups. To keep it if you lose this phone, make a backup in Settings.',
      'Backups, statements and printed plans have no password. They go only where you send them, and anyone who has one can read it.',
    ],
  },
  {
    icon: 'camera-outline',
    title: 'Camera and photos',
    paragraphs: [
      'Rosemary sees only the photos and files you choose. It keeps its own copy of each photo, without the location, and makes very large ones smaller. Your original is not changed.',
      'PDFs, raw camera files and other files that you add from Files are kept exactly as they are, with any location they hold.',
    ],
  },
  {
    icon: 'open-outline',
    title: 'Calls, maps and websites',
    paragraphs: [
      'These open in other apps, which receive the number or address. Rosemary keeps no record of calls or texts, including those to 988.',
    ],
  },
  {
    icon: 'trash-outline',
    title: 'Erasing',
    paragraphs: [
      '“Erase all data” removes every plan and file from Rosemary and, once you are online, revokes your links. Deleting the app does not revoke them, so erase first.',
    ],
  },
];

export function PrivacyScreen(): ReactNode {
  return (
    <ScrollScreen variant="page" title="Privacy">
      {SECTIONS.map(({ icon, title, paragraphs }) => (
        <View key={title} className="gap-2 pb-2">
          <View className="flex-row items-center gap-2">
            <AppIcon name={icon} />
            <AppText role="heading" variant="heading" className="shrink">
              {title}
            </AppText>
          </View>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </View>
      ))}
    </ScrollScreen>
  );
}
