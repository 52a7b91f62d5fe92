import type { ReactNode } from 'react';

import { RowGroup } from '@/components/form/RowGroup';
import { QUOTE_KIND_DETAILS } from '@/lib/quotes/kinds';
import { QUOTE_KINDS, type QuoteKind } from '@/lib/types/quote';

import { DescribedButtonRow } from './DescribedButtonRow';

type QuoteKindListProps = {
  onSelect(kind: QuoteKind): void;
};

export function QuoteKindList({ onSelect }: QuoteKindListProps): ReactNode {
  return (
    <RowGroup
      title="What is this quote for?"
      footer="Ask each funeral home about the same kind, so that their prices can be compared."
    >
      {QUOTE_KINDS.map((kind) => {
        const { icon, label, description } = QUOTE_KIND_DETAILS[kind];
        return (
          <DescribedButtonRow
            key={kind}
            icon={icon}
            label={label}
            description={description}
            onPress={() => onSelect(kind)}
          />
        );
      })}
    </RowGroup>
  );
}
