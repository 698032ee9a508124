import { type Columns, decodeColumns, decodeText, type PageSchema } from '../format/columns.js';
import { DEFAULT_WAY_FLAGS, type PackageHeader, type SectionLocation } from '../format/header.js';
import {
  getPageChecksum,
  MAX_PAGE_BYTES,
  PACKAGE_FORMAT_VERSION,
  PACKAGE_MAGIC,
  PAGE_ALIGNMENT_BYTES,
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
  const { codeUnits } = readPage(source, location, 0, HEADER_PAGE);
  const header = JSON.parse(decodeText(codeUnits, 0, codeUnits.length)) as PackageHeader;
  const wayTypes = header.wayTypes.map((wayType) => ({ ...DEFAULT_WAY_FLAGS, ...wayType }));
  return { ...header, wayTypes };
}

/** Reads, verifies and decodes one page. */
export function readPage<Schema extends PageSchema>(
  source: ByteSource,
  section: SectionLocation,
  pageIndex: number,
  schema: Schema,
): Columns<Schema> {
  if (!(pageIndex >= 0 && pageIndex < section.pageCount)) {
    throw createCorruptionError(source, `page index ${pageIndex} is out of range`);
  }
  const referenceOffset = section.offset + pageIndex * PAGE_REFERENCE_BYTES;
  const reference = toDataView(readRange(source, referenceOffset, PAGE_REFERENCE_BYTES));
  const offset = reference.getFloat64(PAGE_REFERENCE.offset, true);
  const length = reference.getUint32(PAGE_REFERENCE.length, true);
  if (!Number.isInteger(offset) || length > MAX_PAGE_BYTES || length % PAGE_ALIGNMENT_BYTES !== 0) {
    throw createCorruptionError(source, `invalid page reference at byte ${referenceOffset}`);
  }
  const bytes = readRange(source, offset, length);
  if (getPageChecksum(bytes, pageIndex) !== reference.getInt32(PAGE_REFERENCE.checksum, true)) {
    throw createCorruptionError(source, `checksum mismatch in the page at byte ${offset}`);
  }
  try {
    return decodeColumns(schema, bytes);
  } catch (error) {
    throw createCorruptionError(source, `invalid page at byte ${offset}: ${String(error)}`);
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

function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function createCorruptionError(source: ByteSource, cause: string): RegionPackageError {
  return new RegionPackageError(`${source.name}: Corrupt region package: ${cause}`);
}
