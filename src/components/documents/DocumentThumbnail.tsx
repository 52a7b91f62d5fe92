import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { FileImage } from '@/components/files/FileImage';
import { usePlatform } from '@/hooks/usePlatform';
import { DOCUMENT_TYPE_DETAILS } from '@/lib/documents/documentTypes';
import type { StoredDocument } from '@/lib/types/document';

type DocumentThumbnailProps = {
  document: StoredDocument;
};

/** The stored thumbnail covers the icon of the document's type, which shows when there is none. */
export function DocumentThumbnail({ document }: DocumentThumbnailProps): ReactNode {
  const { files } = usePlatform();

  return (
    <View
      aria-hidden
      className="h-16 w-14 items-center justify-center self-start overflow-hidden rounded-xl border-hairline border-separator bg-primaryBackground"
    >
      <AppIcon name={DOCUMENT_TYPE_DETAILS[document.type].icon} size={26} />
      {document.thumbnailPath !== null && (
        <FileImage
          uri={files.getPrivateUri(document.thumbnailPath)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
