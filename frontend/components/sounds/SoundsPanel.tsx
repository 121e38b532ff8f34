import type { Segment } from '@mynah/core/arrangement/segment';
import Mic from 'lucide-react-native/icons/mic';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { titleOf } from '@/components/studio/segment-look';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { useDraft } from '@/hooks/useDraft';
import { useLibrary } from '@/hooks/useLibrary';
import { useMySounds } from '@/hooks/useMySounds';
import { usePodcast } from '@/hooks/usePodcasts';
import { endUndoOffer } from '@/services/sounds/adding';
import type { Clip } from '@/services/sounds/clips';
import { entriesOf, ownEntriesOf, SHELVES, shelfOf, type Entry } from '@/services/sounds/entries';
import { offeredClip } from '@/services/sounds/filters';
import { cutNamedIn } from '@/services/sounds/search';
import { forgetSoundView } from '@/stores/sound-views';
import { LibraryTrouble } from './LibraryTrouble';
import { MySoundMenu } from './MySoundMenu';
import { PlaceSheet } from './PlaceSheet';
import { SearchAndShelves } from './SearchAndShelves';
import { SoundDetails } from './SoundDetails';
import { SoundList } from './SoundList';
import { SoundRow } from './SoundRow';
import { useAudition } from './useAudition';
import { useBrowsing } from './useBrowsing';
import { usePlacing, type Destination } from './usePlacing';
import { useTheming } from './useTheming';

/** A swap starts among sounds of the same sort, and offers the same cut. */
function likeSwapped(swapped: Segment | undefined, clips: readonly Clip[]) {
  const firstShelf = shelfOf({ kind: swapped?.kind === 'sfx' ? 'sfx' : 'music', loop: swapped?.bed !== undefined });
  return { firstShelf, cut: swapped?.theme ?? clips.find(({ id }) => id === swapped?.clipId)?.cut };
}

/** The library and the creator's own sounds, to hear and to put into an episode. It fills its parent. */
export function SoundsPanel({ onClose, ...destination }: Destination & { onClose: () => void }) {
  const { t } = useTranslation();
  const { episodeId, playheadMs, swapId } = destination;
  const viewKey = swapId ?? episodeId;
  const { segments, podcastId = '' } = useDraft(episodeId);
  const podcast = usePodcast(podcastId).data;
  const library = useLibrary({ watch: true });
  const { clips, isOutOfReach } = library;
  const mine = useMySounds();
  const entries = useMemo(() => [...entriesOf(clips), ...ownEntriesOf(mine.data ?? [])], [clips, mine.data]);

  const swapped = segments.find(({ id }) => id === swapId);
  const { firstShelf, cut } = likeSwapped(swapped, clips);
  const browsing = useBrowsing(entries, { viewKey, firstShelf, category: podcast?.category, isOutOfReach });
  const auditioning = useAudition(browsing.lines);
  const placing = usePlacing({ ...destination, swapId: swapped?.id, viewKey }, segments, auditioning);
  const theming = useTheming({ episodeId, podcastId, podcast, segments, clips, onAdded: placing.finish });
  const [asking, setAsking] = useState<{ clip: Clip; playheadMs: number }>();
  const shelf = browsing.query ? undefined : browsing.shelf;
  const wantedCut = cutNamedIn(browsing.query) ?? cut;
  // On a phone, the Undo of the sound added a moment ago would lie over the search field.
  const staysOpen = !destination.onPlaced;
  useEffect(() => (staysOpen ? undefined : endUndoOffer()), [staysOpen]);

  function close() {
    onClose();
    forgetSoundView(viewKey);
  }

  function renderEntry(entry: Entry, divided: boolean) {
    const row = { entry, divided, swapping: swapped !== undefined, onAdd: placing.add };
    if (auditioning.tried?.entry !== entry) {
      return <SoundRow {...row} clip={offeredClip(entry, browsing.filters.length, wantedCut)} onPress={placing.hear} />;
    }
    const { clip } = auditioning.tried;
    const ask = () => {
      auditioning.preview.pause();
      setAsking({ clip, playheadMs: playheadMs() });
    };
    const chooseWhere = { icon: SlidersHorizontal, label: t('sounds.place.open'), onPress: ask };
    const theme = swapped ? undefined : theming.buttonFor(entry);
    const other = swapped ? undefined : (theme ?? chooseWhere);
    const open = {
      status: auditioning.status,
      action: entry.shelf === 'mine' ? <MySoundMenu clip={clip} /> : theme && <IconButton {...chooseWhere} />,
      details: <SoundDetails entry={entry} auditioning={auditioning} placing={placing} other={other} />,
    };
    return <SoundRow {...row} clip={clip} open={open} onPress={auditioning.toggle} />;
  }

  const remembered = shelf === 'music' && !swapped && theming.rememberedName !== undefined && (
    <Notice
      color="music"
      icon={WandSparkles}
      message={t('sounds.theme.remembered', { name: theming.rememberedName })}
      action={{ label: t('sounds.theme.forget'), onPress: theming.forget }}
    />
  );
  const noneOfMine = (
    <QueryView query={mine}>
      {() => <EmptyState icon={Mic} title={t('sounds.mine.emptyTitle')} message={t('sounds.mine.emptyMessage')} />}
    </QueryView>
  );

  return (
    <View style={styles.panel}>
      <Header
        title={t(swapped ? 'sounds.swapTitle' : 'sounds.title')}
        subtitle={swapped ? t('sounds.swapSubtitle', { name: titleOf(swapped) }) : t('sounds.subtitle')}
        exit="close"
        onExit={close}
      />
      <SearchAndShelves browsing={browsing} shelves={SHELVES} placeholder={t('sounds.search.placeholder')} />
      <SoundList
        browsing={browsing}
        isLoading={library.isLoading && shelf !== 'mine'}
        openKey={auditioning.tried?.entry.key}
        notice={isOutOfReach && shelf !== 'mine' ? <LibraryTrouble library={library} /> : remembered}
        bareShelf={shelf === 'mine' ? noneOfMine : undefined}
        renderEntry={renderEntry}
      />
      {asking && (
        <PlaceSheet
          {...asking}
          segments={segments}
          onDone={(choice) => {
            setAsking(undefined);
            if (choice) placing.add(asking.clip, choice.placement, choice.levels);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1 } });
