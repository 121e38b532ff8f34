import type { Person, ReportSubject } from '@mynah/core/api/moderation';
import { i18n } from '@/locales';
import { confirm } from '@/stores/confirm';
import { useSocialPrompts } from '@/stores/social-prompts';
import { toast, toastError } from '@/stores/toast';
import { nameOf } from '@/utils/people';
import { moderationApi } from '../api/social';
import { queryClient } from '../query-client';
import { withAccount } from '../sign-in';
import { socialKeys } from './keys';

export const startReport = (reporting: ReportSubject) => withAccount(() => useSocialPrompts.setState({ reporting }));

async function setBlocked(person: Person, blocked: boolean) {
  await moderationApi.setBlocked(person.id, blocked);
  toast(i18n.t(blocked ? 'safety.blocked' : 'safety.unblocked', { name: nameOf(person) }));
  await queryClient.invalidateQueries({ queryKey: socialKeys.all });
}

async function confirmBlock(person: Person) {
  const sure = await confirm({
    title: i18n.t('safety.blockTitle', { name: nameOf(person) }),
    message: i18n.t('safety.blockMessage'),
    confirmLabel: i18n.t('safety.block'),
    destructive: true,
  });
  if (sure) await setBlocked(person, true);
}

export const askToBlock = (person: Person) => withAccount(() => void confirmBlock(person).catch(toastError));

export const unblock = (person: Person) => void setBlocked(person, false).catch(toastError);
