import fc from 'fast-check';

import { toSafeFileName } from './toSafeFileName';

test.each([
  ['José’s will', 'pdf', 'José’s will.pdf'],
  ['Will', '.PDF', 'Will.pdf'],
  ['Will', '', 'Will'],
  ['Will.pdf', 'pdf', 'Will.pdf'],
  ['Policy 2019/44', 'pdf', 'Policy 2019-44.pdf'],
  ['"Final"\nbill #2?', 'jpg', 'Final bill 2.jpg'],
  ['../deed', 'pdf', '-deed.pdf'],
  ['Oak Hill Inc. ', 'pdf', 'Oak Hill Inc.pdf'],
  ['CON', 'txt', 'CON_.txt'],
  ['aux.notes', 'txt', 'aux_.notes.txt'],
  ['Contract', 'pdf', 'Contract.pdf'],
  ['???', 'pdf', 'Untitled.pdf'],
])('converts %j and %j to %j', (title, extension, expected) => {
  expect(toSafeFileName(title, extension)).toBe(expected);
});

test('truncates a long title between code points', () => {
  expect(toSafeFileName(`a${'🌹'.repeat(100)}`, 'pdf')).toBe(`a${'🌹'.repeat(29)}.pdf`);
});

test('never returns a hidden name or a forbidden character', () => {
  const property = fc.property(fc.string({ unit: 'binary-ascii' }), (title) => {
    expect(toSafeFileName(title, 'pdf')).toMatch(/^(?![. ])[^<>:"/\\|?*\x00-\x1F]+\.pdf$/);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('limits the base name to 120 bytes', () => {
  const property = fc.property(fc.string({ unit: 'grapheme', minLength: 60 }), (title) => {
    expect(Buffer.byteLength(toSafeFileName(title, ''))).toBeLessThanOrEqual(120);
  });
  fc.assert(property, { seed: 1 });
});
