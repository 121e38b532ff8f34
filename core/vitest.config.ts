import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { name: 'core', isolate: false, setupFiles: ['test/seed.ts'], testTimeout: 120_000 },
});
