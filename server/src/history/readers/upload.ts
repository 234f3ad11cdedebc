import { randomUUID } from 'node:crypto';
import { open, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { EXPORT_FORMAT, RECORDS_FILE, routeFile } from '../exportFormat';
import { describeBytes, fileTooLarge, IMPORT_LIMITS, OverLimit, UnusableFile } from '../limits';
import type { Activity } from './activity';
import { formatOf, NOT_TRAINING, readTrainingFile } from './file';
import { skippedFile, type FileFindings, type ReadOptions } from './findings';
import { readOwnExport } from './ownExport';
import { isStravaHeader, readStravaIndex } from './strava';
import { readTable } from './table';
import { findRuns } from './toRun';
import { withZip, type ZipEntry } from './zip';

export interface UploadListener {
  /** Findings with the same `source` are distinct entries, however alike they look. */
  found(findings: FileFindings, source: symbol): void;
  progressed(share: number): void;
}

const WORTH_UNPACKING = /\.(gpx|tcx|fit|csv|tsv|txt|gz|zip)$/i;
const isZipName = (name: string): boolean => /\.zip$/i.test(name);

/** Walks an upload, through zips and gzip, within the limits. */
export class UploadReader {
  private unpackedBytes = 0;
  private archiveEntries = 0;

  constructor(
    private readonly options: ReadOptions,
    private readonly scratchDir: string,
    private readonly listener: UploadListener,
  ) {}

  async read(name: string, file: string): Promise<void> {
    const handle = await open(file);
    const [{ buffer: start }, { size }] = await Promise.all([
      handle.read(Buffer.alloc(4), 0, 4),
      handle.stat(),
    ]).finally(() => handle.close());
    if (formatOf(start) === 'zip') return this.readZip(file, 1);
    if (size > IMPORT_LIMITS.fileBytes) throw fileTooLarge(name);
    await this.readBytes(name, await readFile(file));
  }

  private async readBytes(name: string, packed: Buffer, listed?: Activity): Promise<void> {
    const bytes = formatOf(packed) === 'gzip' ? this.gunzip(name, packed) : packed;
    if (formatOf(bytes) === 'json') return this.readExport(name, bytes, () => undefined);
    this.report(await readTrainingFile(name, bytes, this.options, listed));
  }

  private async readExport(
    name: string,
    bytes: Buffer,
    routeOf: (runId: string) => ZipEntry | undefined,
  ): Promise<void> {
    const source = Symbol(name);
    const readRoute = async (runId: string): Promise<Buffer | undefined> => {
      const entry = routeOf(runId);
      return entry && this.unzip(entry);
    };
    for await (const findings of readOwnExport(name, bytes, readRoute)) this.listener.found(findings, source);
  }

  private readZip(file: string, depth: number): Promise<void> {
    if (depth > IMPORT_LIMITS.archiveDepth) {
      throw new OverLimit(`Zips can be nested at most ${IMPORT_LIMITS.archiveDepth} deep.`);
    }
    return withZip(file, IMPORT_LIMITS.archiveEntries - this.archiveEntries, async (entries) => {
      this.archiveEntries += entries.length;
      const names = new Set(entries.map(({ name }) => name));
      if (names.has('xl/workbook.xml') || names.has('mimetype')) {
        throw new UnusableFile('This is a spreadsheet or another document. Save it as CSV and import that.');
      }
      const advance = (index: number): void =>
        void (depth === 1 && this.listener.progressed(index / entries.length));
      const rest = await this.readExportIn(entries, advance);
      const unpacking = rest.filter(({ name }) => WORTH_UNPACKING.test(name));
      const oversized = unpacking.find(
        ({ name, size }) => !isZipName(name) && size > IMPORT_LIMITS.fileBytes,
      );
      if (oversized) throw fileTooLarge(oversized.name);
      this.assertRoomFor(unpacking.reduce((total, { size }) => total + size, 0));

      const strava = await this.readStravaIndexIn(rest);
      for (const [index, entry] of rest.entries()) {
        if (entry !== strava?.entry)
          await this.skippingIfUnusable(entry.name, () =>
            this.readEntry(entry, depth, strava?.listed.get(entry.name)),
          );
        advance(index + 1);
      }
    });
  }

  private async readEntry(entry: ZipEntry, depth: number, listed: Activity | undefined): Promise<void> {
    if (!WORTH_UNPACKING.test(entry.name)) throw new UnusableFile(NOT_TRAINING);
    if (!isZipName(entry.name)) return this.readBytes(entry.name, await this.unzip(entry), listed);
    const file = path.join(this.scratchDir, randomUUID());
    this.spend(entry.size);
    try {
      await entry.saveAs(file);
      await this.readZip(file, depth + 1);
    } finally {
      await rm(file, { force: true });
    }
  }

  /** Reads our own export from its JSON alone, as its CSV and GPX files repeat that. Gives the other entries. */
  private async readExportIn(entries: ZipEntry[], advance: (index: number) => void): Promise<ZipEntry[]> {
    const records = entries.find(({ name }) => path.posix.basename(name) === RECORDS_FILE);
    const bytes = records && (await this.unzip(records));
    if (!records || !bytes?.includes(EXPORT_FORMAT.format)) return entries;
    const folder = records.name.slice(0, -RECORDS_FILE.length);
    const indexes = new Map(entries.map(({ name }, index) => [name, index]));
    await this.readExport(records.name, bytes, (runId) => {
      const index = indexes.get(folder + routeFile(runId)) ?? -1;
      if (index >= 0) advance(index);
      return entries[index];
    });
    return entries.filter(({ name }) => !name.startsWith(folder));
  }

  /** Reports the runs that have no file, and gives what the index says of each file. */
  private async readStravaIndexIn(
    entries: ZipEntry[],
  ): Promise<{ entry: ZipEntry; listed: Map<string, Activity> } | undefined> {
    const entry = entries.find(({ name }) => path.posix.basename(name) === 'activities.csv');
    if (!entry) return undefined;
    const listed = new Map<string, Activity>();
    await this.skippingIfUnusable(entry.name, async () => {
      const table = readTable(await this.unzip(entry), isStravaHeader);
      if (!table)
        throw new UnusableFile('Its columns are not in English, so runs come in without their titles.');
      const { rows, skipped } = readStravaIndex(entry.name, table);
      this.report({ workouts: [], runs: [], skipped });
      for (const { line, file, activity } of rows) {
        if (file) listed.set(path.posix.join(path.posix.dirname(entry.name), file), activity);
        else this.report(findRuns(`${entry.name}, line ${line}`, [activity], this.options.timeZone));
      }
    });
    return { entry, listed };
  }

  private async skippingIfUnusable(name: string, work: () => Promise<void>): Promise<void> {
    try {
      await work();
    } catch (error) {
      if (!(error instanceof UnusableFile)) throw error;
      this.report(skippedFile(name, error.message));
    }
  }

  private report(findings: FileFindings): void {
    this.listener.found(findings, Symbol());
  }

  private unzip(entry: ZipEntry): Promise<Buffer> {
    if (entry.size > IMPORT_LIMITS.fileBytes) throw fileTooLarge(entry.name);
    this.spend(entry.size);
    return entry.read();
  }

  private gunzip(name: string, packed: Buffer): Buffer {
    let bytes: Buffer;
    try {
      bytes = gunzipSync(packed, { maxOutputLength: IMPORT_LIMITS.fileBytes });
    } catch (error) {
      throw error instanceof RangeError
        ? fileTooLarge(name)
        : new UnusableFile('The gzip file is damaged or cut short.');
    }
    this.spend(bytes.length);
    return bytes;
  }

  private spend(bytes: number): void {
    this.assertRoomFor(bytes);
    this.unpackedBytes += bytes;
  }

  private assertRoomFor(bytes: number): void {
    if (this.unpackedBytes + bytes > IMPORT_LIMITS.unpackedBytes) {
      throw new OverLimit(
        `An archive can hold at most ${describeBytes(IMPORT_LIMITS.unpackedBytes)} unpacked.`,
      );
    }
  }
}
