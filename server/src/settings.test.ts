import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('an empty environment gives a server on loopback, with separate data under --local', () => {
  const live = readSettings({ PATH: '/bin', MAIL: '/var/mail', HOSTNAME: 'club', SMTP_URL: '' }, false);
  expect(live).toMatchObject({ PORT: 3000, HOST: '127.0.0.1', local: false });
  expect(readSettings({}, true).DATA_DIR).not.toBe(live.DATA_DIR);
});

test.each(['https://club.example', 'http://192.168.1.20:3000', 'http://localhost:3000'])(
  '%s may be the public address',
  (url) => {
    expect(readSettings({ PUBLIC_URL: `${url}/` }, false).PUBLIC_URL).toBe(url);
  },
);

test.each([
  [{ PORT: 'http' }, false, 'PORT: must be a port number'],
  [{ PORT: '70000' }, false, 'PORT: must be a port number'],
  [{ PUBLIC_URL: 'club.example' }, false, 'PUBLIC_URL: must be an http or https address'],
  [{ PUBLIC_URL: 'https://club.example/fit' }, false, 'must have no path'],
  [{ PUBLIC_URL: 'http://club.example' }, false, 'must use https'],
  [{ TRUST_PROXY: 'true' }, false, 'addresses of your proxies'],
  [{ TRUST_PROXY: '0.0.0.0/0' }, false, 'addresses of your proxies'],
  [{ MAPBOX_TOKEN: 'sk.secret' }, false, 'must be a public token'],
  [{ DATABASE_URL: 'mysql://localhost' }, false, 'must start with postgres://'],
  [{ DATABSE_URL: 'postgres://localhost' }, false, 'Did you mean DATABASE_URL?'],
  [{ STMP_URL: 'smtp://localhost' }, false, 'Did you mean SMTP_URL?'],
  [{ S3_KEY: 'key' }, false, 'S3_KEY is not a setting'],
  [{ S3_BUCKET: 'media' }, false, 'S3 also needs S3_ENDPOINT'],
  [{ PUBLIC_URL: 'https://club.example' }, true, 'cannot have a PUBLIC_URL'],
  [{ HOST: '0.0.0.0' }, true, 'loopback only'],
  [{ TRUST_PROXY: 'loopback' }, true, 'behind a proxy'],
])('%o is refused (local: %s)', (environment, local, message) => {
  expect(() => readSettings(environment, local)).toThrow(message);
});
