/** Makes SQLite refuse one kind of statement, such as `'INSERT ON payments'`. */
export function failStatement({ platform }, triggerEvent) {
  platform.sqlite.run(
    `CREATE TEMP TRIGGER fault BEFORE ${triggerEvent} BEGIN SELECT RAISE(FAIL, 'disk full'); END`,
  );
}
