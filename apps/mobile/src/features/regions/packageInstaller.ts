import type { DownloadableRegion, RelayClient } from '@downwind/core';
import { RegionPackageError } from '@downwind/routing';
import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '../../services/Services';
import type { PackageCatalog } from './packageCatalog';
import type { PackageSource } from './regionEntry';
import type { InstallFailure, Installation, RegionsState } from './regionsState';

/** Kept free for the flight path and the settings, whose writes would fail on a full disk. */
export const RESERVED_BYTES = 20_000_000;

class InstallError extends Error {
  constructor(
    readonly failure: InstallFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export interface PackageInstaller {
  /** Reports progress and failure in `installations`. Ignored while the region is installing. */
  installPackage(source: PackageSource): Promise<void>;
  cancelDownload(region: string): void;
}

interface InstallerDependencies extends Pick<Services, 'regionStorage' | 'logError'> {
  relay: Pick<RelayClient, 'getRegionPackageUrl'>;
}

export function createPackageInstaller(
  { regionStorage, relay, logError }: InstallerDependencies,
  catalog: PackageCatalog,
  store: StoreApi<RegionsState>,
): PackageInstaller {
  const abortControllers = new Map<string, AbortController>();

  function setInstallation(region: string, installation: Installation | undefined): void {
    store.setState(({ installations }) => ({
      installations: { ...installations, [region]: installation },
    }));
  }

  async function downloadPackage(
    { region, sizeBytes, md5 }: DownloadableRegion,
    fileName: string,
    signal: AbortSignal,
  ): Promise<void> {
    const onProgress = (receivedBytes: number): void =>
      setInstallation(region, { status: 'downloading', receivedBytes, sizeBytes });
    onProgress(0);
    try {
      const url = relay.getRegionPackageUrl(region);
      await regionStorage.downloadFile(url, fileName, { signal, onProgress });
    } catch (cause) {
      throw new InstallError('network', `Download of ${fileName} failed`, { cause });
    }
    const actualMd5 = await regionStorage.getMd5(fileName);
    if (signal.aborted) throw new Error(`Download of ${fileName} was canceled`);
    if (actualMd5 !== md5) {
      const message = `Wrong MD5 of ${fileName}: expected ${md5}, received ${actualMd5}`;
      throw new InstallError('corrupt', message);
    }
  }

  async function writeFile(
    source: PackageSource,
    fileName: string,
    signal: AbortSignal,
  ): Promise<void> {
    const requiredBytes = source.sizeBytes + RESERVED_BYTES;
    const freeBytes = regionStorage.getFreeBytes();
    if (freeBytes < requiredBytes) {
      const message = `${fileName} needs ${requiredBytes} free bytes, found ${freeBytes}`;
      throw new InstallError('diskFull', message);
    }
    if (source.kind === 'download') return downloadPackage(source, fileName, signal);
    setInstallation(source.region, { status: 'copying' });
    await regionStorage.copyBundledPackage(fileName);
  }

  /** Native errors have no code for a full disk, so the free space decides. */
  function getFailure(error: unknown): InstallFailure {
    if (regionStorage.getFreeBytes() < RESERVED_BYTES) return 'diskFull';
    if (error instanceof InstallError) return error.failure;
    return error instanceof RegionPackageError ? 'corrupt' : 'storage';
  }

  return {
    async installPackage(source) {
      const { region } = source;
      if (abortControllers.has(region)) return;
      const controller = new AbortController();
      abortControllers.set(region, controller);
      const fileName = catalog.getUnusedFileName(region);
      let outcome: Installation | undefined;
      try {
        await writeFile(source, fileName, controller.signal);
        await catalog.addPackage(source, fileName);
      } catch (error) {
        if (!controller.signal.aborted) {
          logError(error);
          outcome = { status: 'failed', failure: getFailure(error) };
        }
        await regionStorage.deleteFile(fileName).catch(logError);
      }
      abortControllers.delete(region);
      setInstallation(region, outcome);
    },

    cancelDownload: (region) => abortControllers.get(region)?.abort(),
  };
}
