export interface SystemTables {
  /** Facts about the database itself. */
  facts: { name: 'mode'; value: string };
  jobRuns: { name: string; dueAt: number };
  allowances: { key: string; used: number; resetsAt: number };
}
