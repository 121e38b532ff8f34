import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    name: 'release',
    root: import.meta.dirname,
    // Most of a fault test is waiting for a lock or a heartbeat to run out.
    maxWorkers: 3,
    testTimeout: 300_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 120_000, interval: 200 } },
  },
});
