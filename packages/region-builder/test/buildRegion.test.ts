import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { describe, expect, it } from 'vitest';

import { type BuildProgress, buildRegion, encodeOsmBlocks, encodeOsmPbf } from '../src/index.js';
import {
  buildPackageBytes,
  createOsmData,
  createRequest,
  createRoad,
  createWay,
  getEndPoint,
  openBytes,
  runInTemporaryDirectory,
  writeTemporaryFile,
} from './support/fixture.js';
import { createRandom, createRandomNetwork } from './support/randomNetwork.js';

const roadData = createOsmData({ ways: [createRoad('0,0 1000,0 2000,0 9000,0 9500,0')] });
const roadFile = encodeOsmPbf(roadData);

function createOptions(directory: string, input: string | Uint8Array = roadFile) {
  const inputPath = writeTemporaryFile(directory, 'input.osm.pbf', input);
  return { inputPath, region: 'hesse', outputDirectory: directory };
}

function buildFile(input: Uint8Array) {
  return runInTemporaryDirectory((directory) => buildRegion(createOptions(directory, input)));
}

describe('buildRegion', () => {
  it('writes the same bytes for the same input', () => {
    const data = createOsmData(createRandomNetwork(20, createRandom(4)));
    expect(Buffer.compare(buildPackageBytes(data), buildPackageBytes(data))).toBe(0);
  });

  it('changes the data version with the data', () => {
    const otherFile = encodeOsmPbf(createOsmData({ ways: [createRoad('0,0 1001,0')] }));
    expect(buildFile(otherFile).info.dataVersion).not.toBe(buildFile(roadFile).info.dataVersion);
  });

  it("starts the data version with the extract's date", () => {
    const { info } = buildFile(encodeOsmPbf({ ...roadData, timestampS: 1_700_000_000 }));
    expect(info.dataVersion).toMatch(/^2023-11-14-[0-9a-f]{8}$/);
  });

  it('splits a way whose nodes the extract cuts off', () => {
    const nodes = roadData.nodes.filter(({ id }) => id !== 3);
    const region = openBytes(buildPackageBytes({ ...roadData, nodes }));
    expect(getEndPoint(region.findRoute(createRequest([0, 0], [2500, 0])))).toEqual([1000, 0]);
  });

  it('accepts the negative IDs of an editor', () => {
    const nodes = roadData.nodes.map((node) => ({ ...node, id: -node.id }));
    const ways = roadData.ways.map((way) => ({ ...way, nodeIds: way.nodeIds.map((id) => -id) }));
    expect(buildFile(encodeOsmPbf({ nodes, ways, relations: [] })).edgeCount).toBe(1);
  });

  it('keeps the previous package when the build fails while writing', () => {
    runInTemporaryDirectory((directory) => {
      const options = createOptions(directory);
      const outputPath = writeTemporaryFile(directory, 'hesse.db', 'previous');
      function failWhileWriting({ phase }: { phase: string }) {
        if (phase === 'Writing roads') throw new Error('disk full');
      }
      expect(() => buildRegion({ ...options, onProgress: failWhileWriting })).toThrow('disk full');
      expect(readFileSync(outputPath, 'utf8')).toBe('previous');
      expect(readdirSync(directory).sort()).toEqual(['hesse.db', 'input.osm.pbf']);
    });
  });

  it('removes the temporary file of an interrupted build of the same region', () => {
    runInTemporaryDirectory((directory) => {
      writeTemporaryFile(directory, 'hesse.db.4711.tmp', 'partial');
      writeTemporaryFile(directory, 'europe.db.4712.tmp', 'partial');
      buildRegion(createOptions(directory));
      expect(readdirSync(directory).sort()).toEqual([
        'europe.db.4712.tmp',
        'hesse.db',
        'input.osm.pbf',
      ]);
    });
  });

  it('rejects an extract without roads', () => {
    const data = createOsmData({ ways: [createWay({ waterway: 'river' }, '0,0 100,0')] });
    expect(() => buildFile(encodeOsmPbf(data))).toThrow('input.osm.pbf: Contains no roads');
  });

  it('rejects an extract that lacks most nodes of its ways', () => {
    const input = encodeOsmPbf({ ...roadData, nodes: roadData.nodes.slice(0, 2) });
    expect(() => buildFile(input)).toThrow('Contains only 2 of the 5 nodes of its ways');
  });

  it('rejects an extract whose bounding box misses its roads', () => {
    expect(() => buildFile(encodeOsmPbf({ ...roadData, bbox: [0, 0, 0, 0] }))).toThrow(
      /input\.osm\.pbf: The boundary .* does not overlap the roads/,
    );
  });

  it('rejects an extract whose nodes follow its ways', () => {
    const waysFirst = encodeOsmPbf({ ...roadData, nodes: [] });
    const input = Buffer.concat([waysFirst, encodeOsmBlocks({ ...roadData, ways: [] })]);
    expect(() => buildFile(input)).toThrow('Node 1 follows a way; run "osmium sort" first');
  });

  it('rejects a region ID that is not a valid file name for the app', () => {
    expect(() =>
      buildRegion({ inputPath: '', region: 'fr-limousin', outputDirectory: '' }),
    ).toThrow('region must match [a-z0-9_]+, received "fr-limousin"');
  });
});

describe('progress', () => {
  const input = encodeOsmPbf(createOsmData({ ways: createGrid(60) }));
  const reports: BuildProgress[] = [];
  runInTemporaryDirectory((directory) =>
    buildRegion({
      ...createOptions(directory, input),
      onProgress: (report) => reports.push(report),
    }),
  );

  function createGrid(sideNodeCount: number) {
    const offsetsM = Array.from({ length: sideNodeCount }, (_, index) => 100 * index);
    return offsetsM.flatMap((first) => [
      createRoad(offsetsM.map((second) => `${first},${second}`).join(' '), { highway: 'primary' }),
      createRoad(offsetsM.map((second) => `${second},${first}`).join(' ')),
    ]);
  }

  it('advances within every phase', () => {
    const getPhases = (selection: BuildProgress[]) => new Set(selection.map(({ phase }) => phase));
    expect(getPhases(reports.filter(({ fraction }) => fraction > 0))).toEqual(getPhases(reports));
  });

  it('never decreases within a phase', () => {
    const decreases = reports
      .slice(1)
      .filter(
        ({ phase, fraction }, index) =>
          phase === reports[index].phase && fraction < reports[index].fraction,
      );
    expect(decreases).toEqual([]);
  });
});

describe('the command', () => {
  const cliPath = fileURLToPath(new URL('../dist/cli.js', import.meta.url));

  function runCommand(input: string | Uint8Array, extraArguments = ['--region', 'hesse']) {
    return runInTemporaryDirectory((directory) => {
      const { inputPath } = createOptions(directory, input);
      const output = ['--output-directory', join(directory, 'regions')];
      const commandArguments = [cliPath, inputPath, ...output, ...extraArguments];
      const result = spawnSync(process.execPath, commandArguments, { encoding: 'utf8' });
      return { ...result, fileNames: readdirSync(directory, { recursive: true }).sort() };
    });
  }

  it('writes the package and prints progress and a summary', () => {
    expect(runCommand(roadFile)).toMatchObject({
      status: 0,
      stdout: expect.stringMatching(/^Scanning ways\n.*2 junctions, 1 edges\n$/s),
      fileNames: ['input.osm.pbf', 'regions', join('regions', 'hesse.db')],
    });
  });

  it('prints one line and writes nothing for a file that is not a PBF', () => {
    expect(runCommand('This is a text file.')).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^.*input\.osm\.pbf: Not an OpenStreetMap PBF file.*\n$/),
      fileNames: ['input.osm.pbf'],
    });
  });

  it('names a missing option', () => {
    expect(runCommand(roadFile, []).stderr).toMatch(/^--region is missing/);
  });

  it('rejects an empty output directory', () => {
    const { stderr } = runCommand(roadFile, ['--region', 'hesse', '--output-directory', '']);
    expect(stderr).toMatch(/^--output-directory is missing/);
  });
});
