import { defineConfig } from '@playwright/test';
import { BROWSER_OPTIONS } from './support/browser';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  // Software WebGL keeps a core busy for each browser.
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: BROWSER_OPTIONS,
  projects: [{ name: 'viewer', testDir: 'viewer' }],
});
