import ListMusic from 'lucide-react-native/icons/list-music';
import { View } from 'react-native';
import { Cover } from '@/components/ui/Cover';
import { Icon } from '@/components/ui/Icon';
import { makeStyles, radius, tint } from '@/theme';

/** The cover of a playlist's only show, or four tiles of its first shows. */
export function PlaylistCover({ urls, size }: { urls: string[]; size: number }) {
  const styles = useStyles();
  const [first, second, third = second, fourth = first] = urls;
  const tiles = second ? [first, second, third, fourth] : urls;
  const shape = { width: size, height: size, borderRadius: Math.min(size / 4, radius.xl) };
  return (
    <View aria-hidden style={[styles.frame, shape]}>
      {tiles.length === 0 && <Icon icon={ListMusic} size={size * 0.4} color="accent" />}
      {tiles.map((url, index) => (
        <View key={index} style={[styles.tile, index % 2 === 1 && styles.right, index > 1 && styles.lower]}>
          <Cover url={url} size={second ? size / 2 : size} borderRadius={0} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: tint(colors.accent, 0.13),
  },
  tile: { position: 'absolute', top: 0, left: 0 },
  right: { left: '50%' },
  lower: { top: '50%' },
}));
