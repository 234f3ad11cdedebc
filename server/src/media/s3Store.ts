import { openAsBlob } from 'node:fs';
import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { AwsV4Signer } from 'aws4fetch';
import type { Logger } from 'pino';
import { SaxesParser } from 'saxes';
import { unavailable } from '../http/errors';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';
import { checkKey, isMediaKey, type MediaStore } from './store';

const ANSWER_MS = 10_000;
const UPLOAD_MS = 120_000;
const OUTAGE = 'Pictures and video are unavailable just now. Try again in a moment.';

function parseListing(xml: string): { keys: string[]; next?: string } {
  const listing: { keys: string[]; next?: string } = { keys: [] };
  const parser = new SaxesParser();
  let text = '';
  parser.on('opentag', () => (text = ''));
  parser.on('text', (more) => (text += more));
  parser.on('closetag', ({ name }) => {
    if (name === 'Key') listing.keys.push(text);
    if (name === 'NextContinuationToken') listing.next = text;
  });
  parser.write(xml).close();
  return listing;
}

/** Any S3-compatible store, addressed as `endpoint/bucket/key`. */
export async function openS3Store(settings: Settings, log: Logger): Promise<MediaStore> {
  const {
    S3_ENDPOINT = '',
    S3_BUCKET = '',
    S3_REGION,
    S3_ACCESS_KEY_ID = '',
    S3_SECRET_ACCESS_KEY = '',
  } = settings;
  const bucket = `${S3_ENDPOINT.replace(/\/$/, '')}/${S3_BUCKET}`;

  /** The time limit covers the wait for an answer, not a slow viewer's reading of it. */
  async function send(
    method: string,
    path: string,
    headers?: Record<string, string>,
    body?: Blob,
  ): Promise<Response> {
    const signed = await new AwsV4Signer({
      method,
      url: bucket + path,
      headers,
      service: 's3',
      region: S3_REGION,
      accessKeyId: S3_ACCESS_KEY_ID,
      secretAccessKey: S3_SECRET_ACCESS_KEY,
    }).sign();
    const waiting = new AbortController();
    const timer = setTimeout(() => waiting.abort(), body ? UPLOAD_MS : ANSWER_MS);
    try {
      return await fetch(signed.url, {
        method,
        headers: signed.headers,
        body,
        signal: waiting.signal,
        redirect: 'error',
      });
    } catch (error) {
      throw unavailable(OUTAGE, error);
    } finally {
      clearTimeout(timer);
    }
  }

  async function expectOk(response: Response): Promise<Response> {
    if (response.ok) return response;
    throw unavailable(
      OUTAGE,
      new Error(`S3 answered ${response.status}: ${(await response.text()).slice(0, 300)}`),
    );
  }

  async function unlessMissing(response: Response): Promise<Response | null> {
    if (response.status !== 404) return expectOk(response);
    await response.body?.cancel();
    return null;
  }

  // A store that is down may come back, but a wrong bucket or key never becomes right.
  const probe = await send('HEAD', '').catch((err: unknown) =>
    log.warn({ err }, 'The media store cannot be reached'),
  );
  if (probe && probe.status >= 400 && probe.status < 500) {
    throw new OperatorError(`The bucket ${S3_BUCKET} answered ${probe.status}. Check the S3_ settings.`);
  }

  return {
    async put(key, content) {
      const body = Buffer.isBuffer(content)
        ? new Blob([new Uint8Array(content)])
        : await openAsBlob(content.path);
      await (await expectOk(await send('PUT', `/${checkKey(key)}`, {}, body))).arrayBuffer();
    },
    async size(key) {
      const response = await unlessMissing(
        await send('HEAD', `/${checkKey(key)}`, { 'accept-encoding': 'identity' }),
      );
      return response && Number(response.headers.get('content-length'));
    },
    async read(key, range) {
      const response = await unlessMissing(
        await send('GET', `/${checkKey(key)}`, range && { range: `bytes=${range.start}-${range.end}` }),
      );
      return response?.body ? Readable.fromWeb(response.body as ReadableStream) : null;
    },
    async remove(key) {
      await (await unlessMissing(await send('DELETE', `/${checkKey(key)}`)))?.arrayBuffer();
    },
    async *keys() {
      let from = '';
      do {
        const response = await expectOk(await send('GET', `?list-type=2${from}`));
        const { keys, next } = parseListing(await response.text());
        yield* keys.filter(isMediaKey);
        from = next ? `&continuation-token=${encodeURIComponent(next)}` : '';
      } while (from);
    },
  };
}
