import { memo, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { AmountField } from '@/components/form/AmountField';
import { RowGroup } from '@/components/form/RowGroup';
import { SwitchField } from '@/components/form/SwitchField';
import { TextAreaField } from '@/components/form/TextAreaField';
import { getCatalogItems } from '@/content/quoteItems';
import { CATALOG_SECTIONS, type CatalogSection, type Necessity } from '@/lib/quotes/catalogItem';
import type { QuoteFormValues } from '@/lib/quotes/quoteForm';
import { PACKAGE_LABEL } from '@/lib/quotes/summarizeQuote';
import type { QuoteKind } from '@/lib/types/quote';

import { CustomLineFields } from './CustomLineFields';
import { QuoteItemField } from './QuoteItemField';

const SECTION_TEXT: Record<CatalogSection, { title: string; footer?: string }> = {
  services: { title: 'Main services' },
  ceremony: { title: 'Ceremony and cars' },
  goods: { title: 'Goods' },
  cash_advance: {
    title: 'Paid to others for you',
    footer: 'Funeral homes call these cash advance items. Ask whether they add a charge to them.',
  },
};

const NECESSITY_DETAILS: Record<Necessity, { text: string; canDecline: boolean }> = {
  required: { text: 'Cannot be declined.', canDecline: false },
  in_base_price: { text: 'Should be included.', canDecline: false },
  usually_needed: { text: 'Usually needed, but can be declined.', canDecline: true },
  optional: { text: 'Can be declined.', canDecline: true },
};

type QuoteFieldsProps = {
  quoteId: string;
  kind: QuoteKind;
};

// Every keystroke saves and renders the parent, which must not render all of these fields again.
export const QuoteFields = memo(function QuoteFields({
  quoteId,
  kind,
}: QuoteFieldsProps): ReactNode {
  const { control } = useFormContext<QuoteFormValues>();

  const catalogItems = getCatalogItems(kind).map((item, index) => ({ ...item, index }));

  return (
    <>
      <RowGroup footer="Only if they give one price for several items. Mark those items as included.">
        <AmountField
          control={control}
          name="packagePriceText"
          label={PACKAGE_LABEL}
          placeholder="None"
        />
      </RowGroup>
      {CATALOG_SECTIONS.map((section) => {
        const sectionItems = catalogItems.filter((item) => item.section === section);
        if (sectionItems.length === 0) return null;
        return (
          <RowGroup key={section} {...SECTION_TEXT[section]}>
            {sectionItems.map(({ key, index, label, explanation, necessity }) => (
              <QuoteItemField
                key={key}
                kind={kind}
                index={index}
                label={label}
                explanation={`${explanation} ${NECESSITY_DETAILS[necessity].text}`}
                canDecline={NECESSITY_DETAILS[necessity].canDecline}
              />
            ))}
            {section === 'goods' && kind === 'direct_cremation' && (
              <SwitchField
                control={control}
                name="requiresCasket"
                icon="cube-outline"
                label="They say a casket is required"
              />
            )}
          </RowGroup>
        );
      })}
      <CustomLineFields quoteId={quoteId} kind={kind} startIndex={catalogItems.length} />
      <RowGroup>
        <TextAreaField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Who you spoke to, what they said"
        />
      </RowGroup>
    </>
  );
});
