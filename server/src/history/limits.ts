const MB = 1_000_000;

/** Set above a ten-year archive of daily training, with its photos. */
export const IMPORT_LIMITS = {
  uploadBytes: 2_000 * MB,
  /** All that is read out of archives. Photos and video are never unpacked. */
  unpackedBytes: 8_000 * MB,
  archiveEntries: 100_000,
  /** An archive, one inside it, and one inside that. */
  archiveDepth: 3,
  fileBytes: 100 * MB,
  fitBytes: 20 * MB,
  fitSessions: 100,
  csvLines: 500_000,
  xmlDepth: 50,
  entries: 30_000,
  readingMinutes: 15,
} as const;

export function describeBytes(bytes: number): string {
  return bytes >= 1_000 * MB ? `${bytes / (1_000 * MB)} GB` : `${bytes / MB} MB`;
}

/** A file that cannot be read. Inside an archive it is skipped, and the rest is imported. */
export class UnusableFile extends Error {}

/** An upload past one of the limits. None of it is imported. */
export class OverLimit extends Error {}

export function tooManyEntries(): OverLimit {
  return new OverLimit(
    `One import can add at most ${IMPORT_LIMITS.entries.toLocaleString('en-US')} workouts and runs.`,
  );
}

export function fileTooLarge(name: string): OverLimit {
  return new OverLimit(
    `${name} is over ${describeBytes(IMPORT_LIMITS.fileBytes)} unpacked, the limit for one file.`,
  );
}
