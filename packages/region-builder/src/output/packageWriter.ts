import { createHash } from 'node:crypto';
import { writeFileSync, writeSync } from 'node:fs';

import {
  getPageChecksum,
  HEADER_PAGE,
  MAX_PAGE_BYTES,
  PACKAGE_FORMAT_VERSION,
  PACKAGE_MAGIC,
  type PackageHeader,
  PAGE_REFERENCE,
  PAGE_REFERENCE_BYTES,
  type PageSchema,
  PREAMBLE,
  PREAMBLE_BYTES,
  type SectionLocation,
} from '@downwind/routing/format';

import { BuildError } from '../buildError.js';
import {
  appendCodeUnits,
  createColumns,
  encodeColumns,
  type PageColumns,
} from './columnEncoder.js';

/** Appends sections to an empty file, then the header, and fills in the preamble last. */
export class PackageWriter {
  sizeBytes = 0;
  private readonly contentHash = createHash('sha256');

  /** `onPage` receives the fraction of the current section that is written. */
  constructor(
    private readonly descriptor: number,
    private readonly onPage: (fraction: number) => void,
  ) {
    this.appendBytes(new Uint8Array(PREAMBLE_BYTES));
  }

  /** `createPage` is called once per page, in order. */
  writeSection<Schema extends PageSchema>(
    schema: Schema,
    pageCount: number,
    createPage: (pageIndex: number) => PageColumns<Schema>,
  ): SectionLocation {
    const references = Buffer.alloc(pageCount * PAGE_REFERENCE_BYTES);
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      const reference = references.subarray(pageIndex * PAGE_REFERENCE_BYTES);
      this.writePage(encodeColumns(schema, createPage(pageIndex)), pageIndex, reference);
      this.onPage((pageIndex + 1) / pageCount);
    }
    const offset = this.sizeBytes;
    this.appendBytes(references);
    return { offset, pageCount };
  }

  /** The hexadecimal hash of everything written so far, and of `metadata`. */
  getContentHash(metadata: string): string {
    return this.contentHash.copy().update(metadata).digest('hex');
  }

  writeHeader(header: PackageHeader): void {
    const columns = createColumns(HEADER_PAGE);
    const wayTypes = header.wayTypes.map((wayType) =>
      Object.fromEntries(Object.entries(wayType).filter(([, value]) => value !== false)),
    );
    appendCodeUnits(columns.codeUnits, JSON.stringify({ ...header, wayTypes }));
    const preamble = Buffer.alloc(PREAMBLE_BYTES);
    const reference = preamble.subarray(PREAMBLE.headerReference);
    this.writePage(encodeColumns(HEADER_PAGE, columns), 0, reference);
    preamble.writeUint32LE(PACKAGE_MAGIC, PREAMBLE.magic);
    preamble.writeUint32LE(PACKAGE_FORMAT_VERSION, PREAMBLE.version);
    preamble.writeDoubleLE(this.sizeBytes, PREAMBLE.fileSize);
    writeSync(this.descriptor, preamble, 0, PREAMBLE_BYTES, 0);
  }

  private writePage(words: Int32Array, pageIndex: number, reference: Buffer): void {
    const bytes = new Uint8Array(words.buffer);
    if (bytes.length > MAX_PAGE_BYTES) {
      throw new BuildError(`A page has ${bytes.length} bytes; the limit is ${MAX_PAGE_BYTES}`);
    }
    reference.writeDoubleLE(this.sizeBytes, PAGE_REFERENCE.offset);
    reference.writeUint32LE(bytes.length, PAGE_REFERENCE.length);
    reference.writeInt32LE(getPageChecksum(words, pageIndex), PAGE_REFERENCE.checksum);
    this.appendBytes(bytes);
  }

  private appendBytes(bytes: Uint8Array): void {
    writeFileSync(this.descriptor, bytes);
    this.contentHash.update(bytes);
    this.sizeBytes += bytes.length;
  }
}
