import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useLibrary } from '@/hooks/useLibrary';
import type { Clip } from '@/services/sounds/clips';
import { entriesOf, type Entry } from '@/services/sounds/entries';
import { LibraryTrouble } from './LibraryTrouble';
import { SearchAndShelves } from './SearchAndShelves';
import { SoundFace } from './SoundFace';
import { SoundList } from './SoundList';
import { useAudition } from './useAudition';
import { useBrowsing } from './useBrowsing';

/** A sheet for picking one effect. It is open for as long as it is rendered. */
export function EffectChooser({ onChoose, onClose }: { onChoose: (clip: Clip) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const library = useLibrary();
  const { clips, isLoading, isOutOfReach } = library;
  const effects = useMemo(() => entriesOf(clips).filter(({ shelf }) => shelf === 'effects'), [clips]);
  const browsing = useBrowsing(effects, { firstShelf: 'effects', isOutOfReach });
  const { tried, status, hear, toggle } = useAudition(browsing.lines);

  const renderEntry = (entry: Entry, divided: boolean) => (
    <>
      {divided && <Divider />}
      <View style={styles.row}>
        <SoundFace
          entry={entry}
          clip={entry.main}
          {...(tried?.entry === entry ? { status, onPress: toggle } : { onPress: () => hear(entry.main) })}
        />
        <IconButton
          variant="raised"
          icon={Plus}
          label={t('sounds.chooser.choose', { name: entry.main.name })}
          onPress={() => onChoose(entry.main)}
        />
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
        renderEntry={renderEntry}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 11 } });
