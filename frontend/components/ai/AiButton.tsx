import { AI_RUNS_A_DAY, type AiRun, type AiTask } from '@mynah/core/api/ai';
import { upgradeReasonOf } from '@mynah/core/plans';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAiAction } from '@/hooks/useAi';
import { i18n } from '@/locales';
import { ApiError, hasStatus, isTemporary } from '@/services/api/api-error';
import { space } from '@/theme';
import { errorMessage } from '@/utils/errors';
import { AiProgress } from './AiProgress';

interface Props {
  episodeId: string;
  task: AiTask;
  /** Missing until it has loaded. */
  run?: AiRun;
  label: string;
  onStarted?: () => void;
}

function whyNotStarted(error: unknown) {
  // The Paywall has opened, and says it.
  if (error instanceof ApiError && upgradeReasonOf(error.code)) return undefined;
  if (hasStatus(error, 429)) return i18n.t('ai.usedUp', { most: AI_RUNS_A_DAY });
  return isTemporary(error) ? i18n.t('ai.failed') : errorMessage(error);
}

function whyFailed(run?: AiRun) {
  if (run?.status !== 'error') return undefined;
  return run.reasonCode === 'no_speech' ? `${i18n.t('ai.noSpeech')}\n${i18n.t('ai.failed')}` : i18n.t('ai.failed');
}

/** Starts an AI task, and gives way to its progress while it runs. */
export function AiButton({ episodeId, task, run, label, onStarted }: Props) {
  const { t } = useTranslation();
  const start = useAiAction('start', episodeId, task);
  if (run?.available === false) return <Text variant="caption">{t(`ai.unavailable.${task}`)}</Text>;
  if (run?.status === 'pending') return <AiProgress episodeId={episodeId} task={task} run={run} />;

  const left = run?.runsLeft ?? AI_RUNS_A_DAY;
  return (
    <>
      <Notice message={start.error ? whyNotStarted(start.error) : whyFailed(run)} />
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon={Sparkles}
          label={label}
          loading={start.isPending}
          style={styles.button}
          onPress={() => start.mutate(undefined, { onSuccess: onStarted })}
        />
        {left < AI_RUNS_A_DAY && <Text variant="caption">{t('ai.runsLeft', { left, most: AI_RUNS_A_DAY })}</Text>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md, rowGap: space.xs },
  button: { flexShrink: 1 },
});
