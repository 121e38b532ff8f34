import type { EpisodeDetails } from '@mynah/core/api/catalog';
import type { TranscriptLine } from '@mynah/core/api/transcripts';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { useDownload } from '@/hooks/useDownload';
import { useLineIndex } from '@/hooks/usePlayer';
import { useHeardTranscript } from '@/hooks/useTranscripts';
import { playEpisode } from '@/services/player/controls';
import { audioNameOf } from '@/utils/audio-name';
import { LineRow } from './LineRow';

export interface Heard {
  lines: TranscriptLine[];
  /** The index of the line that the player has reached, or 0. */
  reached: number;
  /** A row that plays the episode from that line. */
  renderLine: (line: TranscriptLine) => ReactElement;
}

interface Props {
  episode: EpisodeDetails;
  skeleton: ReactNode;
  children: (heard: Heard) => ReactNode;
}

/** Loads a published episode's transcript, and follows the player through it. */
export function HeardLines({ episode, skeleton, children }: Props) {
  const { t } = useTranslation();
  const query = useHeardTranscript(episode);
  const lines = query.data?.lines ?? [];
  const current = useLineIndex(episode.id, lines);
  const playFrom = useCallback((atMs: number) => playEpisode(episode, { atMs }), [episode]);
  const download = useDownload(episode.id);
  if (download?.status === 'done' && audioNameOf(download.episode.audioUrl) !== audioNameOf(episode.audioUrl)) {
    return <Notice color="effects" message={t('transcript.olderDownload')} />;
  }

  const renderLine = ({ startMs, text }: TranscriptLine) => {
    const mark = startMs === lines[current]?.startMs ? 'current' : undefined;
    return <LineRow key={startMs} startMs={startMs} text={text} mark={mark} onPress={playFrom} />;
  };
  return (
    <QueryView query={query} skeleton={skeleton}>
      {() => children({ lines, reached: Math.max(current, 0), renderLine })}
    </QueryView>
  );
}
