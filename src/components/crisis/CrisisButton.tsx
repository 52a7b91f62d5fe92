import type { ReactNode } from 'react';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { Sheet } from '@/components/sheets/Sheet';
import { AppText } from '@/components/text/AppText';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useSheet } from '@/hooks/useSheet';
import { BAR_MAX_FONT_SCALE } from '@/lib/design/typography';

import { CrisisOptions } from './CrisisOptions';

/** Needs neither the database nor a navigator, so it also works on the error screen. */
export function CrisisButton(): ReactNode {
  const { isOpen, openSheet, closeSheet } = useSheet();
  const isCompact = useIsCompactLayout();

  const spacingClass = isCompact ? 'gap-1 px-2' : 'gap-1.5 px-4';

  return (
    <>
      <Touchable
        aria-label="988 crisis line"
        onPress={openSheet}
        className={`flex-row items-center rounded-full border border-primary bg-surface ${spacingClass}`}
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
