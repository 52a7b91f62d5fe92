import { createDocument } from '@tests/support/factories';

import { filterDocuments, listTags, toSearchableDocument } from './filterDocuments';

const POLICY = createDocument({
  title: 'Póliza',
  type: 'insurance',
  notes: 'In the safe',
  tags: ['bank'],
});
const WILL = createDocument({ title: 'Signed copy', type: 'will', tags: ['estate'] });
const SEARCHABLE_DOCUMENTS = [POLICY, WILL].map(toSearchableDocument);

test.each(['poliza', 'insurance', 'safe', 'BANK', 'safe poliza'])(
  'finds a document by "%s"',
  (query) => {
    expect(filterDocuments(SEARCHABLE_DOCUMENTS, query, null)).toEqual([POLICY]);
  },
);

test('requires both the query and the tag to match', () => {
  expect(filterDocuments(SEARCHABLE_DOCUMENTS, 'poliza', 'estate')).toEqual([]);
});

test('lists tags by use and then alphabetically', () => {
  const deed = createDocument({ tags: ['house', 'estate'] });

  expect(listTags([deed, POLICY, WILL])).toEqual(['estate', 'bank', 'house']);
});
