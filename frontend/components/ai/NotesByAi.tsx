import type { Episode } from '@mynah/core/api/episodes';
import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAiAction, useEpisodeAi } from '@/hooks/useAi';
import { toast } from '@/stores/toast';
import { AiButton } from './AiButton';
import { SuggestedNotes } from './SuggestedNotes';

interface Props {
  episode: Episode;
  /** The show notes field, which is the only thing that this changes. */
  value: string;
  onChange: (notes: string) => void;
  isSaving: boolean;
}

/** Notes that were just asked for go straight into an empty field. Any others wait until the creator has chosen. */
export function NotesByAi({ episode, value, onChange, isSaving }: Props) {
  const { t } = useTranslation();
  const { shownotes: run, suggestedNotes } = useEpisodeAi(episode).data ?? {};
  const dismiss = useAiAction('dismiss', episode.id, 'shownotes');
  const isAwaited = useRef(false);
  const typed = value.trim();

  function take(notes: string) {
    onChange(notes);
    dismiss.mutate();
    toast(t('ai.notesReady'), { label: t('common.undo'), onPress: () => onChange(value) });
  }

  const arrive = useEffectEvent((notes: string) => {
    if (isAwaited.current && !typed && !isSaving) take(notes);
    isAwaited.current = false;
  });
  useLayoutEffect(() => {
    if (suggestedNotes) arrive(suggestedNotes);
  }, [suggestedNotes]);

  if (suggestedNotes && !typed.includes(suggestedNotes) && !dismiss.isPending) {
    return <SuggestedNotes text={suggestedNotes} typed={typed} onUse={take} onDiscard={() => dismiss.mutate()} />;
  }
  return (
    <AiButton
      episodeId={episode.id}
      task="shownotes"
      run={run}
      label={t('ai.generate')}
      onStarted={() => (isAwaited.current = true)}
    />
  );
}
