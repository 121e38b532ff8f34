import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLongWords } from '@/hooks/useHasLongWords';
import { makeStyles, radius, space } from '@/theme';
import type { Artwork } from './artwork';
import { Gradient } from './Gradient';

/** A longer name takes a second line, and the picture makes room. */
const LONGEST_LINE = 12;

interface Props {
  label: string;
  artwork: Artwork;
  selected: boolean;
  onPress: () => void;
}

export function Tile({ label, artwork, selected, onPress }: Props) {
  const styles = useStyles();
  const hasLongWords = useHasLongWords();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={label}
      feedback="fade"
      style={styles.target}
      onPress={onPress}
    >
      <Gradient artwork={artwork} style={[styles.tile, hasLongWords && styles.wide]}>
        <View style={styles.picture}>
          <Icon icon={artwork.icon} size={label.length > LONGEST_LINE ? 38 : 50} color="onRecord" />
        </View>
        <Text variant="strong" color="onRecord" maxFontSizeMultiplier={1.1} numberOfLines={3}>
          {label}
        </Text>
        {selected && (
          <View style={styles.ring}>
            <View style={styles.tick}>
              <Icon icon={Check} size={13} color="page" />
            </View>
          </View>
        )}
      </Gradient>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { borderRadius: radius.lg, outlineOffset: -2 },
  tile: { flexGrow: 1, width: 112, minHeight: 76, padding: 10, borderRadius: radius.lg, overflow: 'hidden' },
  wide: { width: 140 },
  picture: { position: 'absolute', right: 0, bottom: -6, opacity: 0.35 },
  ring: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    padding: space.xs + 2,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.text,
  },
  tick: { alignSelf: 'flex-start', padding: 2, borderRadius: radius.full, backgroundColor: colors.text },
}));
