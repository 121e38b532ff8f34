import { newPodcastSchema, type Podcast } from '@mynah/core/api/podcasts';
import { hasFeature } from '@mynah/core/plans';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { LoadingScreen } from '@/components/ui/LoadingScreen';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/Switch';
import { TextField } from '@/components/ui/TextField';
import { useEditForm } from '@/hooks/useEditForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useChangePodcast, usePodcast } from '@/hooks/usePodcasts';
import { toast } from '@/stores/toast';
import { goBack } from '@/utils/navigation';
import { CoverChooser } from './CoverChooser';
import { DeletePodcastSheet } from './DeletePodcastSheet';
import { PodcastFields } from './PodcastFields';

const ADDRESS_FIELD = { optional: true, inputMode: 'url', autoCapitalize: 'none', autoCorrect: false } as const;

function valuesOf({ title, description, category, language, explicit, visibility, ...links }: Podcast) {
  const addresses = { websiteUrl: links.websiteUrl ?? '', trackingPrefix: links.trackingPrefix ?? '' };
  return { title, description, category, language, explicit, visibility, ...addresses };
}

function Editor({ podcast }: { podcast: Podcast }) {
  const { t } = useTranslation();
  const back = `/podcasts/${podcast.id}`;
  const change = useChangePodcast(podcast.id);
  const [deleting, setDeleting] = useState(false);
  const form = useEditForm(newPodcastSchema, valuesOf(podcast), async (changes) => {
    await change.mutateAsync(changes);
    toast(t('common.saved'));
  });
  const { control } = form;
  const explicit = useController({ control, name: 'explicit' }).field;
  const leave = useLeaveGuard(form.unsaved);
  const save = () => form.submitThen(() => leave(() => goBack(back)));

  const footer = (
    <>
      <Notice message={form.error} />
      <Button label={t('common.saveChanges')} loading={form.submitting} onPress={save} />
    </>
  );
  return (
    <Screen title={t('podcastEditor.title')} subtitle={podcast.title} back={back} footer={footer}>
      <CoverChooser podcast={podcast} />
      <PodcastFields control={control} stored={podcast} />
      <SwitchRow
        label={t('podcastEditor.explicit')}
        subtitle={t('podcastEditor.explicitHint')}
        value={explicit.value ?? false}
        onChange={explicit.onChange}
      />
      <TextField
        {...ADDRESS_FIELD}
        control={control}
        name="websiteUrl"
        label={t('podcastEditor.website')}
        placeholder={t('podcastEditor.websiteExample')}
        hint={t(hasFeature(podcast.plan, 'website_link') ? 'podcastEditor.websiteHint' : 'plans.reasons.website_link')}
        ruleError={t('podcastEditor.websiteRule')}
      />
      <TextField
        {...ADDRESS_FIELD}
        control={control}
        name="trackingPrefix"
        label={t('podcastEditor.prefix')}
        placeholder={t('podcastEditor.prefixExample')}
        hint={t('podcastEditor.prefixHint')}
        ruleError={t('forms.url')}
      />
      <Divider />
      <Button variant="danger" icon={Trash} label={t('podcastEditor.delete')} onPress={() => setDeleting(true)} />
      <DeletePodcastSheet
        podcast={podcast}
        open={deleting}
        onDeleted={() => leave(() => router.dismissTo('/create'))}
        onClose={() => setDeleting(false)}
      />
    </Screen>
  );
}

export function PodcastEditorScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <LoadingScreen query={usePodcast(id)} title={t('podcastEditor.title')} back={`/podcasts/${id}`}>
      {(podcast) => <Editor podcast={podcast} />}
    </LoadingScreen>
  );
}
