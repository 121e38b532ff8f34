import type { AiRun, AiTask } from '@mynah/core/api/ai';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useAiAction } from '@/hooks/useAi';
import { space, useColors } from '@/theme';

export function AiProgress({ episodeId, task, run }: { episodeId: string; task: AiTask; run: AiRun }) {
  const { t } = useTranslation();
  const stop = useAiAction('dismiss', episodeId, task);
  const { progress } = run;
  const step = t(`ai.steps.${run.step ?? 'transcribing'}`);
  return (
    <Card style={styles.card}>
      <ActivityIndicator color={useColors().accent} aria-hidden />
      <View style={styles.words}>
        <Text variant="label" tabular>
          {progress > 0 ? t('ai.progress', { step, progress }) : step}
        </Text>
        <ProgressBar label={step} value={progress} />
        <Text variant="caption">{t('ai.goesOn')}</Text>
      </View>
      <IconButton icon={X} label={t(`ai.stop.${task}`)} disabled={stop.isPending} onPress={() => stop.mutate()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.xs },
  words: { flex: 1, gap: 6, marginLeft: space.sm },
});
