import { test } from '@playwright/test';
import preparePreview from '../support/preparePreview';

const BUILD_TIMEOUT_MS = 600_000;

test('builds the preview and its regions', async () => {
  test.setTimeout(BUILD_TIMEOUT_MS);
  await preparePreview();
});
