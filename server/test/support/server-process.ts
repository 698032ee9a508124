import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished } from 'vitest';
import type { Environment } from '../../src/config/config.js';
import { TEST_ENVIRONMENT } from './fixtures.js';
import { createRelayClient } from './relay-client.js';

export const PRODUCTION_ENTRY = 'src/main.js';
export const DEVELOPMENT_ENTRY = 'dev/main.js';

/** Runs a compiled entry point and captures its stdout and stderr. It is killed when the test ends. */
export function spawnServer(environment: Environment, entry = PRODUCTION_ENTRY) {
  const entryPath = fileURLToPath(new URL(`../../build/${entry}`, import.meta.url));
  const child = spawn(process.execPath, [entryPath], {
    env: { ...TEST_ENVIRONMENT, ...environment },
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const closed = once(child, 'close');
  const waitForExitCode = async () => (await closed)[0];
  const stop = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return waitForExitCode();
  };
  onTestFinished(async () => void (await stop('SIGKILL')));
  return { getOutput: () => output, waitForExitCode, stop };
}

export async function startServerProcess(environment: Environment, entry = PRODUCTION_ENTRY) {
  const server = spawnServer(environment, entry);
  const portPattern = /listening on (?:port |http:\/\/localhost:)(\d+)/i;
  await expect.poll(server.getOutput, { timeout: 60_000 }).toMatch(portPattern);
  const port = portPattern.exec(server.getOutput())?.[1];
  return { ...server, ...createRelayClient(`http://127.0.0.1:${port}`) };
}
