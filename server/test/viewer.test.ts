import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect } from 'vitest';
import { createTemporaryDirectory, it as baseIt } from './support/fixtures.js';
import { UNKNOWN_SHARE_ID } from './support/relay-client.js';

const PAGE_HTML = '<!doctype html><title>Downwind</title>';
const PAGE_PATH = `/s/${UNKNOWN_SHARE_ID}`;
const FINGERPRINT = Array(32).fill('AB').join(':');

const it = baseIt.extend('viewerRelay', async ({ startRelay }) => {
  const directory = await createTemporaryDirectory();
  await mkdir(path.join(directory, 'assets'));
  await writeFile(path.join(directory, 'index.html'), PAGE_HTML);
  await writeFile(path.join(directory, 'assets/index-a1b2.js'), 'export {};\n'.repeat(500));
  return startRelay({ VIEWER_DIRECTORY: directory });
});

describe('the viewer page', () => {
  it('holds nothing about the share', async ({ viewerRelay }) => {
    const share = await viewerRelay.createShare();
    await viewerRelay.postFix(share);
    await viewerRelay.http.get(`/s/${share.id}`).expect(200, PAGE_HTML);
  });

  it('is served for a link with a trailing slash and a query', async ({ viewerRelay }) => {
    await viewerRelay.http.get(`${PAGE_PATH}/?utm_source=chat`).expect(200, PAGE_HTML);
  });

  it.for([
    ['X-Robots-Tag', 'noindex, nofollow'],
    ['Referrer-Policy', 'strict-origin'],
    ['Cache-Control', 'no-store'],
    ['Set-Cookie', undefined],
  ] as const)('has the header %s: %s', async ([name, value], { viewerRelay }) => {
    expect((await viewerRelay.http.get(PAGE_PATH).expect(200)).get(name)).toBe(value);
  });

  it('allows no inline code and no other origin by default', async ({ viewerRelay }) => {
    const policy = (await viewerRelay.http.get(PAGE_PATH)).get('Content-Security-Policy');
    expect(policy).toMatch(/^default-src 'none';script-src 'self';/);
    expect(policy).not.toMatch(/unsafe|http|\*/);
  });

  it.for([
    [{ MAPBOX_ACCESS_TOKEN: 'pk.test' }, 'https://api.mapbox.com'],
    [{ VIEWER_STYLE_URL: 'https://tiles.example/style.json' }, 'https://tiles.example'],
    [{ PUBLIC_URL: 'https://downwind.example' }, 'wss://downwind.example'],
  ] as const)('with %j may connect to %s', async ([environment, origin], { startRelay }) => {
    const response = await (await startRelay(environment)).http.get(PAGE_PATH);
    expect(response.get('Content-Security-Policy')).toContain(`connect-src 'self' ${origin}`);
  });
});

describe('viewer assets', () => {
  it.for(['br', 'gzip'])('are compressed with %s', async (encoding, { viewerRelay }) => {
    await viewerRelay.http
      .get('/assets/index-a1b2.js')
      .set('Accept-Encoding', encoding)
      .expect('Content-Encoding', encoding);
  });

  it('may be cached', async ({ viewerRelay }) => {
    await viewerRelay.http.get('/assets/index-a1b2.js').expect('Cache-Control', /immutable/);
  });

  it('answer not_found when missing', async ({ viewerRelay }) => {
    expect((await viewerRelay.http.get('/assets/missing.js').expect(404)).body.code).toBe(
      'not_found',
    );
  });
});

describe('GET /viewer-config', () => {
  it('has null for what is not configured', async ({ startRelay }) => {
    const relay = await startRelay({ MAPBOX_ACCESS_TOKEN: 'pk.test' });
    await relay.http
      .get('/viewer-config')
      .expect(200, { styleUrl: null, mapboxAccessToken: 'pk.test' });
  });
});

describe('link association', () => {
  it('assigns share links to the iOS app', async ({ startRelay }) => {
    const relay = await startRelay({ APPLE_TEAM_ID: 'ABCDE12345' });
    const response = await relay.http
      .get('/.well-known/apple-app-site-association')
      .expect('Content-Type', /json/);
    expect(response.body.applinks.details).toEqual([
      { appIDs: ['ABCDE12345.app.downwind.mobile'], components: [{ '/': '/s/*' }] },
    ]);
  });

  it('assigns links to the Android app', async ({ startRelay }) => {
    const relay = await startRelay({ ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT.toLowerCase() });
    const response = await relay.http.get('/.well-known/assetlinks.json');
    expect(response.body[0].target).toEqual({
      namespace: 'android_app',
      package_name: 'app.downwind.mobile',
      sha256_cert_fingerprints: [FINGERPRINT],
    });
  });

  it.for(['apple-app-site-association', 'assetlinks.json'])(
    'has no %s until it is configured',
    async (fileName, { relay }) => {
      await relay.http.get(`/.well-known/${fileName}`).expect(404);
    },
  );
});
