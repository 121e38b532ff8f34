import { newLinkSchema, type ShowLink } from '@mynah/core/api/distribution';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { MainButton } from '@/components/ui/MainButton';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useChangeReach } from '@/hooks/useDistribution';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { distributionApi } from '@/services/api/distribution';
import { toast } from '@/stores/toast';
import { space } from '@/theme';
import { copyText } from '@/utils/clipboard';
import { openLink } from '@/utils/links';
import type { TabProps } from './tab-props';

function LinkForm({ podcastId }: { podcastId: string }) {
  const { t } = useTranslation();
  const change = useChangeReach(podcastId, { quiet: true });
  const form = useSchemaForm(newLinkSchema, {
    defaultValues: { url: '' },
    adds: true,
    onSubmit: ({ url }) => change.mutateAsync(() => distributionApi.addLink(podcastId, url)),
  });
  useLeaveGuard(form.unsaved);
  return (
    <View style={styles.form}>
      <TextField
        control={form.control}
        name="url"
        label={t('distribution.links.paste')}
        placeholder={t('distribution.links.example')}
        hint={t('distribution.links.hint')}
        ruleError={t('distribution.links.invalid')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <MainButton icon={Plus} label={t('distribution.links.add')} loading={form.submitting} onPress={form.submit} />
      <Notice message={form.error} />
    </View>
  );
}

function LinkRow({ link: { name, url }, onRemove }: { link: ShowLink; onRemove: () => void }) {
  const { t } = useTranslation();
  const actions = [
    { label: t('distribution.links.open'), icon: ExternalLink, onPress: () => openLink(url) },
    { label: t('distribution.links.remove'), icon: Unlink, destructive: true, onPress: onRemove },
  ];
  return (
    <>
      <Divider />
      <View style={styles.row}>
        <IconDisc icon={Link} size={36} />
        <View style={styles.words}>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {url.replace(/^https:\/\//, '')}
          </Text>
        </View>
        <IconButton icon={Copy} iconSize={18} label={t('common.copy', { name })} onPress={() => void copyText(url)} />
        <ActionMenu title={name} actions={actions} />
      </View>
    </>
  );
}

export function LinksTab({ podcast, reach: { links, platforms } }: TabProps) {
  const { t } = useTranslation();
  const { mutate } = useChangeReach(podcast.id);
  const copyAll = () => void copyText(links.map(({ name, url }) => `${name}: ${url}`).join('\n'));

  function remove({ id, url }: ShowLink) {
    // Not every platform can be told from its link.
    const platform = platforms.find((each) => each.id === id)?.platform;
    const putBack = () =>
      platform
        ? distributionApi.mark(podcast.id, platform, { status: 'live', listingUrl: url })
        : distributionApi.addLink(podcast.id, url);
    const action = { label: t('common.undo'), onPress: () => mutate(putBack) };
    mutate(() => distributionApi.removeLink(podcast.id, id), {
      onSuccess: () => toast(t('distribution.links.removed'), action),
    });
  }

  return (
    <>
      <LinkForm podcastId={podcast.id} />
      {links.length === 0 ? (
        <EmptyState icon={Link} title={t('distribution.links.none')} message={t('distribution.links.noneMessage')} />
      ) : (
        <View>
          <SectionLabel
            title={t('distribution.links.yours')}
            action={{ label: t('distribution.links.copyAll'), onPress: copyAll }}
          />
          {links.map((link) => (
            <LinkRow key={link.id} link={link} onRemove={() => remove(link)} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
  words: { flex: 1, marginLeft: space.md },
});
