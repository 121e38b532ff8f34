import { defineConfig } from 'vitest/config';

export default defineConfig({ test: { name: 'sounds', isolate: false, testTimeout: 180_000 } });
