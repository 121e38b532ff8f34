import { Image } from 'expo-image';
import Podcast from 'lucide-react-native/icons/podcast';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useCoverSource } from '@/hooks/useCoverSource';
import { makeStyles, radius } from '@/theme';
import { Icon } from './Icon';

/** A cover this large shows its smallest copy, which a row or the mini player has fetched, until the sharp one arrives. */
const LARGE = 200;

interface Props {
  url: string | undefined;
  size: number;
  borderRadius?: number;
}

/** A podcast's square picture. Its title always stands beside it, so screen readers skip it. */
export function Cover({ url, size, borderRadius = size < 56 ? radius.md : radius.lg }: Props) {
  const styles = useStyles();
  const source = useCoverSource(url, PixelRatio.getPixelSizeForLayoutSize(size));
  const smallest = useCoverSource(size >= LARGE ? url : undefined, 0);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius }]}>
      <Icon icon={Podcast} size={Math.round(size * 0.4)} color="border" />
      <Image
        source={source}
        placeholder={smallest && { uri: smallest }}
        placeholderContentFit="cover"
        recyclingKey={url}
        accessibilityLabel=""
        cachePolicy="memory-disk"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.raised },
}));
