import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Cover } from '@/components/ui/Cover';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { playNext } from '@/services/player/controls';
import { usePlayer } from '@/stores/player';
import { makeStyles, radius, space } from '@/theme';

export function UpNext() {
  const styles = useStyles();
  const { t } = useTranslation();
  const next = usePlayer(({ upNext }) => upNext[0]);
  if (!next) return null;
  return (
    <Touchable aria-label={t('player.playNext', { title: next.title })} style={styles.row} onPress={playNext}>
      <Cover url={next.coverUrl} size={36} />
      <View style={styles.words}>
        <Text variant="overline" align="left">
          {t('player.upNext')}
        </Text>
        <Text variant="label" align="left" numberOfLines={1}>
          {next.title}
        </Text>
      </View>
      <Icon icon={SkipForward} size={18} color="text" filled />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: 6,
    paddingRight: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
}));
