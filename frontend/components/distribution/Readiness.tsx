import type { Podcast } from '@mynah/core/api/podcasts';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { withDisplayName } from '@/services/social/display-name';
import { useUser } from '@/stores/session';
import { toast } from '@/stores/toast';

/** What platforms would miss in the feed. A point that the creator can mend leads to where they do it. */
export function Readiness({ podcast }: { podcast: Podcast }) {
  const { t } = useTranslation();
  const author = useUser()?.displayName;
  const home = `/podcasts/${podcast.id}` as const;
  const points = [
    { name: 'episode', icon: Mic, isMet: podcast.publishedCount > 0, mend: () => router.dismissTo(home) },
    { name: 'description', icon: Pencil, isMet: podcast.description !== '', mend: () => router.push(`${home}/edit`) },
    { name: 'author', icon: UserRound, isMet: !!author, mend: () => withDisplayName(() => toast(t('common.saved'))) },
    { name: 'address', icon: ShieldAlert, isMet: podcast.rssUrl.startsWith('https:'), mend: undefined },
  ] as const;
  const unmet = points.filter(({ isMet }) => !isMet);
  return (
    <Section title={t('distribution.ready.title')}>
      {unmet.map(({ name, icon, mend }, index) => (
        <ListRow
          key={name}
          role={mend && 'link'}
          leading={<IconDisc icon={icon} color="effects" size={36} />}
          title={t(`distribution.ready.${name}`)}
          subtitle={t(`distribution.ready.${name}Why`)}
          divided={index > 0}
          onPress={mend}
        />
      ))}
      <ListRow
        leading={<IconDisc icon={Check} size={36} />}
        title={t(unmet.length > 0 ? 'distribution.ready.rest' : 'distribution.ready.all')}
        subtitle={t('distribution.ready.detail')}
        divided={unmet.length > 0}
      />
    </Section>
  );
}
