/** Makes every write to the SQL table `tableName` fail, which interrupts a transaction midway. */
export function failTableWrites(context, tableName) {
  for (const event of ['INSERT', 'UPDATE', 'DELETE']) {
    context.platform.sqlite.run(
      `CREATE TEMP TRIGGER fail_${event} BEFORE ${event} ON ${tableName} BEGIN SELECT RAISE(ABORT, 'injected'); END`,
    );
  }
}
