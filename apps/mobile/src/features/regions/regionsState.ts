import type { DownloadableRegion } from '@downwind/core';
import type { RegionPackage } from '@downwind/routing';
import * as v from 'valibot';

import type { BundledPackage } from '../../services/RegionStorage';

export const installedRegionSchema = v.object({
  region: v.string(),
  dataVersion: v.string(),
  sizeBytes: v.number(),
  fileName: v.string(),
  sourceKind: v.picklist(['bundle', 'download']),
  isDamaged: v.boolean(),
});

export type InstalledRegion = v.InferOutput<typeof installedRegionSchema>;

export type InstallFailure = 'diskFull' | 'network' | 'corrupt' | 'storage';

export type Installation =
  | { status: 'copying' }
  | { status: 'downloading'; receivedBytes: number; sizeBytes: number }
  | { status: 'failed'; failure: InstallFailure };

export interface RegionsState {
  /** The installed packages that are not damaged, open for reading. */
  packages: RegionPackage[];
  installedRegions: InstalledRegion[];
  bundledPackage: BundledPackage | null;
  offers: DownloadableRegion[];
  offerStatus: 'loading' | 'loaded' | 'failed';
  /** Running and failed installations, by region. */
  installations: Partial<Record<string, Installation>>;
}

export const INITIAL_REGIONS_STATE: RegionsState = {
  packages: [],
  installedRegions: [],
  bundledPackage: null,
  offers: [],
  offerStatus: 'loading',
  installations: {},
};
