import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { DOCUMENT_TYPE_DETAILS } from '@/lib/documents/documentTypes';
import type { StoredDocument } from '@/lib/types/document';

import { DocumentThumbnail } from './DocumentThumbnail';
import { TagList } from './TagList';

const MAX_VISIBLE_TAG_COUNT = 3;

type DocumentRowProps = {
  document: StoredDocument;
  isShared: boolean;
};

export const DocumentRow = memo(function DocumentRow({
  document,
  isShared,
}: DocumentRowProps): ReactNode {
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();

  const typeLabel = DOCUMENT_TYPE_DETAILS[document.type].label;
  const details = isShared ? [typeLabel, 'Shared by link'] : [typeLabel];

  return (
    <Touchable
      aria-label={[document.title, ...details, ...document.tags].join(', ')}
      onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
      className="flex-row items-center gap-3 border-t-hairline border-separator py-3"
    >
      <DocumentThumbnail document={document} />
      <View className="flex-1">
        <AppText numberOfLines={3}>{document.title}</AppText>
        <AppText variant="secondary">{details.join(' · ')}</AppText>
        <TagList tags={document.tags} maxCount={isCompact ? 1 : MAX_VISIBLE_TAG_COUNT} />
      </View>
      <AppIcon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
}, isDeepEqual);
