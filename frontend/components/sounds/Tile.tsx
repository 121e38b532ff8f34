import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles, radius, space } from '@/theme';
import type { Artwork } from './artwork';
import { Gradient } from './Gradient';

/** A longer name takes a second line, and the picture makes room. */
const LONGEST_LINE = 12;

/** Breaks a long name at the space nearest to its middle. The tile is as wide as the longer line. */
function linesOf(label: string) {
  const offCentre = (at: number) => Math.abs(at - label.length / 2);
  const [at] = [...label.matchAll(/ /g)].map(({ index }) => index).sort((a, b) => offCentre(a) - offCentre(b));
  return at && label.length > LONGEST_LINE ? [label.slice(0, at), label.slice(at + 1)] : [label];
}

interface Props {
  label: string;
  artwork: Artwork;
  selected: boolean;
  onPress: () => void;
}

export function Tile({ label, artwork, selected, onPress }: Props) {
  const styles = useStyles();
  const lines = linesOf(label);
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={label}
      feedback="fade"
      style={styles.target}
      onPress={onPress}
    >
      <Gradient artwork={artwork} style={styles.tile}>
        <View style={styles.picture}>
          <Icon icon={artwork.icon} size={lines.length > 1 ? 38 : 50} color="onRecord" />
        </View>
        <Text variant="strong" color="onRecord" maxFontSizeMultiplier={1.1}>
          {lines.join('\n')}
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
  tile: {
    flexGrow: 1,
    minWidth: 112,
    minHeight: 76,
    padding: 10,
    paddingBottom: space.xl,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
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
