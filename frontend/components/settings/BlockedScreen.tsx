import type { Person } from '@mynah/core/api/moderation';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/social/Avatar';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { moderationApi } from '@/services/api/social';
import { socialKeys } from '@/services/social/keys';
import { unblock } from '@/services/social/safety';
import { nameOf } from '@/utils/people';

function BlockedRow({ person }: { person: Person }) {
  const { t } = useTranslation();
  const name = nameOf(person);
  const button = (
    <Chip
      label={t('safety.unblock')}
      aria-label={t('safety.unblockPerson', { name })}
      onPress={() => unblock(person)}
    />
  );
  return <ListRow leading={<Avatar person={person} size={40} />} title={name} actions={button} />;
}

export function BlockedScreen() {
  const { t } = useTranslation();
  const blocked = usePagedQuery({ queryKey: socialKeys.blocked, fetchPage: moderationApi.blocked });
  return (
    <Screen title={t('safety.blockedPeople')} back="/settings" scroll={false}>
      <PagedList
        query={blocked}
        renderItem={(person) => <BlockedRow person={person} />}
        empty={
          <EmptyState icon={ShieldCheck} title={t('safety.noneBlocked')} message={t('safety.noneBlockedMessage')} />
        }
      />
    </Screen>
  );
}
