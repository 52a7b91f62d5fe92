import { inferDocumentType } from './documentTypes';

test.each([
  ['death_certificate_2', true, 'death_certificate'],
  ['Life Insurance', false, 'insurance'],
  ['Last Will and Testament', false, 'will'],
  ['Eulogy for Will', false, 'other'],
  ['Will at the lake', true, 'photo'],
])('infers the type of "%s" (image: %s) as %s', (title, isImage, expectedType) => {
  expect(inferDocumentType(title, isImage)).toBe(expectedType);
});
