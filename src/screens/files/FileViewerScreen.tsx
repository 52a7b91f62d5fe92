import { type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { RoundButton } from '@/components/buttons/RoundButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { MissingFileState } from '@/components/files/MissingFileState';
import { PdfPasswordForm } from '@/components/files/PdfPasswordForm';
import { ZoomableImage } from '@/components/files/ZoomableImage';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useFileActions } from '@/hooks/files/useFileActions';
import { useIsFileMissing } from '@/hooks/files/useIsFileMissing';
import { usePlatform } from '@/hooks/usePlatform';
import { useBottomInset } from '@/hooks/useScreenScroll';
import { getFileKind } from '@/lib/files/fileTypes';
import type { ScreenProps } from '@/lib/types/routes';

/** Shows an image or a PDF. */
export function FileViewerScreen({ route }: ScreenProps<'FileViewer'>): ReactNode {
  const { title, uri, mimeType } = route.params;
  const { PdfViewer } = usePlatform();
  const { sendFile, openInSystemViewer } = useFileActions(route.params);
  const isMissing = useIsFileMissing(uri);
  const bottomInset = useBottomInset();

  const [failure, setFailure] = useState<'locked' | 'unreadable' | null>(null);
  const [password, setPassword] = useState<string>();

  const openElsewhereButton = (
    <PillButton
      variant="plain"
      icon="open-outline"
      label="Open in another app"
      // The iOS viewer cannot open above a modal, and its share sheet lists the same apps.
      onPress={Platform.OS === 'ios' ? sendFile : openInSystemViewer}
    />
  );

  function handleSubmitPassword(enteredPassword: string): void {
    setPassword(enteredPassword);
    setFailure(null);
  }

  if (isMissing || failure) {
    return (
      <ScrollScreen variant="page" title={title}>
        {failure === 'locked' && (
          <PdfPasswordForm wasRejected={password !== undefined} onSubmit={handleSubmitPassword} />
        )}
        {failure === 'unreadable' && (
          <EmptyState
            message="This file cannot be shown here"
            detail="It may be damaged. Another app may still be able to open it."
          />
        )}
        {isMissing ? <MissingFileState /> : openElsewhereButton}
      </ScrollScreen>
    );
  }

  return (
    <ScreenFrame
      variant="page"
      title={title}
      headerButton={<RoundButton icon="share-outline" label="Send file" onPress={sendFile} />}
    >
      <View className="flex-1 gap-1 pt-2.5" style={{ paddingBottom: bottomInset + 4 }}>
        {getFileKind(mimeType) === 'pdf' ? (
          <PdfViewer uri={uri} password={password} onError={setFailure} />
        ) : (
          <ZoomableImage {...route.params} onError={() => setFailure('unreadable')} />
        )}
        {openElsewhereButton}
      </View>
    </ScreenFrame>
  );
}
