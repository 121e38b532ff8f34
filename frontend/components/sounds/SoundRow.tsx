import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import type { PreviewState } from '@/services/preview/preview';
import type { Clip } from '@/services/sounds/clips';
import type { Entry } from '@/services/sounds/entries';
import { toggleFavourite, useSoundChoices } from '@/stores/sound-choices';
import { makeStyles, radius, space, useColors } from '@/theme';
import { colorOfClip } from './artwork';
import { SoundFace } from './SoundFace';

interface Props {
  entry: Entry;
  clip: Clip;
  divided: boolean;
  swapping: boolean;
  onPress: (clip: Clip) => void;
  onAdd: (clip: Clip) => void;
  /** Opens the row into a card. */
  open?: { status: PreviewState['status']; action: ReactNode; details: ReactNode };
}

/** One component draws the row and the card, so that the keyboard's focus stays on it as it opens. */
export const SoundRow = memo(function SoundRow({ entry, clip, divided, swapping, onPress, onAdd, open }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const color = colorOfClip(clip);
  const borderColor = useColors()[color];
  const isFavourite = useSoundChoices(({ favourites }) => favourites.includes(entry.key));
  const { name } = clip;
  return (
    <View style={open ? [styles.card, { borderColor }] : [styles.row, divided && styles.divided]}>
      <View style={[styles.line, open && styles.cardLine]}>
        <SoundFace entry={entry} clip={clip} status={open?.status} onPress={() => onPress(clip)} />
        <IconButton
          icon={Heart}
          label={t(isFavourite ? 'sounds.unfavourite' : 'sounds.favourite', { name })}
          color={isFavourite ? color : undefined}
          filled={isFavourite}
          onPress={() => void toggleFavourite(entry.key)}
        />
        {open ? (
          open.action
        ) : (
          <IconButton
            variant="raised"
            icon={swapping ? ArrowLeftRight : Plus}
            iconSize={swapping ? 17 : 20}
            label={t(swapping ? 'sounds.swapFor' : 'sounds.add', { name })}
            style={styles.add}
            onPress={() => onAdd(clip)}
          />
        )}
      </View>
      {open?.details}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  row: { paddingVertical: 11, borderTopWidth: 1, borderTopColor: 'transparent' },
  divided: { borderTopColor: colors.border },
  card: {
    marginVertical: 2,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  cardLine: { marginRight: -10 },
  add: { marginRight: -space.xs },
}));
