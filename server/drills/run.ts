// Builds the server and puts it through every fault drill, or those named, on loopback.
import { setTimeout } from 'node:timers/promises';
import { startPostgres } from '../test/postgres';
import { failover } from './failover';
import { fuzz } from './fuzz';
import { kills } from './kills';
import { database, disk, mail, media, model } from './outages';
import { proxy, tls } from './proxy';
import { sockets } from './sockets';
import type { Drill } from './support';

const DRILL_LIMIT_MS = 5 * 60_000;
const drills: Record<string, Drill> = {
  kills,
  database,
  media,
  mail,
  model,
  disk,
  failover,
  sockets,
  fuzz,
  proxy,
  tls,
};

const named = process.argv.slice(2);
if (named.some((name) => !(name in drills))) {
  console.error(`Choose from: ${Object.keys(drills).join(', ')}.`);
  process.exit(1);
}

await import('../scripts/build');
const postgres = await startPostgres({ durable: true });
process.once('SIGINT', () => void postgres.remove().finally(() => process.exit(130)));
let failed = false;
for (const [name, drill] of Object.entries(drills)) {
  if (named.length > 0 && !named.includes(name)) continue;
  console.log(name);
  const overdue = setTimeout(DRILL_LIMIT_MS).then(() => Promise.reject(new Error('It ran out of time.')));
  await Promise.race([drill(postgres), overdue]).catch((error: Error) => {
    console.log(`  FAILED: ${error.message}`);
    failed = true;
  });
}
await postgres.remove();
// A drill that failed may have left sockets open.
process.exit(failed ? 1 : 0);
