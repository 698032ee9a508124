import {
  type Columns,
  decodeText,
  type PageSchema,
  readColumns,
  WORD_BYTES,
} from '../format/columns.js';
import { DEFAULT_WAY_FLAGS, type PackageHeader, type SectionLocation } from '../format/header.js';
import {
  getPageChecksum,
  MAX_PAGE_BYTES,
  PACKAGE_FORMAT_VERSION,
  PACKAGE_MAGIC,
  PAGE_REFERENCE,
  PAGE_REFERENCE_BYTES,
  PREAMBLE,
  PREAMBLE_BYTES,
} from '../format/layout.js';
import { HEADER_PAGE } from '../format/pageSchemas.js';
import { type ByteSource, RegionPackageError } from '../regionPackage.js';

/** Checks the preamble and reads the header. */
export function readHeader(source: ByteSource): PackageHeader {
  assertValidPreamble(source);
  const location = { offset: PREAMBLE.headerReference, pageCount: 1 };
  const { codeUnits } = new PageReader(source, location, HEADER_PAGE).readPage(0).columns;
  const header = JSON.parse(decodeText(codeUnits, 0, codeUnits.length)) as PackageHeader;
  const wayTypes = header.wayTypes.map((wayType) => ({ ...DEFAULT_WAY_FLAGS, ...wayType }));
  return { ...header, wayTypes };
}

/** Pages that are read in succession are mostly near each other, and so share one read. */
const REFERENCES_PER_BLOCK = 64;
const CACHED_BLOCK_COUNT = 64;

/** Reads and verifies the pages of one section. */
export class PageReader<Schema extends PageSchema> {
  private readonly blocks = new Array<{ blockIndex: number; references: DataView } | undefined>(
    CACHED_BLOCK_COUNT,
  );

  constructor(
    private readonly source: ByteSource,
    private readonly location: SectionLocation,
    private readonly schema: Schema,
  ) {}

  readPage(pageIndex: number): { columns: Columns<Schema>; byteLength: number } {
    const { source } = this;
    const references = this.getReferenceBlock(pageIndex);
    const start = (pageIndex % REFERENCES_PER_BLOCK) * PAGE_REFERENCE_BYTES;
    const offset = references.getFloat64(start + PAGE_REFERENCE.offset, true);
    const length = references.getUint32(start + PAGE_REFERENCE.length, true);
    const checksum = references.getInt32(start + PAGE_REFERENCE.checksum, true);
    if (!Number.isInteger(offset) || length > MAX_PAGE_BYTES || length % WORD_BYTES !== 0) {
      throw createCorruptionError(
        source,
        `invalid page reference: offset ${offset}, length ${length}`,
      );
    }
    const words = toWords(readRange(source, offset, length));
    if (getPageChecksum(words, pageIndex) !== checksum) {
      throw createCorruptionError(source, `checksum mismatch in the page at byte ${offset}`);
    }
    try {
      return { columns: readColumns(this.schema, words), byteLength: length };
    } catch (error) {
      throw createCorruptionError(source, `invalid page at byte ${offset}: ${String(error)}`);
    }
  }

  private getReferenceBlock(pageIndex: number): DataView {
    const { source, location } = this;
    if (!(pageIndex >= 0 && pageIndex < location.pageCount)) {
      throw createCorruptionError(source, `page index ${pageIndex} is out of range`);
    }
    const blockIndex = Math.floor(pageIndex / REFERENCES_PER_BLOCK);
    const block = this.blocks[blockIndex % CACHED_BLOCK_COUNT];
    if (block?.blockIndex === blockIndex) return block.references;
    const firstPageIndex = blockIndex * REFERENCES_PER_BLOCK;
    const count = Math.min(REFERENCES_PER_BLOCK, location.pageCount - firstPageIndex);
    const offset = location.offset + firstPageIndex * PAGE_REFERENCE_BYTES;
    const references = toDataView(readRange(source, offset, count * PAGE_REFERENCE_BYTES));
    this.blocks[blockIndex % CACHED_BLOCK_COUNT] = { blockIndex, references };
    return references;
  }
}

function assertValidPreamble(source: ByteSource): void {
  const { name, byteLength } = source;
  if (byteLength < PREAMBLE_BYTES) {
    throw new RegionPackageError(`${name}: Not a region package: only ${byteLength} bytes long`);
  }
  const preamble = toDataView(readRange(source, 0, PREAMBLE_BYTES));
  if (preamble.getUint32(PREAMBLE.magic, true) !== PACKAGE_MAGIC) {
    throw new RegionPackageError(`${name}: Not a region package: wrong magic number`);
  }
  const version = preamble.getUint32(PREAMBLE.version, true);
  if (version !== PACKAGE_FORMAT_VERSION) {
    throw new RegionPackageError(
      `${name}: Unsupported region package version: expected ${PACKAGE_FORMAT_VERSION}, received ${version}`,
    );
  }
  const fileSize = preamble.getFloat64(PREAMBLE.fileSize, true);
  if (fileSize !== byteLength) {
    const cause = byteLength < fileSize ? 'Truncated' : 'Corrupt';
    throw new RegionPackageError(
      `${name}: ${cause} region package: expected ${fileSize} bytes, received ${byteLength}`,
    );
  }
}

function readRange(source: ByteSource, offset: number, length: number): Uint8Array {
  const isInFile = offset >= 0 && offset + length <= source.byteLength;
  const bytes = isInFile ? source.readBytes(offset, length) : undefined;
  if (bytes?.length !== length) {
    throw createCorruptionError(source, `${length} bytes at byte ${offset} are outside the file`);
  }
  return bytes;
}

function toWords(bytes: Uint8Array): Int32Array {
  const aligned = bytes.byteOffset % WORD_BYTES === 0 ? bytes : new Uint8Array(bytes);
  return new Int32Array(aligned.buffer, aligned.byteOffset, aligned.length / WORD_BYTES);
}

function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function createCorruptionError(source: ByteSource, cause: string): RegionPackageError {
  return new RegionPackageError(`${source.name}: Corrupt region package: ${cause}`);
}
