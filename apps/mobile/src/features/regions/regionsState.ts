import type { DownloadableRegion } from '@downwind/core';
import type { RegionPackage } from '@downwind/routing';
import * as z from 'zod/mini';

import type { BundledPackage } from '../../services/RegionStorage';

export const installedRegionSchema = z.object({
  region: z.string(),
  dataVersion: z.string(),
  sizeBytes: z.number(),
  fileName: z.string(),
  sourceKind: z.enum(['bundle', 'download']),
  isDamaged: z.boolean(),
});

export type InstalledRegion = z.infer<typeof installedRegionSchema>;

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
