/** Instants are stored as epoch milliseconds and sent as ISO 8601. */
export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
