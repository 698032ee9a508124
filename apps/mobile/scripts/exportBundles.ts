/** Exports the iOS and Android bundles, and fails if one contains development or test code. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findForbiddenSources } from './bundleSources';

const PROJECT_ROOT = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');

/** React Native ships no Hermes compiler for Linux on Arm. */
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

execFileSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ],
  {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  for (const fileName of readdirSync(bundleDirectory).filter((name) => !name.endsWith('.map'))) {
    const bundlePath = path.join(bundleDirectory, fileName);
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
      sources: string[];
    };
    const megabytes = (statSync(bundlePath).size / 1_000_000).toFixed(1);
    console.log(`${platform}: ${megabytes} MB from ${sources.length} source files`);
    for (const source of findForbiddenSources(sources)) {
      console.error(`The ${platform} bundle contains development or test code: ${source}`);
      process.exitCode = 1;
    }
  }
}
