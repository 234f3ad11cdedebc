import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { unescape } from 'node:querystring';
import { pipeline } from 'node:stream/promises';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { ApiError, invalid, tooLarge } from './errors';
import type { App } from './routes';

interface FormRules {
  maxFileBytes: number;
  whenTooLarge: string;
  /** A second file that may come with `file`. */
  extra?: { field: string; maxBytes: number };
}

interface FormFile {
  /** In a folder of this request's own. */
  path: string;
  name: string;
}

interface Form {
  file: FormFile;
  extra?: FormFile;
  /** Those that are not empty, wherever they stood in the form. */
  fields: Record<string, unknown>;
}

/** Streams a request's files to disk, and removes them when `work` ends. */
type WithForm = <Result>(request: FastifyRequest, work: (form: Form) => Promise<Result>) => Promise<Result>;

async function receive(request: FastifyRequest, folder: string, rules: FormRules): Promise<Form> {
  const extraField = rules.extra?.field;
  const misshapen = invalid(
    'file',
    `Send one multipart file named file${extraField ? `, and at most one named ${extraField}` : ''}.`,
  );
  const files = new Map<string, FormFile>();
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      const { fieldname } = part;
      if (part.type === 'field') {
        if (part.value) fields.set(fieldname, part.value);
        continue;
      }
      if ((fieldname !== 'file' && fieldname !== extraField) || files.has(fieldname)) throw misshapen;
      // React Native percent-encodes the name.
      const file = { path: path.join(folder, fieldname), name: unescape(part.filename ?? '') };
      files.set(fieldname, file);
      part.file.once('limit', () => part.file.destroy(tooLarge(rules.whenTooLarge)));
      await pipeline(part.file, createWriteStream(file.path));
    }
  } catch (error) {
    // Anything else is the parser's, for a body that is cut short or is not multipart.
    throw error instanceof ApiError || (error instanceof Error && 'syscall' in error) ? error : misshapen;
  }
  const file = files.get('file');
  if (!file) throw misshapen;
  return { file, extra: extraField ? files.get(extraField) : undefined, fields: Object.fromEntries(fields) };
}

/** Lets the routes of this scope take a multipart form with a `file`. */
export async function acceptForms(app: App, scratchDir: string, rules: FormRules): Promise<WithForm> {
  await app.register(multipart, {
    limits: { fileSize: rules.maxFileBytes, files: 2, fields: 10, fieldSize: 1_000 },
  });
  return async (request, work) => {
    if (Number(request.headers['content-length']) > rules.maxFileBytes + (rules.extra?.maxBytes ?? 0))
      throw tooLarge(rules.whenTooLarge);
    const folder = await mkdtemp(path.join(scratchDir, 'upload-'));
    try {
      return await work(await receive(request, folder, rules));
    } finally {
      await rm(folder, { recursive: true, force: true });
    }
  };
}
