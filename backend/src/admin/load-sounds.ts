import path from 'node:path';
import { BUILT_PACK, BUNDLED_PACK } from '../built-in-sounds';
import { loadPack } from '../services/library/packs';
import type { Command } from './command';

export const loadSounds: Command = {
  takes: ['<folder>'],
  summary: 'Loads a pack of sounds, in place of the one of the same name.',
  async run(ctx, named) {
    // npm runs this in the project's root, and INIT_CWD is where the operator typed it.
    const folder = path.resolve(process.env.INIT_CWD ?? '', named);
    const { name, clips, newFiles } = await loadPack(ctx, folder, {
      builtIn: [BUNDLED_PACK, BUILT_PACK].includes(folder),
    });
    return `Loaded the pack "${name}". Clips: ${clips}. New audio files: ${newFiles}.`;
  },
};
