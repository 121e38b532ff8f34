import { episodeTextSchema, type Episode } from '@mynah/core/api/episodes';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { OwnTranscripts } from '@/components/transcript/OwnTranscripts';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useEditForm } from '@/hooks/useEditForm';
import { useChangeEpisode } from '@/hooks/useEpisodes';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePodcast } from '@/hooks/usePodcasts';
import { usePublishing } from '@/hooks/usePublishing';
import { toast } from '@/stores/toast';
import { EpisodeAudio } from './EpisodeAudio';
import { EpisodeStanding } from './EpisodeStanding';
import { PublishActions, type PublishAction } from './PublishActions';
import { ScheduleSheet } from './ScheduleSheet';
import { ShowNotesField } from './ShowNotesField';

export function PublishForm({ episode }: { episode: Episode }) {
  const { t } = useTranslation();
  const { id, podcastId, status, title, description, showNotes } = episode;
  const change = useChangeEpisode(id);
  const publishing = usePublishing(episode);
  const [action, setAction] = useState<PublishAction>();
  const form = useEditForm(episodeTextSchema, { title, description, showNotes }, async (changes) => {
    if (Object.keys(changes).length > 0) await change.mutateAsync(changes);
  });
  const leave = useLeaveGuard(form.unsaved);

  // The text is saved first, so it is kept even if the rest is refused.
  const saveThen = (step: () => unknown) =>
    form.submitThen(async () => {
      await step();
      setAction(undefined);
      leave(() => router.dismissTo(`/podcasts/${podcastId}`));
    });

  function choose(chosen?: PublishAction) {
    form.clearErrors('root');
    setAction(chosen);
  }

  async function begin(chosen: PublishAction) {
    if (!(await form.trigger(undefined, { shouldFocus: true }))) return form.submit();
    Keyboard.dismiss();
    choose(chosen);
    if (chosen === 'publish') saveThen(publishing.publish);
    if (chosen === 'save') saveThen(() => toast(t('common.saved')));
  }

  const isScheduling = action === 'schedule';
  // Scheduling goes on when its sheet is closed.
  const busy = form.submitting ? (action ?? 'schedule') : undefined;
  const footer = (
    <>
      {!isScheduling && <Notice message={form.error} />}
      <PublishActions status={status} busy={busy} onPress={(to) => void begin(to)} />
    </>
  );
  return (
    <Screen
      title={t(status === 'published' ? 'publish.editTitle' : 'publish.title')}
      subtitle={usePodcast(podcastId).data?.title}
      back={`/podcasts/${podcastId}`}
      footer={footer}
    >
      <EpisodeStanding episode={episode} />
      <EpisodeAudio episode={episode} />
      <TextField control={form.control} name="title" label={t('podcast.title')} />
      <TextField
        control={form.control}
        name="description"
        label={t('podcast.description')}
        placeholder={t('publish.descriptionPrompt')}
        optional
        multiline
      />
      <ShowNotesField episode={episode} control={form.control} />
      <OwnTranscripts episode={episode} />
      <ScheduleSheet
        episode={episode}
        open={isScheduling}
        busy={form.submitting}
        error={form.error}
        onEdit={() => form.clearErrors('root')}
        onSchedule={(at) => saveThen(() => publishing.schedule(at))}
        onClose={() => choose(undefined)}
      />
    </Screen>
  );
}
