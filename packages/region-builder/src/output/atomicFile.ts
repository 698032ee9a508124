import { closeSync, fsyncSync, mkdirSync, openSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';

/** The file at `path` changes only if `writeContent` returns, and then all at once. */
export function writeFileAtomically<Result>(
  path: string,
  writeContent: (descriptor: number) => Result,
): Result {
  mkdirSync(dirname(path), { recursive: true });
  const temporaryPath = `${path}.${process.pid}.tmp`;
  const descriptor = openSync(temporaryPath, 'w');
  try {
    const result = writeContent(descriptor);
    fsyncSync(descriptor);
    renameSync(temporaryPath, path);
    return result;
  } finally {
    closeSync(descriptor);
    rmSync(temporaryPath, { force: true });
  }
}
