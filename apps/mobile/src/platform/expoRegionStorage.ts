import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import type { BundledPackage, RegionStorage } from '../services/RegionStorage';

/** On iOS, `getInfoAsync` holds the whole file in memory. */
const MAX_IOS_ASYNC_MD5_BYTES = 250_000_000;

function getDirectory(): Directory {
  const directory = new Directory(Paths.document, 'regions');
  directory.create({ idempotent: true });
  return directory;
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

/** Off the JavaScript thread where memory allows. `File.md5` streams the file, but blocks. */
async function computeMd5(file: File): Promise<string | null | undefined> {
  if (Platform.OS === 'ios' && file.size > MAX_IOS_ASYNC_MD5_BYTES) return file.md5;
  const info = await getInfoAsync(file.uri, { md5: true });
  return info.exists ? info.md5 : null;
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

    async getMd5(fileName) {
      const md5 = await computeMd5(getFile(fileName));
      if (!md5) throw new Error(`Cannot compute the MD5 of ${fileName}`);
      return md5;
    },

    async deleteFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },

    getFreeBytes: () => Paths.availableDiskSpace,
  };
}
