import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { BundledPackage, RegionStorage } from '../services/RegionStorage';

function getDirectory(): Directory {
  const directory = new Directory(Paths.document, 'regions');
  directory.create({ idempotent: true });
  return directory;
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

export function createExpoRegionStorage(bundledPackage: BundledPackage | undefined): RegionStorage {
  return {
    getBundledPackage: async () => bundledPackage ?? null,

    // Android cannot open a handle on an asset, so the package is copied. iOS clones the file.
    async copyBundledPackage(fileName) {
      if (!bundledPackage) throw new Error('This build has no bundled region package');
      const source = new File(Paths.bundle, `${bundledPackage.region}.db`);
      await source.copy(getFile(fileName), { overwrite: true });
    },

    async downloadFile(url, fileName, { signal, onProgress }) {
      await File.downloadFileAsync(url, getFile(fileName), {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    },

    async listFiles() {
      const entries = getDirectory().list();
      return entries.map((entry) => entry.name);
    },

    openFile(fileName) {
      const file = getFile(fileName);
      const handle = file.open(FileMode.ReadOnly);
      return {
        name: fileName,
        byteLength: file.size,
        readBytes(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        close: () => handle.close(),
      };
    },

    // `File.md5` blocks, but streams. The asynchronous legacy API loads the whole file on iOS.
    async getMd5(fileName) {
      const { md5 } = getFile(fileName);
      if (md5 === null) throw new Error(`Cannot compute the MD5 of ${fileName}`);
      return md5;
    },

    async deleteFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },

    getFreeBytes: () => Paths.availableDiskSpace,
  };
}
