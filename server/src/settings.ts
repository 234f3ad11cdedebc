import { isIP } from 'node:net';
import path from 'node:path';
import { distance } from 'fastest-levenshtein';
import * as z from 'zod';
import { OperatorError } from './operatorError';

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const commaList = z.string().transform((list) => list.split(',').map((entry) => entry.trim()));
const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];
const proxyAddress = z.union([z.enum(PROXY_RANGES), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const environmentSchema = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, 'must be a port number')
    .transform(Number)
    .pipe(z.int().max(65_535, 'must be a port number'))
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: webAddress
    .pipe(
      z
        .string()
        .refine(
          (url) => new URL(url).href === `${new URL(url).origin}/`,
          'must have no path, such as https://club.example',
        ),
    )
    .transform((url) => new URL(url).origin)
    .optional(),
  TRUST_PROXY: commaList
    .refine(
      (list) => list.every((entry) => proxyAddress.safeParse(entry).success && !entry.endsWith('/0')),
      'must list the addresses of your proxies, such as "loopback" or "10.0.0.0/8"',
    )
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
  MAIL_FROM: z.string().regex(/@/, 'must hold an e-mail address').optional(),
  S3_ENDPOINT: webAddress.optional(),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  MAPBOX_TOKEN: z
    .string()
    .startsWith('pk.', 'must be a public token (pk.), since every visitor receives it')
    .optional(),
  COACH_MODEL_URL: webAddress.optional(),
  COACH_MODEL: z.string().optional(),
  COACH_MODEL_KEY: z.string().optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^\w{10}$/, 'must be the ten characters of a team id')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: commaList
    .pipe(
      z.array(
        z.string().regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/i, 'must list SHA-256 fingerprints, as AB:CD:…'),
      ),
    )
    .optional(),
});
type Variables = z.infer<typeof environmentSchema>;
export type Environment = Record<string, string | undefined>;

/** The checked environment, under the variables' own names. */
export interface Settings extends Variables {
  DATA_DIR: string;
  /** Whether the command was given `--local`. */
  local: boolean;
}

export const SETTING_NAMES = Object.keys(environmentSchema.shape);

const S3_NEEDS = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

export function isLoopback(host: string): boolean {
  return ['localhost', '::1', '[::1]'].includes(host) || (isIP(host) === 4 && host.startsWith('127.'));
}

function isPrivateHost(host: string): boolean {
  const isPrivateAddress = isIP(host) === 4 && /^(10|192\.168|172\.(1[6-9]|2\d|3[01]))\./.test(host);
  return isLoopback(host) || isPrivateAddress || host.endsWith('.local');
}

/** One letter off, or two swapped. DATA_URL and HTTP_URL are other programs' settings, not typos. */
function isTypoOf(known: string, name: string): boolean {
  const letters = (text: string): string => [...text].sort().join('');
  return distance(known, name) <= (letters(known) === letters(name) ? 2 : 1);
}

function findMisspellings(names: string[]): string[] {
  // Names as short as PORT are one letter away from too many unrelated variables.
  const candidates = SETTING_NAMES.filter((known) => known.length > 4);
  return names
    .filter((name) => !SETTING_NAMES.includes(name))
    .flatMap((name) => {
      const meant = candidates.find((known) => isTypoOf(known, name.toUpperCase()));
      if (meant) return `${name} is not a setting. Did you mean ${meant}?`;
      const family = /^(S3|COACH_MODEL)_/.exec(name)?.[0];
      const known = candidates.filter((candidate) => family && candidate.startsWith(family));
      return family ? `${name} is not a setting. These are: ${known.join(', ')}.` : [];
    });
}

function findConflicts(variables: Variables, local: boolean): string[] {
  const problems: string[] = [];
  const missing = S3_NEEDS.filter((name) => !variables[name]);
  if (missing.length > 0 && missing.length < S3_NEEDS.length)
    problems.push(`S3 also needs ${missing.join(', ')}.`);
  const { PUBLIC_URL, HOST, TRUST_PROXY } = variables;
  if (local && PUBLIC_URL)
    problems.push('--local lets anyone sign in as anyone, so it cannot have a PUBLIC_URL.');
  if (local && TRUST_PROXY) problems.push('--local cannot run behind a proxy. Unset TRUST_PROXY.');
  if (local && !isLoopback(HOST)) problems.push(`--local listens on loopback only, not on HOST=${HOST}.`);
  if (PUBLIC_URL?.startsWith('http:') && !isPrivateHost(new URL(PUBLIC_URL).hostname)) {
    problems.push(
      'PUBLIC_URL must use https outside a private network, or tokens would travel in the clear.',
    );
  }
  return problems;
}

export function defaultDataDir(local: boolean): string {
  return path.join('.data', local ? 'local' : 'live');
}

/** Reads the environment, or throws one error that lists everything wrong with it. */
export function readSettings(environment: Environment, local: boolean): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = environmentSchema.safeParse(given);
  const problems = [
    ...findMisspellings(Object.keys(given)),
    ...(parsed.success
      ? findConflicts(parsed.data, local)
      : parsed.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}.`)),
  ];
  if (!parsed.success || problems.length > 0) throw new OperatorError(problems.join('\n'));
  return { ...parsed.data, DATA_DIR: path.resolve(parsed.data.DATA_DIR ?? defaultDataDir(local)), local };
}
