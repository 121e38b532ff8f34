import path from 'node:path';
import { lengthOf } from '@mynah/core/audio/stretch';
import { expect, it } from 'vitest';
import { bed, take, useWorkbench } from '../../backend/test/audio/workbench';
import { snrDb } from '../../backend/test/support/listening';
import { silence } from '../../backend/test/support/signals';
import manifest from '../bundled/manifest.json';
import { seamScore } from '../checks/analysis';
import { SOUNDS_DIR } from '../pack/catalogue';
import { several } from '../render/design';
import { folded } from '../render/dsp/loop';
import { excerpt, toSamples } from '../render/dsp/stereo';
import { decode } from '../render/ffmpeg';

const { source, hear } = useWorkbench();

it('a bed merged for ten minutes has no seam and no drift', async () => {
  const { file, loopPoints, barMs } = manifest.clips.find(({ id }) => id === 'porch-light-bed')!;
  const music = await source([...decode(path.join(SOUNDS_DIR, 'bundled', file))], {
    mastered: true,
    loopPoints,
    barMs,
  });
  const minute = await source(silence(60));
  const [left, right] = await hear([...several(10, () => take(minute)), bed(music)]);

  const [loop, second] = [toSamples(lengthOf(loopPoints!) / 1000), toSamples(1)];
  const joins = several(12, (repeat) => excerpt([left, right], (repeat + 1) * loop - second, 2 * second));
  expect(left.length).toBe(toSamples(600));
  for (const around of joins) {
    expect(seamScore(folded(around, second, 2 * second))).toBeLessThan(1.5);
    // Coding noise leaves about 28 dB, and a slip of one sample would leave 21.
    expect(snrDb(around[0], joins[0][0])).toBeGreaterThan(25);
  }
});
