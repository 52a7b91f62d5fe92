import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { FileImage } from '@/components/files/FileImage';
import { AppText } from '@/components/text/AppText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePlatform } from '@/hooks/usePlatform';
import { getReceiptMimeType, type Receipt } from '@/lib/expenses/receipts';
import { PDF_TYPE } from '@/lib/files/fileTypes';

type ReceiptPreviewProps = {
  receipt: Receipt;
};

/** A thumbnail that opens the receipt full screen. */
export function ReceiptPreview({ receipt }: ReceiptPreviewProps): ReactNode {
  const navigation = useAppNavigation();
  const { files } = usePlatform();

  const uri = receipt.status === 'picked' ? receipt.uri : files.getPrivateUri(receipt.path);
  const mimeType = getReceiptMimeType(receipt);
  const isPdf = mimeType === PDF_TYPE.mimeType;

  return (
    <Touchable
      aria-label="View receipt"
      onPress={() => navigation.navigate('FileViewer', { title: 'Receipt', uri, mimeType })}
      className="flex-row items-center gap-3 py-3"
    >
      <View className="h-16 w-16 items-center justify-center overflow-hidden rounded-xl bg-surfaceMuted">
        {isPdf ? (
          <AppIcon name="document-text-outline" size={28} />
        ) : (
          <FileImage uri={uri} style={{ width: '100%', height: '100%' }} />
        )}
      </View>
      <View className="flex-1">
        <AppText>View receipt</AppText>
        <AppText variant="secondary">{isPdf ? 'PDF' : 'Photo'}</AppText>
      </View>
      <AppIcon name="expand-outline" size={18} color="textSecondary" />
    </Touchable>
  );
}
