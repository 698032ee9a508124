import { SAMPLE_AREAS } from '../../dev/sampleArea/sampleAreas';
import { VIEWER_STATES } from '../viewer/states';
import { test } from './fixtures';

function toKebabCase(name: string) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

for (const [stateName, openState] of Object.entries(VIEWER_STATES)) {
  test(stateName, async ({ page, share, capture }) => {
    await openState({ page, share }, SAMPLE_AREAS.hesse.landingField);
    await capture(`viewer-${toKebabCase(stateName)}`);
  });
}
