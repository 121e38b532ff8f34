import type { Segment } from '@mynah/core/arrangement/segment';
import { ownCuts, uncut } from '@mynah/core/arrangement/shaping';
import { formatClock } from '@mynah/core/clock';
import Flag from 'lucide-react-native/icons/flag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { formatExact } from '../segment-look';
import { useStudio } from '../studio-context';

function Chips({ title, children }: { title: string; children: ReactElement[] }) {
  if (children.length === 0) return null;
  return (
    <View>
      <SectionLabel title={title} />
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

/** The marks made while recording, to jump to, and the parts cut out, to put back. */
export function MarksAndCuts({ segment, onGoTo }: { segment: Segment; onGoTo: (sourceMs: number) => void }) {
  const { t } = useTranslation();
  const { edit } = useStudio();
  const { id, marks = [] } = segment;
  return (
    <>
      <Chips title={t('editor.marks')}>
        {marks.map((ms, index) => {
          const time = formatClock(ms);
          return (
            <Chip
              key={index}
              icon={Flag}
              label={time}
              aria-label={t('editor.goToMark', { time })}
              onPress={() => onGoTo(ms)}
            />
          );
        })}
      </Chips>
      <Chips title={t('editor.cuts')}>
        {ownCuts(segment).map((cut) => {
          const stretch = t('editor.stretch', { from: formatExact(cut.startMs), to: formatExact(cut.endMs) });
          return (
            <Chip
              key={stretch}
              icon={Undo2}
              label={stretch}
              aria-label={t('editor.putBack', { stretch })}
              onPress={() => edit((all) => uncut(all, id, cut), t('editor.putBack', { stretch }))}
            />
          );
        })}
      </Chips>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginBottom: -4 },
});
