import type { ReactElement } from 'react';
import { ActivityIndicator, useColorScheme } from 'react-native';
import Pdf from 'react-native-pdf';

import { PALETTES } from '@/lib/design/colors';

import type { PdfViewerProps } from '../components';

export function PdfViewer({ uri, password, onError }: PdfViewerProps): ReactElement {
  const palette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;

  function handleError(error: object): void {
    const isLocked = error instanceof Error && error.message.startsWith('Password required');
    onError(isLocked ? 'locked' : 'unreadable');
  }

  return (
    <Pdf
      // iOS reads the password only when it loads the file.
      key={password}
      source={{ uri }}
      password={password}
      trustAllCerts={false}
      renderActivityIndicator={() => <ActivityIndicator color={palette.primary} />}
      style={{ flex: 1, backgroundColor: palette.surfaceMuted }}
      onError={handleError}
    />
  );
}
