import type { DownloadableRegion } from '@downwind/core';
import { PACKAGE_FORMAT_VERSION } from '@downwind/routing';

import type { BundledPackage } from '../../services/RegionStorage';
import { isOlderVersion } from './dataVersion';
import type { Installation, InstalledRegion, RegionsState } from './regionsState';

/** Listed even in a build without its package, since the app promises it offline. */
const DEFAULT_REGION = 'hesse';

export type PackageSource =
  ({ kind: 'bundle' } & BundledPackage) | ({ kind: 'download' } & DownloadableRegion);

/** Everything known about one region. */
export interface RegionEntry {
  region: string;
  installed: InstalledRegion | undefined;
  installation: Installation | undefined;
  /** What `installRegion` would install. Undefined if nothing improves on `installed`. */
  source: PackageSource | undefined;
  /** The server offers the region in a format version that this app cannot read. */
  isOfferIncompatible: boolean;
  /** The bundled region would be installed again at the next launch. */
  isDeletable: boolean;
}

function isImprovement(source: PackageSource, installed: InstalledRegion | undefined): boolean {
  if (!installed || installed.isDamaged) return true;
  if (source.dataVersion === installed.dataVersion) return false;
  // The bundle is installed without asking, so it replaces a download only if it is known to be newer.
  if (source.kind === 'bundle' && installed.sourceKind === 'download') {
    return isOlderVersion(installed.dataVersion, source.dataVersion);
  }
  return !isOlderVersion(source.dataVersion, installed.dataVersion);
}

export function selectRegionEntry(state: RegionsState, region: string): RegionEntry {
  const installed = state.installedRegions.find((candidate) => candidate.region === region);
  const offer = state.offers.find((candidate) => candidate.region === region);
  const bundle = state.bundledPackage?.region === region ? state.bundledPackage : undefined;
  const isOfferIncompatible = offer !== undefined && offer.formatVersion !== PACKAGE_FORMAT_VERSION;

  // The bundle comes first because it needs no signal.
  const sources: PackageSource[] = [];
  if (bundle) sources.push({ kind: 'bundle', ...bundle });
  if (offer && !isOfferIncompatible) sources.push({ kind: 'download', ...offer });

  return {
    region,
    installed,
    installation: state.installations[region],
    source: sources.find((source) => isImprovement(source, installed)),
    isOfferIncompatible,
    isDeletable: installed !== undefined && bundle === undefined,
  };
}

/** The built-in region first, then the others alphabetically, so that no row moves on install. */
export function selectRegionEntries(state: RegionsState): RegionEntry[] {
  const otherRegions = [...state.installedRegions, ...state.offers].map(({ region }) => region);
  const regions = new Set([state.bundledPackage?.region ?? DEFAULT_REGION, ...otherRegions.sort()]);
  return [...regions].map((region) => selectRegionEntry(state, region));
}
