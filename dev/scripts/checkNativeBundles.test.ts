import { assertReleaseSources } from './checkNativeBundles';

test.each(['/dev/fakes/openSqlJs.ts', '/server/main.ts'])('rejects %s', (source) => {
  expect(() => assertReleaseSources(['/src/App.tsx', source])).toThrow(source);
});

test('accepts a library directory named "dev"', () => {
  expect(() => assertReleaseSources(['/src/App.tsx', '/node_modules/expo/dev/a.js'])).not.toThrow();
});

test('rejects paths that do not start at the project root', () => {
  expect(() => assertReleaseSources(['/rosemary/src/App.tsx'])).toThrow('cannot be checked');
});
