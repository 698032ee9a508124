import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildRegion, encodeOsmPbf } from '@downwind/region-builder';
import { getDistanceM, openRegionPackage, PROFILES, toLatLon } from '@downwind/routing';
import { openFileByteSource } from '@downwind/routing/node';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createBaseMapHandler } from '../map/server/createBaseMapHandler';
import { generateSampleArea } from '../sampleArea/generateSampleArea';
import { SAMPLE_AREAS } from '../sampleArea/sampleAreas';

const SETUP_TIMEOUT_MS = 120_000;

describe.each(Object.entries(SAMPLE_AREAS))('the sample area in %s', (region, area) => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'sample-area-'));
  const inputPath = join(outputDirectory, 'area.osm.pbf');
  let data, source, regionPackage, server, baseMapUrl;

  function findRoute(profile, overrides = {}) {
    return regionPackage.findRoute({
      from: area.crewStart,
      to: area.landingField,
      profile,
      ...overrides,
    });
  }

  beforeAll(async () => {
    data = generateSampleArea(area);
    writeFileSync(inputPath, encodeOsmPbf(data));
    source = openFileByteSource(buildRegion({ inputPath, region, outputDirectory }).outputPath);
    regionPackage = openRegionPackage(source);
    server = createServer(createBaseMapHandler([inputPath]));
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    baseMapUrl = `http://127.0.0.1:${server.address().port}/map`;
  }, SETUP_TIMEOUT_MS);

  afterAll(() => {
    server.close();
    source.close();
    rmSync(outputDirectory, { recursive: true });
  });

  it.each([
    ['highway', 'motorway_link'],
    ['junction', 'roundabout'],
    ['bridge', 'yes'],
    ...[1, 2, 3, 4, 5].map((grade) => ['tracktype', `grade${grade}`]),
    ['motor_vehicle', 'agricultural'],
    ['barrier', 'gate'],
    ['ford', 'yes'],
  ])('has %s=%s', (key, value) => {
    expect([...data.ways, ...data.nodes].some(({ tags }) => tags?.[key] === value)).toBe(true);
  });

  it('starts the crew on a road', () => {
    expect(getDistanceM(area.crewStart, toLatLon(findRoute('off').geometry[0]))).toBeLessThan(5);
  });

  it('gets closer to the landing field with each off-road level', () => {
    const [off, firm, all] = PROFILES.map((profile) => findRoute(profile).offNetworkDistanceM);

    expect(firm).toBeLessThan(off - 100);
    expect(all).toBeLessThan(firm - 30);
  });

  it('has a second way into the landing field', () => {
    const accessPoint = toLatLon(findRoute('firm').geometry.at(-1));

    const route = findRoute('firm', { excludedAccessPoints: [accessPoint] });

    expect(route.offNetworkDistanceM).toBeLessThan(300);
  });

  it('connects every village to the paved roads', () => {
    const villages = regionPackage.findPlaces(regionPackage.info.bbox);

    const distancesM = villages.map((to) => findRoute('off', { to }).offNetworkDistanceM);

    expect(distancesM.filter((distanceM) => distanceM < 100)).toHaveLength(
      area.villageNames.length,
    );
  });

  it('serves its village names through the style', async () => {
    const style = await (await fetch(`${baseMapUrl}/style.json`)).json();
    const [x, y] = { hesse: [16, 10], france: [16, 11] }[region];
    const tileUrl = style.sources.base.tiles[0].replace('{z}/{x}/{y}', `5/${x}/${y}`);

    expect(await (await fetch(tileUrl)).text()).toContain(area.villageNames[0]);
  });
});
