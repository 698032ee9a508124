import type { RelayClient } from '@downwind/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../services/Services';
import { createPackageCatalog } from './packageCatalog';
import { createPackageInstaller } from './packageInstaller';
import { selectRegionEntry } from './regionEntry';
import { INITIAL_REGIONS_STATE, type RegionsState } from './regionsState';

/** A region's ID becomes part of a file name. */
const REGION_PATTERN = /^[a-z0-9_]+$/;

export interface RegionsFeature {
  store: StoreApi<RegionsState>;
  /** Opens the installed packages. Does not wait for the bundled package to be copied. */
  restore(): Promise<void>;
  /** Fetches the server's list. Reports a failure in `offerStatus`. */
  loadOffers(): Promise<void>;
  /** Installs, updates or repairs a region. Reports a failure in `installations`. */
  installRegion(region: string): Promise<void>;
  cancelDownload(region: string): void;
  /** Rejects if the region is still installed afterwards. */
  deleteRegion(region: string): Promise<void>;
}

interface RegionsDependencies extends Pick<Services, 'regionStorage' | 'storage' | 'logError'> {
  relay: Pick<RelayClient, 'listRegions' | 'getRegionPackageUrl'>;
}

export function createRegionsFeature(dependencies: RegionsDependencies): RegionsFeature {
  const { regionStorage, relay, logError } = dependencies;
  const store = createStore(() => INITIAL_REGIONS_STATE);
  const catalog = createPackageCatalog(dependencies, store);
  const installer = createPackageInstaller(dependencies, catalog, store);

  async function loadOffers(): Promise<void> {
    store.setState({ offerStatus: 'loading' });
    try {
      const allOffers = await relay.listRegions();
      const offers = allOffers.filter(({ region }) => REGION_PATTERN.test(region));
      store.setState({ offers, offerStatus: 'loaded' });
    } catch (error) {
      logError(error);
      store.setState({ offerStatus: 'failed' });
    }
  }

  return {
    store,
    loadOffers,
    cancelDownload: installer.cancelDownload,

    async restore() {
      // An unreadable manifest must not keep the bundled package from being installed.
      await catalog.restore().catch(logError);
      const bundledPackage = await regionStorage.getBundledPackage();
      store.setState({ bundledPackage });
      if (!bundledPackage) return;
      const { source } = selectRegionEntry(store.getState(), bundledPackage.region);
      if (source?.kind === 'bundle') installer.installPackage(source).catch(logError);
    },

    async installRegion(region) {
      // After a checksum mismatch, the server may have replaced the package that it listed.
      const installation = store.getState().installations[region];
      if (installation?.status === 'failed' && installation.failure === 'corrupt') {
        await loadOffers();
      }
      const { source } = selectRegionEntry(store.getState(), region);
      if (source) await installer.installPackage(source);
    },

    deleteRegion: catalog.removePackage,
  };
}
