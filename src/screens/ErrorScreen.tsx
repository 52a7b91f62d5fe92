import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ScreenHeader } from '@/components/headers/ScreenHeader';

const ERROR_TEXT = {
  database_error: {
    message: 'Your plan could not be opened',
    detail:
      'Nothing has been deleted. Check that your phone has free storage space, then try again. Keep the app: removing it would remove your plan.',
  },
  newer_database: {
    message: 'Rosemary needs an update',
    detail:
      'Your plan was saved by a newer version of Rosemary. Nothing has been deleted. Update the app, then try again.',
  },
  render_error: {
    message: 'Something went wrong',
    detail: 'Everything you saved is still on this phone.',
  },
};

type ErrorScreenProps = {
  cause: keyof typeof ERROR_TEXT;
  onRetry(): void;
};

/** Shown outside the navigator, when there may be no database. */
export function ErrorScreen({ cause, onRetry }: ErrorScreenProps): ReactNode {
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader />
      <ScrollView contentContainerClassName="grow p-4">
        <EmptyState {...ERROR_TEXT[cause]} button={{ label: 'Retry', onPress: onRetry }} />
      </ScrollView>
    </View>
  );
}
