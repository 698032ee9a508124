import { createRequire } from 'node:module';
import path from 'node:path';

// Resolved by package name, because src/, dist/ and build/ hold this file at different depths.
const manifestPath = createRequire(import.meta.url).resolve('@downwind/server/package.json');

export const REPOSITORY_ROOT = path.dirname(path.dirname(manifestPath));
