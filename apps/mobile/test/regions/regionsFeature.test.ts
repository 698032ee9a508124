import { createRelayClient } from '@downwind/core';
import { RegionPackageError } from '@downwind/routing';

import {
  createRegionsFeature,
  RESERVED_BYTES,
  type RegionsFeature,
} from '../../src/features/regions';
import { API_URL, createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { flushPromises } from '../fakes/FakeClock';
import {
  corruptFiles,
  failWrites,
  HESSE_BYTES,
  offerRegion,
  resumeWrites,
  stallWrites,
  VIEWPORT,
  YORKSHIRE_BYTES,
} from './regionFixtures';

const REGION = 'north_yorkshire';
const NEWER = { dataVersion: '2027-02-01-09b7d3c4' };
let services: FakeServices;

async function launchFeature() {
  const relay = createRelayClient({ ...services, baseUrl: API_URL });
  const regions = createRegionsFeature({ ...services, relay });
  await regions.restore();
  await flushPromises();
  return regions;
}

async function installOffer(regions: RegionsFeature, fields = {}, bytes = YORKSHIRE_BYTES) {
  offerRegion(services, fields, bytes);
  await regions.loadOffers();
  void regions.installRegion(services.fakeRelay.regions[0].region);
  await flushPromises();
}

async function launchWithDownload() {
  const regions = await launchFeature();
  await installOffer(regions);
  return regions;
}

function getOpenRegions({ store }: RegionsFeature) {
  return store.getState().packages.map(({ info }) => info.region);
}

function getVersions({ store }: RegionsFeature) {
  return store.getState().installedRegions.map(({ dataVersion }) => dataVersion);
}

beforeEach(() => {
  services = createFakeServices();
});

describe('bundled package', () => {
  beforeEach(() => services.regionStorage.setBundledPackage(HESSE_BYTES));

  it('is installed on first launch', async () => {
    expect(getOpenRegions(await launchFeature())).toEqual(['hesse']);
  });

  it('does not hold up restoration while it is copied', async () => {
    stallWrites(services);
    const { store } = await launchFeature();
    expect(store.getState().installations).toEqual({ hesse: { status: 'copying' } });
  });

  it('is not copied again on the next launch', async () => {
    await launchFeature();
    const copy = jest.spyOn(services.regionStorage, 'copyBundledPackage');
    expect(getOpenRegions(await launchFeature())).toEqual(['hesse']);
    expect(copy).not.toHaveBeenCalled();
  });

  it('is installed after the process was killed during the copy', async () => {
    stallWrites(services);
    await launchFeature();
    resumeWrites(services);
    expect(getOpenRegions(await launchFeature())).toEqual(['hesse']);
  });

  it('is replaced when an app update brings newer data', async () => {
    await launchFeature();
    services.regionStorage.setBundledPackage(HESSE_BYTES, 'hesse', NEWER.dataVersion);
    expect(getVersions(await launchFeature())).toEqual([NEWER.dataVersion]);
  });

  it('does not replace a newer download', async () => {
    await installOffer(await launchFeature(), { region: 'hesse', ...NEWER }, HESSE_BYTES);
    expect(getVersions(await launchFeature())).toEqual([NEWER.dataVersion]);
  });

  it('does not replace a download that has no date', async () => {
    await installOffer(
      await launchFeature(),
      { region: 'hesse', dataVersion: '09b7d3c4' },
      HESSE_BYTES,
    );
    expect(getVersions(await launchFeature())).toEqual(['09b7d3c4']);
  });

  it('replaces an older download', async () => {
    await installOffer(await launchFeature(), { region: 'hesse', ...NEWER }, HESSE_BYTES);
    services.regionStorage.setBundledPackage(HESSE_BYTES, 'hesse', '2027-03-01-00000000');
    expect(getVersions(await launchFeature())).toEqual(['2027-03-01-00000000']);
  });

  it('is repaired on the launch after its copy was damaged', async () => {
    await launchFeature();
    corruptFiles(services);
    expect(getOpenRegions(await launchFeature())).toEqual(['hesse']);
  });

  it('is installed even if the manifest is unreadable', async () => {
    await services.storage.setItem('regions', '{"formatVersion":');
    expect(getOpenRegions(await launchFeature())).toEqual(['hesse']);
  });
});

describe('download', () => {
  it('stays installed across a restart without signal', async () => {
    await launchWithDownload();
    services.fakeRelay.setOnline(false);
    expect(getOpenRegions(await launchFeature())).toEqual([REGION]);
  });

  it('runs once for a double tap', async () => {
    const regions = await launchFeature();
    const download = jest.spyOn(services.regionStorage, 'downloadFile');
    stallWrites(services);
    await installOffer(regions);
    await regions.installRegion(REGION);
    expect(download).toHaveBeenCalledTimes(1);
  });

  it('keeps both of two regions that finish together', async () => {
    const regions = await launchFeature();
    offerRegion(services, { region: 'hesse' }, HESSE_BYTES);
    const [hesseOffer] = services.fakeRelay.regions;
    offerRegion(services);
    services.fakeRelay.regions.push(hesseOffer);
    await regions.loadOffers();
    await Promise.all([regions.installRegion('hesse'), regions.installRegion(REGION)]);
    expect(getOpenRegions(await launchFeature()).sort()).toEqual(['hesse', REGION]);
  });

  it('does not start for another format version', async () => {
    const download = jest.spyOn(services.regionStorage, 'downloadFile');
    await installOffer(await launchFeature(), { formatVersion: 999 });
    expect(download).not.toHaveBeenCalled();
  });

  it('ignores an offer whose ID is not a plain file name', async () => {
    const regions = await launchFeature();
    await installOffer(regions, { region: '../flight-path' });
    expect(regions.store.getState().offers).toEqual([]);
  });

  it('leaves no file when it is cancelled', async () => {
    stallWrites(services);
    const regions = await launchWithDownload();
    regions.cancelDownload(REGION);
    await flushPromises();
    expect(services.regionStorage.files.size).toBe(0);
  });

  it('leaves no file when it is cancelled during the checksum', async () => {
    const regions = await launchFeature();
    jest.spyOn(services.regionStorage, 'getMd5').mockImplementation(async () => {
      regions.cancelDownload(REGION);
      return services.fakeRelay.regions[0].md5;
    });
    await installOffer(regions);
    expect(services.regionStorage.files.size).toBe(0);
  });

  it('leaves no file after the process was killed', async () => {
    stallWrites(services);
    await launchWithDownload();
    await launchFeature();
    expect(services.regionStorage.files.size).toBe(0);
  });

  it('fetches the listing again when retrying after a checksum mismatch', async () => {
    const regions = await launchFeature();
    await installOffer(regions, { md5: 'outdated' });
    offerRegion(services);
    await regions.installRegion(REGION);
    expect(getOpenRegions(regions)).toEqual([REGION]);
  });
});

describe('update', () => {
  it('closes and deletes the previous file', async () => {
    await installOffer(await launchWithDownload(), NEWER);
    const { files, openFiles } = services.regionStorage;
    expect([files.size, openFiles.size]).toEqual([1, 1]);
  });

  it.each([
    ['a rebuild of the same date', '2027-01-01-00000000', '2027-01-01-00000000'],
    ['a version with no date', '09b7d3c4', '09b7d3c4'],
    ['no older version', '2026-12-01-ffffffff', '2027-01-01-5ac1e2f0'],
  ])('installs %s', async (_name, dataVersion, expectedVersion) => {
    const regions = await launchWithDownload();
    await installOffer(regions, { dataVersion });
    expect(getVersions(regions)).toEqual([expectedVersion]);
  });

  const fillDisk = async () => void (services.regionStorage.capacityBytes = 0);

  it.each([
    { cause: 'a lost connection', failure: 'network', prepare: () => failWrites(services) },
    { cause: 'a wrong checksum', failure: 'corrupt', fields: { md5: 'wrong' } },
    { cause: 'a file that is no package', failure: 'corrupt', bytes: new Uint8Array(64) },
    { cause: 'the package of another region', failure: 'corrupt', bytes: HESSE_BYTES },
    {
      cause: 'too little space',
      failure: 'diskFull',
      prepare: () =>
        (services.regionStorage.capacityBytes = RESERVED_BYTES + YORKSHIRE_BYTES.length + 1),
    },
    {
      cause: 'a disk that fills midway',
      failure: 'diskFull',
      prepare: () => (services.regionStorage.onHalfWritten = fillDisk),
    },
    {
      cause: 'a failed manifest write',
      failure: 'storage',
      prepare: () =>
        jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('I/O error')),
    },
  ])(
    'leaves the installed package intact after $cause',
    async ({ failure, prepare, fields, bytes }) => {
      const regions = await launchWithDownload();
      prepare?.();
      await installOffer(regions, { ...NEWER, ...fields }, bytes);

      const { installations, packages } = regions.store.getState();
      expect(installations[REGION]).toEqual({ status: 'failed', failure });
      expect(packages[0].findLines(VIEWPORT)).toHaveLength(1);
      expect(services.regionStorage.files.size).toBe(1);
      expect(getVersions(await launchFeature())).toEqual(['2027-01-01-5ac1e2f0']);
    },
  );
});

describe('installed package', () => {
  it('is gone with its file after deletion', async () => {
    const regions = await launchWithDownload();
    await regions.deleteRegion(REGION);
    expect([getOpenRegions(regions), services.regionStorage.files.size]).toEqual([[], 0]);
  });

  it('counts as not installed when its file is missing', async () => {
    await launchWithDownload();
    services.regionStorage.files.clear();
    expect(getVersions(await launchFeature())).toEqual([]);
  });

  it('throws to the caller at a corrupt page', async () => {
    const regions = await launchWithDownload();
    corruptFiles(services);
    expect(() => regions.store.getState().packages[0].findLines(VIEWPORT)).toThrow(
      RegionPackageError,
    );
  });

  it('is closed after a corrupt page', async () => {
    const regions = await launchWithDownload();
    corruptFiles(services);
    expect(() => regions.store.getState().packages[0].findLines(VIEWPORT)).toThrow();
    await flushPromises();
    expect(getOpenRegions(regions)).toEqual([]);
  });

  it('stays damaged across a restart although its header is intact', async () => {
    const regions = await launchWithDownload();
    corruptFiles(services);
    expect(() => regions.store.getState().packages[0].findLines(VIEWPORT)).toThrow();
    await flushPromises();
    services.regionStorage.files.forEach((bytes) => bytes.set(YORKSHIRE_BYTES));
    const { store } = await launchFeature();
    expect(store.getState().installedRegions).toMatchObject([{ isDamaged: true }]);
  });
});
