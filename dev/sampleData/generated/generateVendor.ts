import { getCatalogItems } from '@/content/quoteItems';
import { VENDOR_TYPES } from '@/lib/types/vendor';
import { saveQuote } from '@/storage/quotes';
import { addVendor } from '@/storage/vendors';

import { generateNotes, type GeneratorContext } from './GeneratorContext';

const QUOTE_KIND = 'cremation_with_service';
const QUOTE_ITEM_COUNT = 10;

function generateQuote(context: GeneratorContext, vendorId: string): void {
  const items = getCatalogItems(QUOTE_KIND)
    .slice(0, QUOTE_ITEM_COUNT)
    .map(({ key }) => ({
      itemKey: key,
      customLabel: null,
      status: 'priced' as const,
      amountMinorUnits: context.faker.number.int({ min: 5000, max: 250_000, multipleOf: 500 }),
      includedInKey: null,
    }));
  saveQuote(
    context,
    { id: context.generateId(), vendorId, kind: QUOTE_KIND },
    { packagePriceMinorUnits: null, requiresCasket: false, notes: generateNotes(context), items },
  );
}

/** Returns the id of the new vendor. Every sixth `index` is a funeral home with a quote. */
export function generateVendor(context: GeneratorContext, index: number): string {
  const { faker } = context;
  const hasQuote = index % 6 === 0;
  const vendorId = addVendor(context, {
    name: faker.company.name(),
    type: hasQuote ? 'funeral_home' : faker.helpers.arrayElement(VENDOR_TYPES),
    contactPerson: faker.person.fullName(),
    phone: `202-555-01${faker.string.numeric(2)}`,
    website: `https://${faker.internet.domainWord()}.example`,
    address: `${faker.location.streetAddress()}, ${faker.location.city()}`,
    notes: generateNotes(context),
    preferred: faker.datatype.boolean(0.2),
  });
  if (hasQuote) generateQuote(context, vendorId);
  return vendorId;
}
