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
  use: { ...BROWSER_OPTIONS, actionTimeout: 30_000 },
  projects: [
    { name: 'viewer', testDir: 'viewer' },
    { name: 'clipping-check', testDir: 'screenshots' },
    { name: 'preview-build', testDir: 'preview', testMatch: '*.setup.ts' },
    { name: 'preview', testDir: 'preview', dependencies: ['preview-build'], timeout: 300_000 },
  ],
});
