import { File, FileMode, Paths } from 'expo-file-system';
import { exclusively } from '../device/locks';
import { M4aPacker } from './m4a';

const BLOCK_BYTES = 512 * 1024;

async function repack(adts: File, m4a: File) {
  m4a.create({ overwrite: true });
  const [input, output] = [adts.open(FileMode.ReadOnly), m4a.open(FileMode.ReadWrite)];
  const packer = new M4aPacker();
  try {
    output.writeBytes(packer.head());
    for (let at = 0; at < adts.size;) {
      input.offset = at;
      const { audio, takenBytes } = packer.take(input.readBytes(Math.min(BLOCK_BYTES, adts.size - at)));
      if (takenBytes === 0) break;
      output.writeBytes(audio);
      at += takenBytes;
      // File handles block, so the screen gets a turn between blocks.
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    output.writeBytes(packer.index());
    output.offset = 0;
    output.writeBytes(packer.head());
  } finally {
    input.close();
    output.close();
  }
}

/** Android's player cannot seek in the ADTS that its recorder writes, so such a take plays from an M4A in the cache. */
export async function seekable(uri: string): Promise<string> {
  if (!uri.endsWith('.aac')) return uri;
  const take = new File(uri);
  const copy = new File(Paths.cache, `${take.name}.m4a`);
  return exclusively(copy.uri, async () => {
    if (!copy.exists) {
      const unfinished = new File(Paths.cache, `${take.name}.part`);
      await repack(take, unfinished);
      await unfinished.move(copy);
    }
    return copy.uri;
  });
}
