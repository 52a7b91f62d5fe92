import { createQuoteSummary } from '@tests/support/quoteFactories';

import { getCatalogItems } from '@/content/quoteItems';

import { getQuoteDetails, getQuoteFormValues } from './quoteForm';

const OPTIONS = { currency: 'USD', decimalSeparator: '.' };
const CATALOG_ITEMS = getCatalogItems('cremation_with_service');

function getSavedItems(priceText) {
  const values = getQuoteFormValues(undefined, CATALOG_ITEMS, OPTIONS);
  values.items[0].priceText = priceText;
  return getQuoteDetails(values, OPTIONS).items;
}

test.each([
  ['$1,200.50', 120_050],
  ['0', 0],
  ['$0.00', 0],
  [' Free ', 0],
  ['0.05', 5],
])('saves the price "%s" as %i', (priceText, amountMinorUnits) => {
  expect(getSavedItems(priceText)).toMatchObject([{ status: 'priced', amountMinorUnits }]);
});

test.each(['', ' ', '1200-1500', '12oo', '-5', '€0', '1.200'])(
  'saves no price for "%s"',
  (priceText) => {
    expect(getSavedItems(priceText)).toEqual([]);
  },
);

test('an unedited form gives back every stored item', () => {
  const quote = createQuoteSummary('A', {
    basic_services: 1200.5,
    transfer: 0,
    embalming: 'declined',
    hearse: { includedIn: 'transfer' },
    Mileage: 'not_asked',
  });

  const details = getQuoteDetails(getQuoteFormValues(quote, CATALOG_ITEMS, OPTIONS), OPTIONS);

  expect(quote.items).toMatchObject(details.items);
});

test('keeps the price of an item that the catalog does not have', () => {
  const quote = createQuoteSummary('A', { unknown_item: 75 });

  const details = getQuoteDetails(getQuoteFormValues(quote, CATALOG_ITEMS, OPTIONS), OPTIONS);

  expect(details.items).toMatchObject([{ itemKey: null, amountMinorUnits: 7500 }]);
});
