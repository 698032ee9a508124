import type { ByteSource } from '@downwind/routing';

/** The region package that is embedded in the app. */
export interface BundledPackage {
  region: string;
  dataVersion: string;
  sizeBytes: number;
}

export interface RegionFile extends ByteSource {
  close(): void;
}

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/** One flat directory of package files. A write that fails can leave a partial file. */
export interface RegionStorage {
  /** Null in a build without a package. */
  getBundledPackage(): Promise<BundledPackage | null>;
  copyBundledPackage(fileName: string): Promise<void>;
  /** Rejects on a network failure, an HTTP error status, a full disk or an abort. */
  downloadFile(url: string, fileName: string, options: DownloadOptions): Promise<void>;
  listFiles(): Promise<string[]>;
  openFile(fileName: string): RegionFile;
  /** Lowercase hexadecimal. */
  getMd5(fileName: string): Promise<string>;
  /** Does nothing if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  getFreeBytes(): number;
}
