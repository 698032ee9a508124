import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

import type { ByteSource } from './regionPackage.js';

export interface FileByteSource extends ByteSource {
  close(): void;
}

export function openFileByteSource(path: string): FileByteSource {
  const descriptor = openSync(path, 'r');
  return {
    name: path,
    byteLength: fstatSync(descriptor).size,
    readBytes(offset, length) {
      const bytes = new Uint8Array(length);
      const readCount = readSync(descriptor, bytes, 0, length, offset);
      return readCount < length ? bytes.subarray(0, readCount) : bytes;
    },
    close: () => closeSync(descriptor),
  };
}
