import LogIn from 'lucide-react-native/icons/log-in';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { openSignIn } from '@/services/sign-in';
import { useUser } from '@/stores/session';

/** Wraps a route that is of no use to a guest. The screen starts afresh when the account changes. */
export function RequireAccount({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const user = useUser();
  if (user) return <Fragment key={user.id}>{children}</Fragment>;
  return (
    <Screen title={t('account.signIn')} back="/">
      <EmptyState
        icon={LogIn}
        title={t('account.needed')}
        message={t('account.neededMessage')}
        action={{ label: t('account.signIn'), onPress: openSignIn }}
      />
    </Screen>
  );
}
