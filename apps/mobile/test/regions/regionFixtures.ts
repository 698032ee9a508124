import { PACKAGE_FORMAT_VERSION } from '@downwind/routing';

import { buildTestPackage } from '../fakes/buildTestPackage';
import { API_URL, type FakeServices } from '../fakes/createFakeServices';
import { computeMd5 } from '../fakes/FakeRegionStorage';

export const HESSE_BYTES = buildTestPackage('hesse');
export const YORKSHIRE_BYTES = buildTestPackage('north_yorkshire');
export const VIEWPORT: [number, number, number, number] = [8.7, 49.8, 8.9, 49.9];

/** Makes `bytes` the server's only offer. `fields` replace those of its listing. */
export function offerRegion(services: FakeServices, fields = {}, bytes = YORKSHIRE_BYTES) {
  const offer = {
    region: 'north_yorkshire',
    dataVersion: '2027-01-01-5ac1e2f0',
    formatVersion: PACKAGE_FORMAT_VERSION,
    bbox: VIEWPORT,
    sizeBytes: bytes.length,
    md5: computeMd5(bytes),
    ...fields,
  };
  services.fakeRelay.regions = [offer];
  services.regionStorage.responses.set(`${API_URL}/regions/${offer.region}/package`, bytes);
}

export function stallWrites({ regionStorage }: FakeServices) {
  regionStorage.onHalfWritten = () => new Promise(() => undefined);
}

export function failWrites({ regionStorage }: FakeServices) {
  regionStorage.onHalfWritten = () => Promise.reject(new Error('Write failed'));
}

export function resumeWrites({ regionStorage }: FakeServices) {
  regionStorage.onHalfWritten = () => Promise.resolve();
}

export function corruptFiles({ regionStorage }: FakeServices) {
  regionStorage.files.forEach((bytes) => bytes.fill(255));
}
