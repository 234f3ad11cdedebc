import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { measureRun } from '@athlete/core/track/measureRun';
import { readTrace } from './traceFile';

const TARGET_PERCENT = 3.6;

const folder = process.argv[2];
if (!folder) {
  console.error('Usage: npm run score:gps -- FOLDER (of JSON traces with a trueDistanceM; see docs/runs.md)');
  process.exit(2);
}

const rows = readdirSync(folder)
  .filter((name) => name.endsWith('.json'))
  .map((name) => {
    const { fixes, trueDistanceM, scored = true } = readTrace(join(folder, name));
    const { distanceM } = measureRun({
      startedAt: new Date(Math.floor(fixes[0].t)).toISOString(),
      endedAt: new Date(Math.ceil((fixes.at(-1) ?? fixes[0]).t)).toISOString(),
      route: fixes,
    });
    const error = scored && trueDistanceM ? (distanceM / trueDistanceM - 1) * 100 : undefined;
    return { name, trueDistanceM, distanceM, error };
  });

console.table(
  rows.map(({ name, trueDistanceM, distanceM, error }) => ({
    trace: name,
    'true (m)': trueDistanceM,
    'measured (m)': Math.round(distanceM),
    'error (%)': error?.toFixed(1) ?? 'not scored',
  })),
);
const errors = rows.flatMap(({ error }) => (error === undefined ? [] : [Math.abs(error)]));
const mean = errors.reduce((total, error) => total + error, 0) / errors.length;
console.log(
  `Mean absolute error over ${errors.length} traces: ${mean.toFixed(2)}% (target ${TARGET_PERCENT}%)`,
);
process.exitCode = mean <= TARGET_PERCENT ? 0 : 1;
