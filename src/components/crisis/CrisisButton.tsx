import type { ReactNode } from 'react';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { Sheet } from '@/components/sheets/Sheet';
import { AppText } from '@/components/text/AppText';
import { useSheet } from '@/hooks/useSheet';
import { BAR_MAX_FONT_SCALE } from '@/lib/design/typography';

import { CrisisOptions } from './CrisisOptions';

/** Needs neither the database nor a navigator, so it also works on the error screen. */
export function CrisisButton(): ReactNode {
  const { isOpen, openSheet, closeSheet } = useSheet();
  return (
    <>
      <Touchable
        aria-label="988 crisis line"
        onPress={openSheet}
        className="flex-row items-center gap-1.5 rounded-full border border-primary bg-surface px-4"
      >
        <AppIcon name="heart" size={16} />
        <AppText variant="strong" color="primary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          988
        </AppText>
      </Touchable>
      <Sheet title="You are not alone" isOpen={isOpen} onClose={closeSheet}>
        <CrisisOptions />
      </Sheet>
    </>
  );
}
