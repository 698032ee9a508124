import type { DownloadOptions } from '@downwind/mobile/src/services/RegionStorage';
import { FakeRegionStorage } from '@downwind/mobile/test/fakes/FakeRegionStorage';
import { createMemoryByteSource, openRegionPackage } from '@downwind/routing';

import { BUNDLED_PACKAGE_PATH } from '../simulation/previewPaths';
import type { PhoneStore } from './phoneStore';

const FILE_KEY_PREFIX = 'regionFile.';

/**
 * Files live in memory and come from real downloads. Session storage is too small for them, so it
 * holds the URL of each file, from which a reload restores it.
 */
export class PreviewRegionStorage extends FakeRegionStorage {
  constructor(
    private readonly store: PhoneStore,
    private readonly fetchOverNetwork: typeof fetch,
  ) {
    super();
  }

  async restoreFiles(): Promise<void> {
    if (this.store.getState().settings.hasBundledPackage) {
      const bytes = await readBytes(await fetch(BUNDLED_PACKAGE_PATH));
      const { info } = openRegionPackage(createMemoryByteSource(BUNDLED_PACKAGE_PATH, bytes));
      this.setBundledPackage(bytes, info.region, info.dataVersion);
    }
    for (const [key, url] of Object.entries<string>(sessionStorage)) {
      if (!key.startsWith(FILE_KEY_PREFIX)) continue;
      this.files.set(key.slice(FILE_KEY_PREFIX.length), await readBytes(await fetch(url)));
    }
  }

  /** Takes effect when the app restarts. */
  corruptFiles(): void {
    for (const fileName of this.files.keys()) {
      sessionStorage.setItem(FILE_KEY_PREFIX + fileName, 'data:,corrupt');
    }
  }

  override onHalfWritten = (): Promise<void> =>
    new Promise((resolve, reject) => {
      const settleUnlessStalled = (): void => {
        const { regionTransfer } = this.store.getState().settings;
        if (regionTransfer === 'stalled') return;
        unsubscribe();
        if (regionTransfer === 'up') resolve();
        else reject(new Error('Simulated failure of the region transfer'));
      };
      const unsubscribe = this.store.subscribe(settleUnlessStalled);
      settleUnlessStalled();
    });

  override async copyBundledPackage(fileName: string): Promise<void> {
    await super.copyBundledPackage(fileName);
    sessionStorage.setItem(FILE_KEY_PREFIX + fileName, BUNDLED_PACKAGE_PATH);
  }

  override async downloadFile(
    url: string,
    fileName: string,
    options: DownloadOptions,
  ): Promise<void> {
    const response = await this.fetchOverNetwork(url, { signal: options.signal });
    this.responses.set(url, await readBytes(response));
    await super.downloadFile(url, fileName, options);
    sessionStorage.setItem(FILE_KEY_PREFIX + fileName, url);
  }

  override async deleteFile(fileName: string): Promise<void> {
    await super.deleteFile(fileName);
    sessionStorage.removeItem(FILE_KEY_PREFIX + fileName);
  }

  override getFreeBytes(): number {
    return this.store.getState().settings.isDiskFull ? 0 : super.getFreeBytes();
  }
}

async function readBytes(response: Response): Promise<Uint8Array> {
  if (!response.ok) throw new Error(`GET ${response.url} answered ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
