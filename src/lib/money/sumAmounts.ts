export function sumAmounts(records: readonly { amountMinorUnits: number }[]): number {
  return records.reduce((sum, record) => sum + record.amountMinorUnits, 0);
}
