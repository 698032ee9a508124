import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { createRelayClient, type RelayClient, systemClock } from '@downwind/core';
import { advanceRelayClock } from '../../dev/stack/relayClock';
import { createTemporaryDatabase } from '../../server/dev/databases';

const ENTRY_PATH = fileURLToPath(new URL('../../server/build/dev/main.js', import.meta.url));

/** An empty value counts as unset and hides the developer's `.env` file. */
const DEFAULT_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: '',
  MAPBOX_ACCESS_TOKEN: '',
  VIEWER_STYLE_URL: '',
  REGION_DIRECTORY: '',
  DOWNLOADABLE_REGIONS: '',
};

export interface Relay {
  url: string;
  client: RelayClient;
  getTimeMs(): number;
  /** Resolves with the clock's offset from real time. */
  advanceClock(advanceMs: number): Promise<number>;
  /** Stops the process and drops its database. */
  stop(): Promise<void>;
}

/** Runs the server's dev entry point on a free port and a temporary database. */
export async function startRelay(environment: Record<string, string> = {}): Promise<Relay> {
  const database = await createTemporaryDatabase();
  const child = spawn(process.execPath, [ENTRY_PATH], {
    env: { ...process.env, ...DEFAULT_ENVIRONMENT, ...environment, DATABASE_URL: database.url },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stop(): Promise<void> {
    child.kill('SIGKILL');
    await exit;
    await database.drop();
  }

  const port = await readPort(child.stdout);
  if (port === null) {
    await stop();
    throw new Error(`${ENTRY_PATH} exited before it listened`);
  }
  child.stdout.pipe(process.stdout);

  const url = `http://127.0.0.1:${port}`;
  let clockOffsetMs = 0;
  return {
    url,
    client: createRelayClient({ baseUrl: url, fetch, clock: systemClock }),
    getTimeMs: () => Date.now() + clockOffsetMs,
    async advanceClock(advanceMs) {
      clockOffsetMs = await advanceRelayClock(url, advanceMs);
      return clockOffsetMs;
    },
    stop,
  };
}

async function readPort(output: Readable): Promise<string | null> {
  for await (const line of createInterface({ input: output })) {
    const port = /listening on \S+:(\d+)/.exec(line)?.[1];
    if (port) return port;
  }
  return null;
}
