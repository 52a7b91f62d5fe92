import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { usePlatform } from '@/hooks/usePlatform';
import { toCalendarDate } from '@/lib/dates/calendarDates';
import { formatMediumDate } from '@/lib/dates/formatDates';
import { DOCUMENT_TYPE_DETAILS } from '@/lib/documents/documentTypes';
import { formatFileSize } from '@/lib/text/formatFileSize';
import type { StoredDocument } from '@/lib/types/document';

import { TagList } from './TagList';

type DocumentSummaryProps = {
  document: StoredDocument;
};

export function DocumentSummary({ document }: DocumentSummaryProps): ReactNode {
  const { languageTag } = usePlatform().locale;

  const details = [
    DOCUMENT_TYPE_DETAILS[document.type].label,
    formatFileSize(document.sizeBytes),
    `Added ${formatMediumDate(toCalendarDate(document.createdAt), languageTag)}`,
  ];

  return (
    <View className="gap-1">
      <AppText role="heading" variant="title">
        {document.title}
      </AppText>
      <AppText variant="secondary">{details.join(' · ')}</AppText>
      <TagList tags={document.tags} />
      {document.notes !== null && (
        <AppText selectable className="pt-2">
          {document.notes}
        </AppText>
      )}
    </View>
  );
}
