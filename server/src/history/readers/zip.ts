import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import yauzl from 'yauzl';
import { IMPORT_LIMITS, OverLimit, UnusableFile } from '../limits';

export interface ZipEntry {
  /** Only ever shown, never used as a path on this machine. */
  name: string;
  /** Unpacked. Reading fails if the entry turns out to be larger. */
  size: number;
  read(): Promise<Buffer>;
  saveAs(path: string): Promise<void>;
}

const openZip = promisify<string, yauzl.Options, yauzl.ZipFile>(yauzl.open);

/** Folders, and what macOS adds to a zip. */
const CLUTTER = /\/$|(^|\/)(__MACOSX\/|\.[^./][^/]*$)/;

function toEntry(zip: yauzl.ZipFile, entry: yauzl.Entry): ZipEntry {
  const { generalPurposeBitFlag, fileNameRaw, extraFields, uncompressedSize: size } = entry;
  async function unpack<Result>(consume: (stream: Readable) => Promise<Result>): Promise<Result> {
    if (entry.isEncrypted()) throw new UnusableFile('It is protected by a password.');
    try {
      return await consume(await promisify<yauzl.Entry, Readable>(zip.openReadStream.bind(zip))(entry));
    } catch (error) {
      // A system call's failure, such as a full disk, is the server's and not the file's.
      if ((error as NodeJS.ErrnoException).syscall) throw error;
      throw new UnusableFile('It cannot be unpacked from the zip.');
    }
  }
  return {
    name: yauzl.getFileNameLowLevel(generalPurposeBitFlag, fileNameRaw, extraFields, false),
    size,
    read: () => unpack(async (stream) => Buffer.concat((await stream.toArray()) as Buffer[])),
    saveAs: (path) => unpack((stream) => pipeline(stream, createWriteStream(path))),
  };
}

function listEntries(zip: yauzl.ZipFile): Promise<ZipEntry[]> {
  return new Promise((resolve, reject) => {
    const entries: ZipEntry[] = [];
    zip.on('error', () => reject(new UnusableFile('The zip is damaged.')));
    zip.on('end', () => resolve(entries.filter(({ name }) => !CLUTTER.test(name))));
    zip.on('entry', (entry: yauzl.Entry) => {
      entries.push(toEntry(zip, entry));
      zip.readEntry();
    });
    zip.readEntry();
  });
}

export async function withZip(
  path: string,
  maxEntries: number,
  work: (entries: ZipEntry[]) => Promise<void>,
): Promise<void> {
  const zip = await openZip(path, { lazyEntries: true, autoClose: false, decodeStrings: false }).catch(() => {
    throw new UnusableFile('The zip is damaged or cut short. Download it again.');
  });
  try {
    if (zip.entryCount > maxEntries) {
      throw new OverLimit(
        `A zip can hold at most ${IMPORT_LIMITS.archiveEntries.toLocaleString('en-US')} files.`,
      );
    }
    await work(await listEntries(zip));
  } finally {
    zip.close();
  }
}
