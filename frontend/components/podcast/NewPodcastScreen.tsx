import { newPodcastSchema } from '@mynah/core/api/podcasts';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useCreatePodcast } from '@/hooks/usePodcasts';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { categoryOptions } from '@/utils/categories';
import { LANGUAGE_OPTIONS } from '@/utils/languages';
import { goBack } from '@/utils/navigation';

export function NewPodcastScreen() {
  const { t, i18n } = useTranslation();
  const create = useCreatePodcast();
  const form = useSchemaForm(newPodcastSchema, {
    defaultValues: { title: '', description: '', language: i18n.language },
    async onSubmit(podcast) {
      await create.mutateAsync(podcast);
      goBack('/create');
    },
  });
  useLeaveGuard(form.unsaved);

  return (
    <Screen title={t('podcast.new')} subtitle={t('podcast.newHint')} back="/create">
      <TextField
        control={form.control}
        name="title"
        label={t('podcast.title')}
        placeholder={t('podcast.titlePrompt')}
        hint={t('podcast.titleHint')}
        autoCapitalize="words"
        autoFocus
      />
      <SelectField
        control={form.control}
        name="category"
        label={t('podcast.category')}
        placeholder={t('podcast.categoryPrompt')}
        options={categoryOptions(t)}
      />
      <SelectField control={form.control} name="language" label={t('podcast.language')} options={LANGUAGE_OPTIONS} />
      <TextField
        control={form.control}
        name="description"
        label={t('podcast.description')}
        placeholder={t('podcast.descriptionPrompt')}
        optional
        multiline
      />
      <Notice message={form.error} />
      <Button label={t('podcast.create')} loading={form.submitting} onPress={form.submit} />
    </Screen>
  );
}
