import { join } from 'node:path';
import { mergeConfig } from 'vitest/config';
import backend from '../../vitest.config.ts';

export default mergeConfig(backend, {
  test: { root: join(import.meta.dirname, '../..'), include: ['test/snapshots/take.ts'] },
});
