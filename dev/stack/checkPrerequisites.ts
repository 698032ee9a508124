import { existsSync } from 'node:fs';
import { join } from 'node:path';

import getPort from 'get-port';

import { PORTS, SERVER_DIRECTORY } from './paths';

/** Throws an error whose one-line message names the first prerequisite that is missing. */
export async function checkPrerequisites(osmFilePath: string | undefined): Promise<void> {
  if (!existsSync(join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are not installed. Run: npm ci --prefix server");
  }
  if (osmFilePath && !existsSync(osmFilePath)) {
    throw new Error(`DEV_OSM_FILE does not exist: ${osmFilePath}`);
  }
  for (const port of Object.values(PORTS)) {
    if ((await getPort({ port })) !== port) {
      throw new Error(`Port ${port} is in use. Stop the process that listens on it.`);
    }
  }
  // Imported here because it needs the server's packages.
  const { createDatabaseIfMissing, getDatabaseUrl } = await import('../../server/dev/databases');
  await createDatabaseIfMissing(getDatabaseUrl());
}
