import { defineConfig } from 'vitest/config';

export default defineConfig({ test: { name: 'sounds', testTimeout: 180_000 } });
