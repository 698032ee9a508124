import { test } from '../support/previewFixtures';
import { playRetrieve } from './playRetrieve';

test('pilot, viewer and crew complete a retrieve in the sample area', ({ phone, secondPhone }) =>
  playRetrieve(secondPhone, phone));
