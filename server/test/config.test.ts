import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { parseConfig } from '../src/config/config.js';

const DATABASE_URL = 'postgres://localhost/downwind';

describe('parseConfig', () => {
  it.for([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://localhost/downwind'],
    ['PORT', '70000'],
    ['PUBLIC_URL', 'downwind.example'],
    ['TRUST_PROXY', 'true'],
    ['ROUTE_LIMIT_PER_MINUTE', '0'],
    ['DOWNLOADABLE_REGIONS', 'hesse.db'],
    ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
  ] as const)('names %s when it is %s', ([name, value]) => {
    expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(name);
  });

  it('refuses a secret Mapbox token without printing it', () => {
    expect(() => parseConfig({ DATABASE_URL, MAPBOX_ACCESS_TOKEN: 'sk.secret' })).toThrow(
      /^Invalid environment\. MAPBOX_ACCESS_TOKEN: expected a public token \(pk\.\), because every viewer receives it$/,
    );
  });

  it('reads a list with spaces and a trailing comma', () => {
    const config = parseConfig({ DATABASE_URL, DOWNLOADABLE_REGIONS: 'hesse, limousin,' });
    expect(config.DOWNLOADABLE_REGIONS).toEqual(['hesse', 'limousin']);
  });

  it("resolves a relative directory from the repository's root", () => {
    const config = parseConfig({ DATABASE_URL, REGION_DIRECTORY: 'regions' });
    expect(config.REGION_DIRECTORY).toBe(path.resolve(import.meta.dirname, '../../regions'));
  });
});
