import { join } from 'node:path';

import { execa, type ResultPromise } from 'execa';

import { CACHE_DIRECTORY, DEV_DIRECTORY } from './paths';

export const EXPORTED_PREVIEW_DIRECTORY = join(CACHE_DIRECTORY, 'preview');

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** One request then builds and loads all of the preview's code. */
const SINGLE_BUNDLE_ENVIRONMENT = { EXPO_NO_METRO_LAZY: '1', EXPO_NO_BUNDLE_SPLITTING: '1' };

/** Hides Expo's progress output, which would bury the URLs, and shows its errors. */
export function runExpo(
  projectDirectory: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): ResultPromise {
  return execa('expo', commandArguments, {
    cwd: projectDirectory,
    preferLocal: true,
    env: { ...EXPO_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export function servePreview(port: number): ResultPromise {
  return runExpo(DEV_DIRECTORY, ['start', '--port', `${port}`], SINGLE_BUNDLE_ENVIRONMENT);
}

export async function exportPreview(): Promise<void> {
  const options = ['--platform', 'web', '--no-minify', '--output-dir', EXPORTED_PREVIEW_DIRECTORY];
  await runExpo(DEV_DIRECTORY, ['export', ...options], SINGLE_BUNDLE_ENVIRONMENT);
}
