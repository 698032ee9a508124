import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const DEV_DIRECTORY = join(REPOSITORY_DIRECTORY, 'dev');
export const CACHE_DIRECTORY = join(DEV_DIRECTORY, '.cache');
export const SERVER_DIRECTORY = join(REPOSITORY_DIRECTORY, 'server');
export const APP_DIRECTORY = join(REPOSITORY_DIRECTORY, 'apps/mobile');

export const PORTS = { server: 3000, phoneMetro: 8081, preview: 8090 } as const;
