import { defineConfig } from 'vitest/config';

export default defineConfig({
  build: {
    ssr: true,
    target: 'node20',
    sourcemap: true,
    rolldownOptions: {
      input: { main: 'src/main.ts', importFoods: 'src/importFoods.ts' },
      // Chunks stay one level below the server directory, as `src/paths.ts` requires.
      output: { chunkFileNames: '[name]-[hash].js' },
    },
  },
  ssr: { noExternal: ['@sorrel/domain'] },
  test: {
    globalSetup: 'test/globalSetup.ts',
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
