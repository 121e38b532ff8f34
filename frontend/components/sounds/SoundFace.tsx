import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PreviewState } from '@/services/preview/preview';
import type { Clip } from '@/services/sounds/clips';
import type { Entry } from '@/services/sounds/entries';
import { radius, space, useColors } from '@/theme';
import { artworkOf } from './artwork';
import { describeClip } from './describe';
import { Gradient } from './Gradient';

interface Props {
  entry: Entry;
  clip: Clip;
  status?: PreviewState['status'];
  onPress: () => void;
}

/** A sound's picture and name, which play and pause it. */
export function SoundFace({ entry, clip, status = 'paused', onPress }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t(status === 'paused' ? 'sounds.play' : 'sounds.pause', { name: clip.name });
  const description = describeClip(clip, entry);
  return (
    <Touchable aria-label={label} accessibilityHint={description} feedback="fade" style={styles.face} onPress={onPress}>
      <Gradient artwork={artworkOf(clip.category, entry.shelf)} style={styles.picture}>
        {status === 'waiting' ? (
          <ActivityIndicator color={colors.onRecord} aria-hidden />
        ) : (
          <Icon icon={status === 'playing' ? Pause : Play} color="onRecord" />
        )}
      </Gradient>
      <View style={styles.words}>
        <Text variant="strong" size={15} align="left" numberOfLines={2}>
          {clip.name}
        </Text>
        <Text variant="caption" align="left">
          {description}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: radius.md },
  picture: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
  words: { flex: 1 },
});
