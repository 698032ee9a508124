import { join } from 'node:path';
import { test } from '../support/previewFixtures';
import { playRetrieve } from './playRetrieve';

const { OSM_DATA_DIRECTORY } = process.env;

test.skip(!OSM_DATA_DIRECTORY, 'OSM_DATA_DIRECTORY is not set');
test.use({
  osmFilePath: OSM_DATA_DIRECTORY && join(OSM_DATA_DIRECTORY, 'hesse-darmstadt.osm.pbf'),
});

test('pilot, viewer and crew complete a retrieve around Darmstadt', ({ phone, secondPhone }) =>
  playRetrieve(secondPhone, phone));
