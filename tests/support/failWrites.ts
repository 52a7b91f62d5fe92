/** Makes SQLite refuse every write, as a full disk does. Returns the function that ends this. */
export function failWrites(context) {
  const warning = jest.spyOn(console, 'warn').mockImplementation();
  context.platform.sqlite.run('PRAGMA query_only = ON');

  return () => {
    context.platform.sqlite.run('PRAGMA query_only = OFF');
    warning.mockRestore();
  };
}
