import type { Source, Sources } from '../audio/source';
import type { Segment } from './segment';

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const NAMES_MEDIA = new RegExp(`^(?:media:|[^?#]*/(?:audio|media)/)(${UUID})(?:$|[.?#])`);

/** The lasting name of a source. Unlike a signed address it never expires, and it holds before the upload too. */
export const sourceUrlOf = (sourceId: string) => `media:${sourceId}`;

/** The media id in a lasting name or in one of the server's addresses. Nothing is ever fetched from it. */
export const sourceIdOf = (sourceUrl: string) => NAMES_MEDIA.exec(sourceUrl)?.[1];

export function sourceOf(segment: Pick<Segment, 'sourceUrl'>, sources: Sources): Source | undefined {
  const id = sourceIdOf(segment.sourceUrl);
  return id === undefined ? undefined : sources[id];
}

/** The source that is heard: the noise-reduced one, where it is asked for and there. */
export function heardSourceOf(segment: Segment, sources: Sources): Source | undefined {
  const source = sourceOf(segment, sources);
  return (segment.reduceNoise && source?.cleanedId && sources[source.cleanedId]) || source;
}
