import { createMemoryByteSource } from '@downwind/routing';
import { md5 } from '@noble/hashes/legacy';
import { bytesToHex } from '@noble/hashes/utils';

import type {
  BundledPackage,
  DownloadOptions,
  RegionFile,
  RegionStorage,
} from '../../src/services/RegionStorage';

export function computeMd5(bytes: Uint8Array): string {
  return bytesToHex(md5(bytes));
}

/** Keeps files in memory. Each write stores half of the file, then the whole. */
export class FakeRegionStorage implements RegionStorage {
  readonly files = new Map<string, Uint8Array>();
  readonly openFiles = new Set<RegionFile>();
  /** Response bodies by URL. Any other URL rejects. */
  readonly responses = new Map<string, Uint8Array>();
  capacityBytes = Infinity;
  /** Awaited halfway through each write. Replace it to stall or fail the write. */
  onHalfWritten: () => Promise<void> = () => Promise.resolve();
  private bundle: { description: BundledPackage; bytes: Uint8Array } | null = null;

  setBundledPackage(bytes: Uint8Array, region = 'hesse', dataVersion = '2027-01-01'): void {
    this.bundle = { description: { region, dataVersion, sizeBytes: bytes.length }, bytes };
  }

  async getBundledPackage(): Promise<BundledPackage | null> {
    return this.bundle?.description ?? null;
  }

  async copyBundledPackage(fileName: string): Promise<void> {
    if (!this.bundle) throw new Error('No package is bundled');
    await this.writeFile(fileName, this.bundle.bytes);
  }

  async downloadFile(url: string, fileName: string, options: DownloadOptions): Promise<void> {
    const bytes = this.responses.get(url);
    if (!bytes) throw new Error(`No response for ${url}`);
    await this.writeFile(fileName, bytes, options);
  }

  async listFiles(): Promise<string[]> {
    return [...this.files.keys()];
  }

  openFile(fileName: string): RegionFile {
    const file: RegionFile = {
      ...createMemoryByteSource(fileName, this.getBytes(fileName)),
      close: () => void this.openFiles.delete(file),
    };
    this.openFiles.add(file);
    return file;
  }

  async getMd5(fileName: string): Promise<string> {
    return computeMd5(this.getBytes(fileName));
  }

  async deleteFile(fileName: string): Promise<void> {
    this.files.delete(fileName);
  }

  getFreeBytes(): number {
    return [...this.files.values()].reduce((free, file) => free - file.length, this.capacityBytes);
  }

  private getBytes(fileName: string): Uint8Array {
    const bytes = this.files.get(fileName);
    if (!bytes) throw new Error(`File ${fileName} does not exist`);
    return bytes;
  }

  private async writeFile(
    fileName: string,
    bytes: Uint8Array,
    options?: DownloadOptions,
  ): Promise<void> {
    const halfLength = Math.floor(bytes.length / 2);
    this.files.set(fileName, bytes.slice(0, halfLength));
    options?.onProgress(halfLength);
    await new Promise<void>((resolve, reject) => {
      options?.signal.addEventListener('abort', () => reject(new Error('Download aborted')));
      this.onHalfWritten().then(resolve, reject);
    });
    if (this.getFreeBytes() < bytes.length - halfLength) throw new Error('No space left on device');
    this.files.set(fileName, Uint8Array.from(bytes));
    options?.onProgress(bytes.length);
  }
}
