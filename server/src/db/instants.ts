/** Instants are stored as epoch milliseconds and sent as ISO 8601. */
export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** A row as it is sent. */
export function withInstant<Row extends { createdAt: number }>(
  row: Row,
): Omit<Row, 'createdAt'> & { createdAt: string } {
  return { ...row, createdAt: toInstant(row.createdAt) };
}
