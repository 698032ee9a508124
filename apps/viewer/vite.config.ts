import { defineConfig } from 'vite';

export default defineConfig({
  build: {
    // The content security policy admits fonts from the page's origin only, not as data URLs.
    assetsInlineLimit: 0,
    // MapLibre is one chunk of about 1 MB, loaded after the position is shown.
    chunkSizeWarningLimit: 1_300,
  },
  worker: { format: 'es' },
});
