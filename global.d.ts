declare module '*.css';

// Babel's inline-import plugin replaces these imports with the text of the file.
declare module '*.sql' {
  const text: string;
  export default text;
}

declare module '*.md' {
  const text: string;
  export default text;
}
