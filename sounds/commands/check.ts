import { review } from '../checks/review';
import { select } from '../pack/catalogue';
import { withWorkers } from '../pack/workers';

const { clips, faults } = await withWorkers((run) => review(select(process.argv.slice(2)), run));

const columns = Object.keys(clips[0]?.analysis ?? {});
const idWidth = Math.max(0, ...clips.map(({ id }) => id.length));
const row = (id: string, cells: string[], nearest: string) =>
  [id.padEnd(idWidth), ...cells.map((cell, at) => cell.padStart(Math.max(6, columns[at]!.length))), nearest].join(' ');

console.log(row('', columns, 'nearest'));
for (const { id, analysis, nearest } of clips) {
  const cells = Object.values(analysis).map((value) => value.toFixed(1));
  console.log(row(id, cells, nearest ? `${nearest.score.toFixed(2)} ${nearest.id}` : ''));
}
console.log(`\n${clips.length} clips checked. Faults: ${faults.length}.`);
for (const fault of faults) console.error(fault);
if (faults.length > 0) process.exitCode = 1;
