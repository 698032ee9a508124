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
      return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
    },
    close: () => closeSync(descriptor),
  };
}
