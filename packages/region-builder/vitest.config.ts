import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 300_000,
    hookTimeout: 300_000,
    maxWorkers: 2,
    // Vite turns each use of an import into a getter call, which slows the search loops down.
    server: { deps: { external: [/\/routing\/dist\//] } },
  },
});
