import { WISH_GROUPS } from './wishFields';

const FIELDS = WISH_GROUPS.flatMap((group) => group.fields);

test('gives each field a unique key', () => {
  expect(new Set(FIELDS.map((field) => field.key)).size).toBe(FIELDS.length);
});

test('asks for no Social Security number or password', () => {
  expect(JSON.stringify(FIELDS)).not.toMatch(/social.security|ssn|password/i);
});
