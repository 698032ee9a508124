import type { BundledPackage } from '../services/RegionStorage';

/** Validated by app.config.ts, which passes it to the app as `extra`. */
export interface BuildSettings {
  /** An origin, without a trailing slash. */
  apiUrl: string;
  mapboxAccessToken?: string;
  bundledPackage?: BundledPackage;
}
