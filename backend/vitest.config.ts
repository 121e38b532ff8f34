import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'backend',
    globalSetup: 'test/support/template.ts',
    // Each worker loads the server's code once. Every test server still has its own database and folder.
    isolate: false,
    unstubEnvs: true,
    restoreMocks: true,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
