import { availableParallelism } from 'node:os';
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
    // A worker opens up to about 20 of PostgreSQL's default 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    expect: { poll: { timeout: 20_000 } },
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
