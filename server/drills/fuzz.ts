import assert from 'node:assert/strict';
import fc from 'fast-check';
import type { Client } from '../test/client';
import { bodyOf, useEverything } from '../test/club';
import { runCommand, BUILT } from '../test/process';
import { valuesOf, type Known, type Schema } from './schemaValues';
import { engines, say, withServers, type Drill } from './support';

const REQUESTS_EACH = 100;
const SEED = Number(process.env.SEED ?? 1);
/** Called by an athlete of their own, who is signed in again each time. */
const ENDS_TOKEN = ['POST /auth/sign-out', 'DELETE /me'];

interface Operation {
  parameters?: { in: string; name: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema } | undefined> };
}

interface Request {
  address: string;
  body?: unknown;
}

function encode(value: unknown): string {
  // URLSearchParams, unlike encodeURIComponent, accepts half a surrogate pair.
  return new URLSearchParams({ '': typeof value === 'string' ? value : JSON.stringify(value) })
    .toString()
    .slice(1);
}

function requestsOf(
  template: string,
  { parameters = [], requestBody }: Operation,
  known: Known,
  spoil: boolean,
): fc.Arbitrary<Request> {
  const values = fc.record(
    Object.fromEntries(parameters.map(({ name, schema }) => [name, valuesOf(schema, known, spoil)])),
    {
      requiredKeys: parameters.filter(({ required }) => required).map(({ name }) => name),
    },
  );
  const json = requestBody?.content['application/json']?.schema;
  return fc
    .tuple(values, json ? valuesOf(json, known, spoil) : fc.constant(undefined))
    .map(([given, body]) => {
      const query = parameters
        .filter((parameter) => parameter.in === 'query' && parameter.name in given)
        .map(({ name }) => `${name}=${encode(given[name])}`);
      const path = template.replace(/\{(.+?)\}/g, (_, name: string) => encode(given[name] ?? ''));
      return { address: `${path}?${query.join('&')}`, body };
    });
}

/** For routes that take a file: no form, or one of random bytes under various names. */
const uploads = fc
  .option(
    fc.tuple(
      fc.constantFrom('file', 'poster', 'other'),
      fc.constantFrom('a.jpg', 'a.mp4', 'a.zip', 'a.csv', 'a.gpx', 'a.fit'),
      fc.uint8Array(),
    ),
    { nil: undefined },
  )
  .map((part) => {
    if (!part) return undefined;
    const form = new FormData();
    form.set(part[0], new Blob([part[2]]), part[1]);
    return form;
  });

export const fuzz: Drill = async (postgres) => {
  const failures = new Map<string, string>();
  for (const [engine, url] of engines(postgres)) {
    await withServers(url, async (start, env) => {
      const server = await start();
      const { ada, ben, ids, mediaUrl } = await useEverything(server);
      await runCommand(['moderator', 'add', ada.email], env, BUILT);
      const known = {
        ids,
        texts: [mediaUrl, mediaUrl.replace('/media/', ''), ben.handle, 'Plan my week', 'Europe/Paris'],
      };
      const { paths } = bodyOf(await ada.get('/openapi.json')) as {
        paths: Record<string, Record<string, Operation>>;
      };
      const operations = Object.entries(paths)
        .flatMap(([template, methods]) =>
          Object.entries(methods).map(([method, operation]) => ({
            template,
            method: method.toUpperCase(),
            operation,
          })),
        )
        .sort((a, b) => Number(a.method === 'DELETE') - Number(b.method === 'DELETE'));

      let [sent, accepted] = [0, 0];
      for (const { template, method, operation } of operations) {
        const name = `${method} ${template}`;
        const requests = fc.oneof(
          requestsOf(template, operation, known, false),
          requestsOf(template, operation, known, true),
        );
        const mayUpload = method === 'POST' && !operation.requestBody?.content['application/json'];
        for (const [{ address, body }, form] of fc.sample(fc.tuple(requests, uploads), {
          seed: SEED,
          numRuns: REQUESTS_EACH,
        })) {
          // The coach's daily limit would soon turn one athlete's requests away unread.
          const isOwn = ENDS_TOKEN.includes(name) || name === 'POST /coach';
          const client: Client = isOwn ? await server.signIn(`passer${sent}`) : ada;
          const { status } = await client.send(method, address, mayUpload ? form : body);
          sent++;
          if (status < 300) accepted++;
          if (status >= 500)
            failures.set(`${engine}: ${name}`, `${address} ${JSON.stringify(body)}`.slice(0, 600));
        }
      }
      say(`${engine}: ${sent} requests to ${operations.length} operations, ${accepted} accepted`);
      for (const line of new Set(
        server.output
          .filter((logged) => logged.includes('"error"'))
          .map((logged) => logged.slice(logged.indexOf('"err"'), 700)),
      ))
        say(line);
    });
  }
  assert.equal(failures.size, 0, [...failures].map((failure) => failure.join('\n  ')).join('\n'));
  say('No reply was a 5xx');
};
