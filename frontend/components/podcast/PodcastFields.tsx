import type { newPodcastSchema, Podcast } from '@mynah/core/api/podcasts';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { categoryOptions } from '@/utils/categories';
import { LANGUAGE_OPTIONS } from '@/utils/languages';

type PodcastControl = Control<z.input<typeof newPodcastSchema>, unknown, z.output<typeof newPodcastSchema>>;

/** What both a new podcast and the editor ask for. */
export function PodcastFields({ control, stored }: { control: PodcastControl; stored?: Podcast }) {
  const { t } = useTranslation();
  const { value: visibility = 'public', onChange } = useController({ control, name: 'visibility' }).field;
  const isSwitching = stored !== undefined && stored.visibility !== visibility;
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('podcast.title')}
        placeholder={t('podcast.titlePrompt')}
        hint={stored ? undefined : t('podcast.titleHint')}
        autoCapitalize="words"
        autoFocus={!stored}
      />
      <SelectField
        control={control}
        name="category"
        label={t('podcast.category')}
        placeholder={t('podcast.categoryPrompt')}
        options={categoryOptions(t)}
      />
      <SelectField control={control} name="language" label={t('podcast.language')} options={LANGUAGE_OPTIONS} />
      <TextField
        control={control}
        name="description"
        label={t('podcast.description')}
        placeholder={t('podcast.descriptionPrompt')}
        optional
        multiline
      />
      <Field
        label={t('podcastEditor.visibility')}
        hint={isSwitching ? undefined : t(`podcastEditor.${visibility}.hint`)}
      >
        <Segmented
          label={t('podcastEditor.visibility')}
          options={[
            { value: 'public', label: t('podcastEditor.public.label'), icon: Globe },
            { value: 'private', label: t('podcastEditor.private.label'), icon: Lock },
          ]}
          value={visibility}
          onChange={onChange}
        />
        {isSwitching && <Notice color="effects" message={t(`podcastEditor.${visibility}.warning`)} />}
      </Field>
    </>
  );
}
