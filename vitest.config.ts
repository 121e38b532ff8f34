import { defineConfig } from 'vitest/config';

// A worker for every core, since each spends much of its time waiting for PostgreSQL.
export default defineConfig({ test: { projects: ['*/vitest.config.ts'], silent: 'passed-only', maxWorkers: '100%' } });
