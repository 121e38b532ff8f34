import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { NothingYet } from '@/components/library/NothingYet';
import { PagedList } from '@/components/ui/PagedList';
import { useColumnStyle } from '@/components/ui/Screen';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import type { useThreads } from '@/hooks/useThreads';
import { space } from '@/theme';
import { ThreadRow } from './ThreadRow';

export function ThreadList({ threads, openId }: { threads: ReturnType<typeof useThreads>; openId?: string }) {
  const { t } = useTranslation();
  const desktop = useIsDesktop();
  const open = (id: string) => (desktop ? router.setParams({ id }) : router.navigate(`/thread/${id}`));
  return (
    <PagedList
      query={threads}
      extraData={openId}
      contentContainerStyle={[useColumnStyle(), { paddingTop: space.xs }]}
      renderItem={(thread) => <ThreadRow thread={thread} open={thread.id === openId} onPress={() => open(thread.id)} />}
      empty={<NothingYet icon={MessagesSquare} title={t('messages.none')} message={t('messages.noneMessage')} />}
    />
  );
}
