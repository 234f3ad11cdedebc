import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { request, type RequestOptions } from 'node:https';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

const EXAMPLE = path.resolve(import.meta.dirname, '../../docs/nginx.conf');

export interface Certificate {
  file: string;
  cert: Buffer;
  key: Buffer;
}

/** Self-signed, for 127.0.0.1, under the names that the example gives. */
export function makeCertificate(folder: string): Certificate {
  const [file, keyFile] = [path.join(folder, 'club.example.pem'), path.join(folder, 'club.example.key')];
  const flags = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=drill -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...flags.split(' '), '-out', file, '-keyout', keyFile], { stdio: 'ignore' });
  return { file, cert: readFileSync(file), key: readFileSync(keyFile) };
}

/** Runs the manual's example with its ports and folders changed, and gives a way to stop it. */
export function startNginx(folder: string, port: number, serverPort: number): () => Promise<unknown> {
  const example = readFileSync(EXAMPLE, 'utf8')
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace(':3000', `:${serverPort}`)
    .replaceAll(/\/etc\/ssl|\/var\/log\/nginx/g, folder);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (use) => `${use}_temp_path ${use};`,
  );
  writeFileSync(
    path.join(folder, 'nginx.conf'),
    `daemon off; master_process off; pid nginx.pid; error_log error.log; events {}
     http { ${scratch.join(' ')}\n${example} }`,
  );
  const nginx = spawn('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'error.log'], { stdio: 'inherit' });
  const ended = once(nginx, 'close');
  process.once('exit', () => nginx.kill());
  return () => {
    nginx.kill();
    return ended;
  };
}

/** `fetch` can be given neither a certificate to trust nor an address to call from. */
export async function callOverTls(
  url: string,
  options: RequestOptions,
  content?: object,
): Promise<{ status: number | undefined; text: string }> {
  const encoded = content instanceof FormData ? new Response(content) : Response.json(content ?? {});
  const body = content && Buffer.from(await encoded.arrayBuffer());
  const headers = { ...Object.fromEntries(encoded.headers), ...options.headers };
  // A refusal may close the connection while the body is still being sent.
  const sending = request(url, { agent: false, ...options, headers }).on('error', () => {});
  const [response] = (await once(sending.end(body), 'response')) as [IncomingMessage];
  return { status: response.statusCode, text: String(await buffer(response)) };
}
