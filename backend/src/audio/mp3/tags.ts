import type { Chapter } from '@mynah/core/arrangement/chapters';
import NodeID3 from 'node-id3';

/** ID3 counts the entries of a table of contents in one byte. */
const MOST_LISTED_CHAPTERS = 255;

export interface EpisodeTags {
  title: string;
  podcastTitle: string;
  chapters: readonly Chapter[];
}

export function id3Tag({ title, podcastTitle, chapters }: EpisodeTags): Buffer {
  const chapter = chapters.map(({ title, startMs, endMs }, index) => ({
    elementID: `chapter${index + 1}`,
    startTimeMs: startMs,
    endTimeMs: endMs,
    tags: { title },
  }));
  const elements = chapter.slice(0, MOST_LISTED_CHAPTERS).map(({ elementID }) => elementID);
  return NodeID3.create({
    title,
    album: podcastTitle,
    artist: podcastTitle,
    genre: 'Podcast',
    ...(chapter.length > 0 && { chapter, tableOfContents: [{ elementID: 'contents', isOrdered: true, elements }] }),
  });
}
