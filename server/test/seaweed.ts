import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { freePort } from './freePort';

/** A throwaway S3 store on loopback. `program` is the path of SeaweedFS's `weed`. */
export async function startSeaweed(program: string) {
  const folder = await mkdtemp(path.join(tmpdir(), 'athlete-s3-'));
  const [accessKey, secretKey] = ['test-key', 'test-secret'];
  const identity = {
    name: 'test',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(path.join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const flags = [
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-dir=.',
    '-s3',
    '-s3.config=s3.json',
    '-s3.port.iceberg=0',
  ];
  flags.push(
    '-master.volumeSizeLimitMB=64',
    '-volume.max=30',
    '-volume.minFreeSpace=0',
    '-master.telemetry=false',
  );
  let endpoint = '';
  for (const part of ['master', 'volume', 'filer', 's3']) {
    const port = await freePort();
    flags.push(`-${part}.port=${port}`, `-${part}.port.grpc=${await freePort()}`);
    endpoint = `http://127.0.0.1:${port}`;
  }
  const client = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    service: 's3',
    retries: 0,
  });
  const succeeds = (method: string, address: string, body?: string) =>
    client.fetch(`${endpoint}/${address}`, { method, body, signal: AbortSignal.timeout(20_000) }).then(
      ({ ok }) => ok,
      () => false,
    );

  let stop = async () => {};
  async function start() {
    const child = spawn(program, ['server', ...flags], { cwd: folder, stdio: 'ignore' });
    const exited = once(child, 'exit');
    const kill = () => child.kill('SIGKILL');
    process.once('exit', kill);
    stop = async () => void (kill(), await exited);
    const deadline = Date.now() + 120_000;
    for (;;) {
      await succeeds('PUT', 'media');
      if ((await succeeds('PUT', 'media/ready', 'yes')) && (await succeeds('DELETE', 'media/ready'))) return;
      if (child.exitCode !== null || Date.now() > deadline) throw new Error('SeaweedFS did not start.');
      await setTimeout(300);
    }
  }

  await start();
  return {
    env: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: 'media',
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    },
    start,
    stop: () => stop(),
    async remove() {
      await stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
