import {
  closeSync,
  fsyncSync,
  mkdirSync,
  openSync,
  readdirSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { basename, dirname, join } from 'node:path';

/** The file at `path` changes only if `writeContent` returns, and then all at once. */
export function writeFileAtomically<Result>(
  path: string,
  writeContent: (descriptor: number) => Result,
): Result {
  mkdirSync(dirname(path), { recursive: true });
  removeTemporaryFiles(path);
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

/** An interrupted process leaves its temporary file behind, which can have gigabytes. */
function removeTemporaryFiles(path: string): void {
  for (const name of readdirSync(dirname(path))) {
    const targetName = /^(.*)\.\d+\.tmp$/.exec(name)?.[1];
    if (targetName === basename(path)) rmSync(join(dirname(path), name), { force: true });
  }
}
