import { test as relayTest } from '../support/fixtures';
import { ViewerPage } from './ViewerPage';

export const test = relayTest.extend<{ viewer: ViewerPage }>({
  viewer: ({ page }, use) => use(new ViewerPage(page)),
});

export { expect } from '@playwright/test';
