import path from 'node:path';
import type { PackClip } from '@mynah/core/library/pack';
import { cachePath } from '../pack/cache';
import { select, SOUNDS_DIR } from '../pack/catalogue';
import { clipsOf } from '../pack/clips';
import { withWorkers } from '../pack/workers';

const DRAW_JOB = path.join(SOUNDS_DIR, 'checks', 'spectrogram-job.ts');
const ROWS = 5;

function sheetsOf(clips: PackClip[], columns: number) {
  const perSheet = ROWS * columns;
  return Array.from({ length: Math.ceil(clips.length / perSheet) }, (_, index) => {
    const own = clips.slice(index * perSheet, (index + 1) * perSheet);
    return { clips: own, columns, file: cachePath(`${own[0]!.id}.png`) };
  });
}

await withWorkers(async (run) => {
  const clips = (await Promise.all(select(process.argv.slice(2)).map((entry) => clipsOf(entry, run)))).flat();
  const [loops, others] = [clips.filter(({ loop }) => loop), clips.filter(({ loop }) => !loop)];
  const sheets = [...sheetsOf(loops, 1), ...sheetsOf(others, 4)];
  await Promise.all(sheets.map((sheet) => run(DRAW_JOB, sheet)));
  for (const { file } of sheets) console.log(file);
});
