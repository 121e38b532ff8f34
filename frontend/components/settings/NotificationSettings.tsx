import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/Switch';
import { useLacksSender } from '@/hooks/usePush';
import { useServices } from '@/services/context';
import { refreshRegistration, switchNotifications, useRegistration } from '@/services/push/registration';
import { withAccount } from '@/services/sign-in';
import { usePreferences } from '@/stores/preferences';
import { useUser } from '@/stores/session';
import { space } from '@/theme';

function NewEpisodesSwitch() {
  const { t } = useTranslation();
  const { push } = useServices();
  const user = useUser();
  const notify = usePreferences((preferences) => preferences.notify);
  const { permission, failed } = useRegistration();
  const retry = { label: t('common.retry'), onPress: () => refreshRegistration(push) };
  return (
    <>
      <SwitchRow
        icon={Bell}
        label={t('notifications.newEpisodes')}
        subtitle={t('notifications.hint')}
        value={user !== null && notify && permission === 'granted'}
        onChange={(wanted) => withAccount(() => void switchNotifications(push, wanted))}
      />
      {failed && user && (
        <View style={styles.notice}>
          <Notice message={t('notifications.failed')} action={retry} />
        </View>
      )}
    </>
  );
}

/** The switch or, where it could do nothing, the reason. */
function NewEpisodes() {
  const { t } = useTranslation();
  const { push } = useServices();
  const lacksSender = useLacksSender();
  const isDenied = useRegistration(({ permission }) => permission === 'denied');
  const title = t('notifications.newEpisodes');

  if (!push.platform) return <ListRow icon={Smartphone} title={title} subtitle={t('notifications.onPhones')} />;
  if (lacksSender) return <ListRow icon={BellOff} title={title} subtitle={t('notifications.noSender')} />;
  if (!isDenied) return <NewEpisodesSwitch />;
  return (
    <ListRow
      role="link"
      icon={BellOff}
      title={title}
      subtitle={t('notifications.denied')}
      onPress={() => void push.openSettings().then(() => refreshRegistration(push))}
    />
  );
}

export function NotificationSettings() {
  const { t } = useTranslation();
  return (
    <Section title={t('notifications.title')}>
      <NewEpisodes />
    </Section>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: space.sm } });
