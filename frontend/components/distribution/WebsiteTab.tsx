import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { AddressField } from '@/components/ui/AddressField';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/Switch';
import { useChangePodcast } from '@/hooks/usePodcasts';
import { toastError } from '@/stores/toast';
import { openLink } from '@/utils/links';
import { EmbedBuilder } from './EmbedBuilder';
import type { TabProps } from './tab-props';

export function WebsiteTab({ podcast, reach }: TabProps) {
  const { t } = useTranslation();
  const change = useChangePodcast(podcast.id);
  const isOn = podcast.micrositeEnabled;
  return (
    <>
      <Section title={t('distribution.site.title')}>
        <SwitchRow
          icon={Globe}
          label={t('distribution.site.switch')}
          subtitle={t(isOn ? 'distribution.site.on' : 'distribution.site.off')}
          value={isOn}
          onChange={(micrositeEnabled) => void change.mutateAsync({ micrositeEnabled }).catch(toastError)}
        />
        {isOn && (
          <ListRow
            role="link"
            icon={ExternalLink}
            title={t('distribution.site.visit')}
            divided
            onPress={() => openLink(reach.micrositeUrl)}
          />
        )}
      </Section>
      {isOn && <AddressField label={t('distribution.site.address')} url={reach.micrositeUrl} />}
      <EmbedBuilder podcast={podcast} reach={reach} />
    </>
  );
}
