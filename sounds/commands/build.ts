import { constants, setPriority } from 'node:os';
import path from 'node:path';
import { buildPack } from '../pack/build';
import { select, SOUNDS_DIR } from '../pack/catalogue';
import { withWorkers } from '../pack/workers';

const REPORT_EVERY_MS = 10_000;

// The dev server runs beside this, and must stay quick.
setPriority(constants.priority.PRIORITY_LOW);

const entries = select(process.argv.slice(2));
let ready = 0;
const progress = setInterval(() => console.log(`Rendering sounds: ${ready} of ${entries.length}`), REPORT_EVERY_MS);
const { clips, failures } = await withWorkers((run) =>
  buildPack(entries, path.join(SOUNDS_DIR, 'dist'), run, () => ready++),
);
clearInterval(progress);

console.log(`The sound library has ${clips.length} clips.`);
for (const failure of failures) console.error(failure);
if (failures.length > 0) process.exitCode = 1;
