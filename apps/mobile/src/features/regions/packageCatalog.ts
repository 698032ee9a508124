import { openRegionPackage, RegionPackageError, type RegionPackage } from '@downwind/routing';
import { Mutex } from 'async-mutex';
import * as v from 'valibot';
import type { StoreApi } from 'zustand/vanilla';

import type { RegionFile } from '../../services/RegionStorage';
import type { Services } from '../../services/Services';
import { createStoredValue } from '../storedValue';
import { observeCorruption } from './observeCorruption';
import type { PackageSource } from './regionEntry';
import { installedRegionSchema, type InstalledRegion, type RegionsState } from './regionsState';

const manifestSchema = v.object({
  formatVersion: v.literal(1),
  regions: v.array(installedRegionSchema),
});

interface OpenPackage {
  file: RegionFile;
  regionPackage: RegionPackage;
}

/**
 * The installed packages. A stored manifest names each region's file, and writing it is the
 * atomic step of every change: a file that it does not name is not installed.
 */
export interface PackageCatalog {
  /** Opens the installed packages and deletes files left by an interrupted change. */
  restore(): Promise<void>;
  /** A name that differs from that of the region's installed file. */
  getUnusedFileName(region: string): string;
  /** Makes a complete file the region's package. If this rejects, the previous one stays. */
  addPackage(source: PackageSource, fileName: string): Promise<void>;
  removePackage(region: string): Promise<void>;
}

export function createPackageCatalog(
  { regionStorage, storage, logError }: Pick<Services, 'regionStorage' | 'storage' | 'logError'>,
  store: StoreApi<RegionsState>,
): PackageCatalog {
  const manifest = createStoredValue(storage, 'regions', manifestSchema);
  const openPackages = new Map<string, OpenPackage>();
  /** Changes run one at a time, because each rewrites the whole manifest. */
  const mutex = new Mutex();

  function findInstalled(region: string): InstalledRegion | undefined {
    return store.getState().installedRegions.find((installed) => installed.region === region);
  }

  function publishRegions(installedRegions: InstalledRegion[]): void {
    const packages = [...openPackages.values()].map(({ regionPackage }) => regionPackage);
    store.setState({ installedRegions, packages });
  }

  function openPackage(region: string, fileName: string): OpenPackage {
    const file = regionStorage.openFile(fileName);
    try {
      const regionPackage = observeCorruption(openRegionPackage(file), (error) => {
        logError(error);
        mutex.runExclusive(() => markDamaged(region, file)).catch(logError);
      });
      if (regionPackage.info.region !== region) {
        throw new RegionPackageError(
          `Wrong region in ${fileName}: expected ${region}, received ${regionPackage.info.region}`,
        );
      }
      return { file, regionPackage };
    } catch (error) {
      file.close();
      throw error;
    }
  }

  function closePackage(region: string): void {
    openPackages.get(region)?.file.close();
    openPackages.delete(region);
  }

  async function markDamaged(region: string, corruptFile: RegionFile): Promise<void> {
    if (openPackages.get(region)?.file !== corruptFile) return;
    const regions = store
      .getState()
      .installedRegions.map((installed) =>
        installed.region === region ? { ...installed, isDamaged: true } : installed,
      );
    closePackage(region);
    publishRegions(regions);
    await manifest.write({ formatVersion: 1, regions });
  }

  function restoreRegion(installed: InstalledRegion): InstalledRegion {
    if (installed.isDamaged) return installed;
    try {
      openPackages.set(installed.region, openPackage(installed.region, installed.fileName));
      return installed;
    } catch (error) {
      logError(error);
      return { ...installed, isDamaged: true };
    }
  }

  /** Replaces the region's package, or removes it if `replacement` is undefined. */
  async function commitPackage(
    region: string,
    replacement?: { installed: InstalledRegion; opened: OpenPackage },
  ): Promise<void> {
    const previous = findInstalled(region);
    const regions = store.getState().installedRegions.filter((other) => other !== previous);
    if (replacement) regions.push(replacement.installed);
    await manifest.write({ formatVersion: 1, regions });

    closePackage(region);
    if (replacement) openPackages.set(region, replacement.opened);
    publishRegions(regions);
    // The change is committed. `restore` deletes the file if this fails.
    if (previous) await regionStorage.deleteFile(previous.fileName).catch(logError);
  }

  return {
    async restore() {
      const [stored, fileNames] = await Promise.all([manifest.read(), regionStorage.listFiles()]);
      const regions = (stored?.regions ?? []).filter(({ fileName }) =>
        fileNames.includes(fileName),
      );
      publishRegions(regions.map(restoreRegion));

      // A later installation can reuse a missing file's name, so its record must not outlive it.
      if (stored && regions.length < stored.regions.length) {
        await manifest.write({ formatVersion: 1, regions });
      }
      const unusedFileNames = fileNames.filter((name) =>
        regions.every(({ fileName }) => fileName !== name),
      );
      await Promise.all(unusedFileNames.map((name) => regionStorage.deleteFile(name)));
    },

    getUnusedFileName(region) {
      const firstName = `${region}.a.db`;
      return findInstalled(region)?.fileName === firstName ? `${region}.b.db` : firstName;
    },

    addPackage: ({ region, dataVersion, kind: sourceKind }, fileName) =>
      mutex.runExclusive(async () => {
        const opened = openPackage(region, fileName);
        const sizeBytes = opened.file.byteLength;
        const installed = {
          region,
          dataVersion,
          sizeBytes,
          fileName,
          sourceKind,
          isDamaged: false,
        };
        try {
          await commitPackage(region, { installed, opened });
        } catch (error) {
          opened.file.close();
          throw error;
        }
      }),

    removePackage: (region) => mutex.runExclusive(() => commitPackage(region)),
  };
}
