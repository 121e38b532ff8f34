import Headphones from 'lucide-react-native/icons/headphones';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useListenerActions, useListeners } from '@/hooks/useListeners';
import { usePodcast } from '@/hooks/usePodcasts';
import { space } from '@/theme';
import { InviteForm } from './InviteForm';
import { ListenerRow } from './ListenerRow';

export function ListenersScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const podcast = usePodcast(id).data;
  const listeners = useListeners(id);
  const { invite } = useListenerActions(id);
  return (
    <Screen title={t('podcast.listeners')} subtitle={podcast?.title} back={`/podcasts/${id}`} scroll={false}>
      <PagedList
        query={listeners}
        header={
          <View style={styles.top}>
            <InviteForm hint={t('listeners.hint')} invite={invite} />
            {!!listeners.data?.length && <SectionLabel title={t('listeners.invited')} />}
          </View>
        }
        renderItem={(listener) => <ListenerRow podcastId={id} listener={listener} />}
        empty={<EmptyState icon={Headphones} title={t('listeners.none')} message={t('listeners.noneMessage')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { gap: space.xl, marginBottom: space.xs } });
