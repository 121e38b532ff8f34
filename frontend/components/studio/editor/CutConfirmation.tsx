import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';
import { formatExact } from '../segment-look';
import { finishTyping } from './TimeField';

interface Props {
  lengthMs: number;
  onCancel: () => void;
  onConfirm: () => void;
}

export function CutConfirmation({ lengthMs, onCancel, onConfirm }: Props) {
  const { t } = useTranslation();
  return (
    <Card outline="danger" style={styles.card}>
      <Text variant="summary" role="status">
        {t('editor.cutHint')}
      </Text>
      <View onTouchStart={finishTyping} style={styles.buttons}>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        <Button
          icon={Scissors}
          label={t('editor.cutConfirm', { length: formatExact(lengthMs) })}
          style={styles.main}
          onPress={onConfirm}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  buttons: { flexDirection: 'row', gap: space.sm },
  main: { flex: 1 },
});
