/** The layout of our own export, which the importer reads back. */
export const EXPORT_FORMAT = { format: 'athlete-export', version: 1 } as const;
export const RECORDS_FILE = 'athlete.json';
export const routeFile = (runId: string): string => `routes/${runId}.json`;
