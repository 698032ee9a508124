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
      // A cached page keeps its buffer alive, so the buffer must not come from Node's shared pool.
      const bytes = Buffer.allocUnsafeSlow(length);
      const readCount = readSync(descriptor, bytes, 0, length, offset);
      return new Uint8Array(bytes.buffer, bytes.byteOffset, readCount);
    },
    close: () => closeSync(descriptor),
  };
}
