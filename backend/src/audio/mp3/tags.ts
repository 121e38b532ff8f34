import type { Chapter } from '@mynah/core/arrangement/chapters';
import NodeID3 from 'node-id3';

/** ID3 counts the entries of a table of contents in one byte. */
const MOST_LISTED_CHAPTERS = 255;
const HEADER_BYTES = 10;
/** The titles come first and always fill this much, so that others can take their place. Stored merges rely on it. */
const TITLES_BYTES = 2048;

export interface Titles {
  title: string;
  podcastTitle: string;
}

export interface EpisodeTags extends Titles {
  chapters: readonly Chapter[];
}

function titleFrames({ title, podcastTitle }: Titles): NodeID3.Tags {
  const withRoom = (bytes: number) => ({
    title,
    album: podcastTitle,
    artist: podcastTitle,
    private: [{ ownerIdentifier: 'mynah.room.1', data: ' '.repeat(bytes) }],
  });
  return withRoom(HEADER_BYTES + TITLES_BYTES - NodeID3.create(withRoom(0)).length);
}

/** The bytes that give any merged file these titles, and where in it they go. */
export const retitling = (titles: Titles) => ({
  at: HEADER_BYTES,
  bytes: NodeID3.create(titleFrames(titles)).subarray(HEADER_BYTES),
});

export function id3Tag({ chapters, ...titles }: EpisodeTags): Buffer {
  const chapter = chapters.map(({ title, startMs, endMs }, index) => ({
    elementID: `chapter${index + 1}`,
    startTimeMs: startMs,
    endTimeMs: endMs,
    tags: { title },
  }));
  const elements = chapter.slice(0, MOST_LISTED_CHAPTERS).map(({ elementID }) => elementID);
  return NodeID3.create({
    ...titleFrames(titles),
    genre: 'Podcast',
    ...(chapter.length > 0 && { chapter, tableOfContents: [{ elementID: 'contents', isOrdered: true, elements }] }),
  });
}
