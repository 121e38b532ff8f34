import type { PackClip } from '@mynah/core/library/pack';
import { cachePath } from '../pack/cache';
import { decode } from '../render/ffmpeg';
import { analyse, loopOf } from './analysis';
import { chromaOf, outlineOf } from './likeness';

/** Measures a clip as a listener gets it: decoded from its MP3. */
export default function inspect({ file, kind, loopPoints }: PackClip) {
  const audio = decode(cachePath(file));
  const bed = kind === 'music' && loopPoints ? chromaOf(loopOf(audio, loopPoints)) : undefined;
  const effect = kind === 'sfx' && !loopPoints ? outlineOf(audio) : undefined;
  return { analysis: analyse(audio, loopPoints), signature: bed ?? effect };
}
