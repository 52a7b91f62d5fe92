import type { ReactNode } from 'react';

import { RowGroup } from '@/components/form/RowGroup';
import { AppText } from '@/components/text/AppText';

import { ExplanationRow } from './ExplanationRow';

export function RestoreIntroduction(): ReactNode {
  return (
    <>
      <AppText role="heading" variant="title">
        Bring a plan to this phone
      </AppText>
      <AppText color="textSecondary">
        Use a backup that you saved, or one that someone sent you.
      </AppText>
      <RowGroup>
        <ExplanationRow
          icon="search-outline"
          text="Look for a ZIP file whose name starts with “Rosemary backup”. A renamed one works too."
        />
        <ExplanationRow
          icon="mail-outline"
          text="If it came by email or message, save it to your phone’s files first."
        />
        <ExplanationRow
          icon="albums-outline"
          text="It is added as a new plan. Nothing on this phone is replaced."
        />
      </RowGroup>
    </>
  );
}
