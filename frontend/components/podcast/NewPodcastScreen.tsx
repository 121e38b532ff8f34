import { newPodcastSchema } from '@mynah/core/api/podcasts';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useCreatePodcast } from '@/hooks/usePodcasts';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { goBack } from '@/utils/navigation';
import { PodcastFields } from './PodcastFields';

export function NewPodcastScreen() {
  const { t, i18n } = useTranslation();
  const create = useCreatePodcast();
  const form = useSchemaForm(newPodcastSchema, {
    defaultValues: { title: '', description: '', language: i18n.language, visibility: 'public' },
    onSubmit: (podcast) => create.mutateAsync(podcast),
  });
  const leave = useLeaveGuard(form.unsaved);
  const save = () => form.submitThen(() => leave(() => goBack('/create')));

  return (
    <Screen title={t('podcast.new')} subtitle={t('podcast.newHint')} back="/create">
      <PodcastFields control={form.control} />
      <Notice message={form.error} />
      <Button label={t('podcast.create')} loading={form.submitting} onPress={save} />
    </Screen>
  );
}
