import { RegionPackageError, type RegionPackage } from '@downwind/routing';

/** Wraps a package so that `onCorruption` sees each `RegionPackageError` before the caller does. */
export function observeCorruption(
  regionPackage: RegionPackage,
  onCorruption: (error: RegionPackageError) => void,
): RegionPackage {
  function observeRead<Result>(read: () => Result): Result {
    try {
      return read();
    } catch (error) {
      if (error instanceof RegionPackageError) onCorruption(error);
      throw error;
    }
  }

  return {
    info: regionPackage.info,
    containsPoint: (...args) => observeRead(() => regionPackage.containsPoint(...args)),
    findRoute: (...args) => observeRead(() => regionPackage.findRoute(...args)),
    findLines: (...args) => observeRead(() => regionPackage.findLines(...args)),
    findPlaces: (...args) => observeRead(() => regionPackage.findPlaces(...args)),
    findNearestPlace: (...args) => observeRead(() => regionPackage.findNearestPlace(...args)),
  };
}
