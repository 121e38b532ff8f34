import type { DistributionStatus } from '@mynah/core/api/distribution';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { MainButton } from '@/components/ui/MainButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useChangeReach } from '@/hooks/useDistribution';
import { distributionApi } from '@/services/api/distribution';
import { toast } from '@/stores/toast';
import { space } from '@/theme';
import type { TabProps } from './tab-props';

/** The screen's main action. `onFormsLeft` gets the platforms that only the creator can submit to. */
export function Everywhere({ podcast, reach, onFormsLeft }: TabProps & { onFormsLeft: (platforms: string[]) => void }) {
  const { t } = useTranslation();
  const change = useChangeReach(podcast.id);

  const thatAre = (status: DistributionStatus) => reach.platforms.filter((each) => each.status === status);
  const [live, submitted, all] = [thatAre('live').length, thatAre('submitted').length, reach.platforms.length];
  const progress = t('distribution.everywhere.progress', { live, submitted, left: all - live - submitted });
  const waiting = thatAre('not_submitted').filter(({ delivery }) => delivery !== 'sending');
  const forms = waiting.filter(({ method }) => method === 'form').map(({ platform }) => platform);
  const sendable = waiting.length - forms.length;
  const invitation = sendable > 0 ? 'message' : 'byHand';
  const outcome = thatAre('rejected').length > 0 ? 'rejected' : 'done';

  function onSuccess() {
    if (sendable > 0) toast(t('distribution.everywhere.started', { count: sendable }));
    onFormsLeft(forms);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <IconDisc icon={RadioTower} size={48} />
        <View style={styles.words}>
          <Text variant="title" role="heading" aria-level={2}>
            {t('distribution.everywhere.title')}
          </Text>
          <Text variant="summary">{progress}</Text>
        </View>
      </View>
      <ProgressBar label={progress} value={(live + submitted) / all} height={6} />
      <Text color="secondary">{t(`distribution.everywhere.${waiting.length > 0 ? invitation : outcome}`)}</Text>
      {waiting.length > 0 && (
        <MainButton
          icon={Send}
          label={t('distribution.everywhere.action')}
          loading={change.isPending}
          disabled={podcast.publishedCount === 0}
          onPress={() => change.mutate(() => distributionApi.submitEverywhere(podcast.id), { onSuccess })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
