import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Column, Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { hasStatus, isGone } from '@/services/api/api-error';
import { openSignIn } from '@/services/sign-in';
import { useUser } from '@/stores/session';
import { ShareButton } from './ShareButton';

function Unavailable() {
  const { t } = useTranslation();
  const isGuest = useUser() === null;
  const signIn = { label: t('account.signIn'), onPress: openSignIn };
  const browse = { label: t('catalog.browse'), onPress: () => router.dismissTo('/') };
  return (
    <EmptyState
      icon={EyeOff}
      title={t('catalog.unavailable')}
      message={t(isGuest ? 'catalog.unavailableToGuest' : 'catalog.unavailableMessage')}
      action={isGuest ? signIn : browse}
    />
  );
}

interface Props<Subject> {
  path: string;
  query: UseQueryResult<Subject>;
  /** The title until the subject's own is known. */
  kind: string;
  /** Header buttons, after Share. */
  actions?: (subject: Subject) => ReactNode;
  children: (subject: Subject) => ReactNode;
}

const skeleton = (
  <Column>
    <SkeletonRows count={1} picture={120} />
    <SkeletonRows />
  </Column>
);

/** The frame of a show or an episode, which a link can lead to even when it is private, gone or mistyped. */
export function LinkedScreen<Subject extends { title: string }>(props: Props<Subject>) {
  const { path, query, kind, actions, children } = props;
  const isUnavailable = isGone(query.error) || hasStatus(query.error, 400);
  const subject = isUnavailable ? undefined : query.data;
  const buttons = subject && (
    <>
      <ShareButton path={path} name={subject.title} />
      {actions?.(subject)}
    </>
  );
  return (
    <Screen title={subject?.title ?? kind} back="/" actions={buttons} scroll={false}>
      {isUnavailable ? (
        <Unavailable />
      ) : (
        <QueryView query={query} skeleton={skeleton}>
          {children}
        </QueryView>
      )}
    </Screen>
  );
}
