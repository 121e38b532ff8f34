import { cutOut } from '@mynah/core/arrangement/shaping';
import { toEpisodeMs, type Slot } from '@mynah/core/arrangement/timeline';
import type { Stretch } from '@mynah/core/audio/stretch';
import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';
import { formatExact } from '../segment-look';
import { useStudio } from '../studio-context';
import { finishTyping } from './TimeField';

interface Props {
  slot: Slot;
  cut: Stretch;
  onClose: () => void;
}

export function CutConfirmation({ slot, cut, onClose }: Props) {
  const { t } = useTranslation();
  const { edit } = useStudio();
  const length = formatExact(toEpisodeMs(slot, cut.endMs) - toEpisodeMs(slot, cut.startMs));
  return (
    <Footer>
      <Text variant="summary" role="status">
        {t('editor.cutHint')}
      </Text>
      <View onTouchStart={finishTyping} style={styles.buttons}>
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button
          icon={Scissors}
          label={t('editor.cutConfirm', { length })}
          style={styles.main}
          onPress={() => edit((all) => cutOut(all, slot.segment.id, cut)) && onClose()}
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  main: { flex: 1 },
});
