import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { openSignIn, signOut } from '@/services/sign-in';
import { confirm } from '@/stores/confirm';
import { useUser } from '@/stores/session';
import { DisplayNameRow } from './DisplayNameRow';

export function AccountSettings() {
  const { t } = useTranslation();
  const user = useUser();

  async function askToSignOut() {
    const question = { title: t('settings.signOutTitle'), message: t('settings.signOutMessage') };
    if (await confirm({ ...question, confirmLabel: t('settings.signOut') })) signOut();
  }

  return (
    <Section title={t('settings.account')}>
      {user ? (
        <>
          <DisplayNameRow name={user.displayName} />
          <ListRow icon={Mail} divided title={t('account.email')} subtitle={user.email} />
          <ListRow icon={LogOut} title={t('settings.signOut')} divided onPress={() => void askToSignOut()} />
        </>
      ) : (
        <ListRow
          role="link"
          icon={LogIn}
          title={t('account.signIn')}
          subtitle={t('account.neededMessage')}
          onPress={openSignIn}
        />
      )}
    </Section>
  );
}
