import { createVendor } from '@tests/support/factories';

import { EMPTY_VENDOR_FILTER, filterVendors, indexVendors } from './filterVendors';

const INDEX = indexVendors([
  createVendor({ name: 'Oak Hill', contactPerson: 'Dana', address: '1 Elm St\nSpringfield' }),
  createVendor({ name: 'Zinnia', type: 'florist', preferred: true, notes: 'White lilies' }),
  createVendor({ name: 'florería Jardín', type: 'florist', address: 'Springfield' }),
]);

test.each([
  [{}, ['Zinnia', 'florería Jardín', 'Oak Hill']],
  [{ query: 'jardin FLORERIA' }, ['florería Jardín']],
  [{ query: 'dana' }, ['Oak Hill']],
  [{ query: 'lilies' }, ['Zinnia']],
  [{ query: 'springfield' }, ['florería Jardín', 'Oak Hill']],
  [{ query: 'springfield', type: 'florist' }, ['florería Jardín']],
  [{ type: 'florist', isPreferredOnly: true }, ['Zinnia']],
  [{ query: 'springfield', isPreferredOnly: true }, []],
])('the filter %j lists %j', (filter, expectedNames) => {
  const vendors = filterVendors(INDEX, { ...EMPTY_VENDOR_FILTER, ...filter });

  expect(vendors.map(({ name }) => name)).toEqual(expectedNames);
});
