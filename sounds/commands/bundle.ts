import { copyFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { MANIFEST_FILE } from '@mynah/core/library/pack';
import { cachePath, writeJson } from '../pack/cache';
import { catalogue, openWork, SOUNDS_DIR } from '../pack/catalogue';
import { clipsOf } from '../pack/clips';
import { describeClip } from '../pack/describe';
import { withWorkers } from '../pack/workers';

const folder = path.join(SOUNDS_DIR, 'bundled');

const entries = await Promise.all(catalogue().map(async (entry) => ((await openWork(entry)).bundled ? entry : [])));
const rendered = await withWorkers((run) => Promise.all(entries.flat().map((entry) => clipsOf(entry, run))));

for (const file of readdirSync(folder)) if (file.endsWith('.mp3')) rmSync(path.join(folder, file));
const clips = rendered.flat().map((clip) => {
  const file = `${clip.id}.mp3`;
  copyFileSync(cachePath(clip.file), path.join(folder, file));
  return { ...clip, file };
});

const described = clips.map((clip) => describeClip(clip, folder));
writeJson(path.join(folder, MANIFEST_FILE), { name: 'bundled', clips });
writeJson(path.join(folder, 'clips.json'), described);
writeFileSync(
  path.join(folder, 'index.js'),
  `// Written by \`npm run bundle -w sounds\`.
  const ASSETS = {${clips.map(({ id, file }) => `'${id}': require('./${file}')`).join()}};

  exports.BUNDLED_SOUNDS = require('./clips.json').map((clip) => ({ clip, asset: ASSETS[clip.id] }));`,
);
console.log(`Bundled ${clips.length} clips.`);
