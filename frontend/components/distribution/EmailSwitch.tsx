import type { Podcast } from '@mynah/core/api/podcasts';
import { LIMITS } from '@mynah/core/limits';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui/Switch';
import { useChangePodcast } from '@/hooks/usePodcasts';
import { useUser } from '@/stores/session';
import { toastError } from '@/stores/toast';
import { formatDateTime } from '@/utils/format';

/** `name` is the platform that wants to mail the owner. Without one, it is a new host. */
export function EmailSwitch({ podcast: { id, emailInFeedUntil }, name }: { podcast: Podcast; name?: string }) {
  const { t } = useTranslation();
  const email = useUser()?.email;
  const change = useChangePodcast(id);
  return (
    <SwitchRow
      label={t(name ? 'distribution.form.email' : 'distribution.movingAllow')}
      subtitle={
        emailInFeedUntil
          ? t('distribution.form.emailUntil', { email, when: formatDateTime(emailInFeedUntil) })
          : t(name ? 'distribution.form.emailWhy' : 'distribution.movingWhy', {
              name,
              email,
              days: LIMITS.emailInFeedDays,
            })
      }
      value={emailInFeedUntil !== null}
      onChange={(emailInFeed) => void change.mutateAsync({ emailInFeed }).catch(toastError)}
    />
  );
}
