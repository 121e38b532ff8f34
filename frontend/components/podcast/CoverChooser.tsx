import type { Podcast } from '@mynah/core/api/podcasts';
import { hasFeature } from '@mynah/core/plans';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Cover } from '@/components/ui/Cover';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/hooks/useOnline';
import { useChangePodcast } from '@/hooks/usePodcasts';
import { chooseCover } from '@/services/covers/sending';
import { openPaywall } from '@/stores/paywall';
import { toast, toastError } from '@/stores/toast';
import { useWaitingCovers } from '@/stores/waiting-covers';
import { makeStyles, radius, space, useColors } from '@/theme';

/** A cover is saved as soon as it is chosen, apart from the form around it. */
export function CoverChooser({ podcast: { id, coverId, coverUrl, plan } }: { podcast: Podcast }) {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useTranslation();
  const change = useChangePodcast(id);
  const isWaiting = useWaitingCovers(({ covers }) => covers.some(({ podcastId }) => podcastId === id));
  const progress = useOnline() ? 'podcastEditor.coverSending' : 'podcastEditor.coverWaiting';

  async function remove() {
    await change.mutateAsync({ coverId: null });
    const undo = () => void change.mutateAsync({ coverId }).catch(toastError);
    toast(t('podcastEditor.coverRemoved'), { label: t('common.undo'), onPress: undo });
  }

  return (
    <View style={styles.chooser}>
      <View style={styles.row}>
        <View>
          <Cover url={coverUrl} size={112} />
          {isWaiting && (
            <ActivityIndicator aria-hidden color={colors.onRecord} style={[StyleSheet.absoluteFill, styles.veil]} />
          )}
        </View>
        <View style={styles.side}>
          <Text variant="summary" role="status">
            {t(isWaiting ? progress : 'podcastEditor.coverHint')}
          </Text>
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              icon={ImagePlus}
              label={t('podcastEditor.chooseCover')}
              onPress={() => void chooseCover(id).catch(toastError)}
            />
            {coverId && !isWaiting && (
              <Button
                variant="plain"
                label={t('podcastEditor.removeCover')}
                onPress={() => void remove().catch(toastError)}
              />
            )}
          </View>
        </View>
      </View>
      {!hasFeature(plan, 'plain_cover') && (
        <Notice
          color="secondary"
          icon={Sparkles}
          message={t('podcastEditor.watermark')}
          action={{ label: t('plans.seePro'), onPress: () => openPaywall('plain_cover') }}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  chooser: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  veil: { borderRadius: radius.lg, backgroundColor: colors.scrim },
  side: { flex: 1, gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
}));
