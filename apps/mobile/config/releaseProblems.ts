import type { BuildSettings } from '../src/platform/buildSettings';
import { BUNDLED_PACKAGE_PATH } from './readBuildSettings';

/** Written into `ios` and `android` by prebuild. */
export const PREBUILD_SNAPSHOT_FILE = 'prebuild-settings.json';

/** The settings that prebuild fixes in a native project: the link domain and the package. */
export function createPrebuildSnapshot({ apiUrl, bundledPackage }: BuildSettings): string {
  return JSON.stringify({ apiUrl, bundledPackage });
}

/** Why a native release build must not proceed. Empty if it may. */
export function listReleaseProblems(settings: BuildSettings, prebuildSnapshot: string): string[] {
  const problems: string[] = [];
  if (!settings.apiUrl.startsWith('https://')) {
    problems.push(`EXPO_PUBLIC_API_URL must be an https origin, received ${settings.apiUrl}`);
  }
  if (!settings.mapboxAccessToken) problems.push('EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN is not set');
  if (!settings.bundledPackage) {
    problems.push(`The region package apps/mobile/${BUNDLED_PACKAGE_PATH} is missing`);
  }
  if (createPrebuildSnapshot(settings) !== prebuildSnapshot) {
    problems.push(
      'EXPO_PUBLIC_API_URL or the region package changed: run "npx expo prebuild" again',
    );
  }
  return problems;
}
