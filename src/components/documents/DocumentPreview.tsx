import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { FileImage } from '@/components/files/FileImage';
import { AppText } from '@/components/text/AppText';
import { useFileActions } from '@/hooks/files/useFileActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { type FileKind, getFileKind } from '@/lib/files/fileTypes';
import { getImageBackgroundColor } from '@/lib/files/getImageBackgroundColor';
import type { IconName } from '@/lib/types/common';
import type { StackParamList } from '@/lib/types/routes';

const IMAGE_HEIGHT = 220;

const BUTTONS: Record<FileKind, { label: string; icon: IconName }> = {
  image: { label: 'View full screen', icon: 'expand-outline' },
  pdf: { label: 'View PDF', icon: 'document-text-outline' },
  other: { label: 'Open file', icon: 'open-outline' },
};

type DocumentPreviewProps = {
  file: StackParamList['FileViewer'];
};

/** A PDF opens on its own screen, because closing its Android view during a render can crash. */
export function DocumentPreview({ file }: DocumentPreviewProps): ReactNode {
  const navigation = useAppNavigation();
  const { openInSystemViewer } = useFileActions(file);

  const [hasImageError, setHasImageError] = useState(false);

  const fileKind = getFileKind(file.mimeType);
  const { label, icon } = BUTTONS[fileKind];

  function handlePress(): void {
    if (fileKind === 'other') void openInSystemViewer();
    else navigation.navigate('FileViewer', file);
  }

  return (
    <Touchable aria-label={label} onPress={handlePress} className="overflow-hidden rounded-2xl">
      {fileKind === 'image' && !hasImageError ? (
        <View className="bg-surfaceMuted">
          <FileImage
            uri={file.uri}
            contentFit="contain"
            style={{
              height: IMAGE_HEIGHT,
              backgroundColor: getImageBackgroundColor(file.mimeType),
            }}
            onError={() => setHasImageError(true)}
          />
          <View className="absolute bottom-3 right-3 rounded-full border-hairline border-separator bg-surface p-2">
            <AppIcon name={icon} size={20} color="text" />
          </View>
        </View>
      ) : (
        <View className="items-center gap-2 bg-primaryBackground px-4 py-6">
          <AppIcon name={icon} size={40} />
          <AppText variant="heading" color="primary">
            {label}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}
