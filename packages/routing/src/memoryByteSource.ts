import type { ByteSource } from './regionPackage.js';

export function createMemoryByteSource(name: string, bytes: Uint8Array): ByteSource {
  return {
    name,
    byteLength: bytes.length,
    readBytes: (offset, length) => bytes.subarray(offset, offset + length),
  };
}
