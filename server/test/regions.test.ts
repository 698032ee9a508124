import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { PACKAGE_FORMAT_VERSION } from '@downwind/routing';
import { describe, expect } from 'vitest';
import { createTemporaryDirectory, it as baseIt } from './support/fixtures.js';
import { buildPackage, HESSE, LIMOUSIN } from './support/region-packages.js';

const it = baseIt.extend('setup', async ({ startRelay }) => {
  const directory = await createTemporaryDirectory();
  await buildPackage(directory, 'hesse', HESSE);
  const packageBytes = await readFile(await buildPackage(directory, 'limousin', LIMOUSIN));
  const relay = await startRelay({
    REGION_DIRECTORY: directory,
    DOWNLOADABLE_REGIONS: 'limousin,alsace',
  });
  const download = (region = 'limousin') => relay.http.get(`/regions/${region}/package`);
  return { relay, packageBytes, download };
});

describe('GET /regions', () => {
  it('lists the packages in DOWNLOADABLE_REGIONS only', async ({
    setup: { relay, packageBytes },
  }) => {
    expect((await relay.http.get('/regions').expect(200)).body.regions).toEqual([
      {
        region: 'limousin',
        dataVersion: expect.stringMatching(/\w/),
        formatVersion: PACKAGE_FORMAT_VERSION,
        bbox: [1.3, 45.6, 1.7, 46].map((degrees) => expect.closeTo(degrees)),
        sizeBytes: packageBytes.length,
        md5: createHash('md5').update(packageBytes).digest('hex'),
      },
    ]);
  });

  it('has a listed region without a package reported at boot', ({ setup: { relay } }) => {
    expect(relay.logs).toContain('DOWNLOADABLE_REGIONS names alsace, which has no usable package');
  });

  it('is empty by default', async ({ relay }) => {
    await relay.http.get('/regions').expect(200, { regions: [] });
  });
});

describe('GET /regions/:region/package', () => {
  it('sends the file with its length, for a progress bar', async ({
    setup: { download, packageBytes },
  }) => {
    const response = await download().set('Accept-Encoding', 'gzip').expect(200);
    expect(response.get('Content-Length')).toBe(String(packageBytes.length));
    expect(response.body).toEqual(packageBytes);
  });

  it('resumes at the start of a Range', async ({ setup: { download, packageBytes } }) => {
    const response = await download().set('Range', 'bytes=100-').expect(206);
    expect(response.body).toEqual(packageBytes.subarray(100));
  });

  it('restarts a download whose If-Range names another file', async ({ setup: { download } }) => {
    await download().set('Range', 'bytes=100-').set('If-Range', '"other"').expect(200);
  });

  it('answers 416 to a Range past the end', async ({ setup: { download, packageBytes } }) => {
    const response = await download().set('Range', `bytes=${packageBytes.length}-`).expect(416);
    expect(response.body.code).toBe('invalid_request');
  });

  it.for(['hesse', 'alsace', '..%2Fhesse'])(
    'answers 404 for %s',
    async (region, { setup: { download } }) => {
      expect((await download(region).expect(404)).body.code).toBe('not_found');
    },
  );
});
