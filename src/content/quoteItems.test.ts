import { CREMATORY_FEE_KEY } from '@/lib/quotes/catalogItem';
import { QUOTE_KIND_DETAILS } from '@/lib/quotes/kinds';
import { QUOTE_KINDS } from '@/lib/types/quote';

import { getCatalogItems } from './quoteItems';

describe.each(QUOTE_KINDS)('%s', (kind) => {
  const items = getCatalogItems(kind);
  const keys = items.map(({ key }) => key);

  test('starts with its base item', () => {
    expect(items[0]).toMatchObject({
      key: QUOTE_KIND_DETAILS[kind].baseItemKey,
      necessity: 'required',
    });
  });

  test('lists each key once', () => {
    expect([...new Set(keys)]).toEqual(keys);
  });

  test('has a crematory fee only for cremation', () => {
    expect(keys.includes(CREMATORY_FEE_KEY)).toBe(QUOTE_KIND_DETAILS[kind].isCremation);
  });

  test('is written in ASCII', () => {
    expect(JSON.stringify(items)).toMatch(/^[ -~]+$/);
  });
});
