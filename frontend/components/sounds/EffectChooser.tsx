import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useLibrary } from '@/hooks/useLibrary';
import type { Clip } from '@/services/sounds/clips';
import { entriesOf, type Entry } from '@/services/sounds/entries';
import { forgetSoundView } from '@/stores/sound-views';
import { iconOfClip } from './artwork';
import { describeClip } from './describe';
import { LibraryTrouble } from './LibraryTrouble';
import { SearchAndShelves } from './SearchAndShelves';
import { SoundFace } from './SoundFace';
import { SoundList } from './SoundList';
import { useAudition } from './useAudition';
import { useBrowsing } from './useBrowsing';

const VIEW_KEY = 'effect-chooser';

interface Props {
  /** Offers no way to hear the effects, since a take is being recorded. */
  silent: boolean;
  onChoose: (clip: Clip) => void;
  onClose: () => void;
}

/** A sheet for picking one effect. It is open for as long as it is rendered. */
export function EffectChooser({ silent, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const library = useLibrary();
  const { clips, isLoading, isOutOfReach } = library;
  const effects = useMemo(() => entriesOf(clips).filter(({ shelf }) => shelf === 'effects'), [clips]);
  const browsing = useBrowsing(effects, { viewKey: VIEW_KEY, firstShelf: 'effects', isOutOfReach });
  const { tried, status, hear, toggle } = useAudition(browsing.lines);
  useEffect(() => () => forgetSoundView(VIEW_KEY), []);

  const choosing = ({ main }: Entry) => t('sounds.chooser.choose', { name: main.name });

  const renderSilent = (entry: Entry, divided: boolean) => (
    <ListRow
      aria-label={choosing(entry)}
      icon={iconOfClip(entry.main)}
      title={entry.main.name}
      subtitle={describeClip(entry.main, entry)}
      divided={divided}
      trailing={<Icon icon={Plus} />}
      onPress={() => onChoose(entry.main)}
    />
  );

  const renderAudible = (entry: Entry, divided: boolean) => (
    <>
      {divided && <Divider />}
      <View style={styles.row}>
        <SoundFace
          entry={entry}
          clip={entry.main}
          {...(tried?.entry === entry ? { status, onPress: toggle } : { onPress: () => hear(entry.main) })}
        />
        <IconButton variant="raised" icon={Plus} label={choosing(entry)} onPress={() => onChoose(entry.main)} />
      </View>
    </>
  );

  return (
    <Sheet tall open title={t('sounds.chooser.title')} onClose={onClose}>
      <SearchAndShelves browsing={browsing} />
      <SoundList
        browsing={browsing}
        isLoading={isLoading}
        notice={isOutOfReach && <LibraryTrouble library={library} />}
        renderEntry={silent ? renderSilent : renderAudible}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 11 } });
