// Compiles the iOS and Android bundles to Hermes bytecode, which needs neither platform's SDK.
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { expo } from './expo';

const output = path.join(import.meta.dirname, '../.cache/hermes');
// Hermes ships no compiler for Linux on Arm.
const bytecode = !(process.platform === 'linux' && process.arch === 'arm64');

console.log('Exporting the iOS and Android bundles');
expo([
  'export',
  '-p',
  'ios',
  '-p',
  'android',
  '--output-dir',
  output,
  // As in Android's release build, the line tables go into a source map and not into the bytecode.
  '--source-maps',
  ...(bytecode ? [] : ['--no-bytecode']),
]);

export const bundleBytes = Object.fromEntries(
  ['ios', 'android'].map((platform) => {
    const folder = path.join(output, '_expo/static/js', platform);
    return [
      platform,
      readdirSync(folder)
        .filter((file) => !file.endsWith('.map'))
        .reduce((bytes, file) => bytes + statSync(path.join(folder, file)).size, 0),
    ];
  }),
);
console.log(bundleBytes);
