import type { PlayableEpisode } from '@mynah/core/api/catalog';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLove } from '@/hooks/useLove';
import { makeStyles, radius, space, tint } from '@/theme';

export function LoveButton({ episode }: { episode: PlayableEpisode }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { loved, loveCount: count, toggle } = useLove(episode);
  const ink = loved ? 'danger' : 'text';
  return (
    <Touchable
      role="switch"
      aria-checked={loved}
      aria-label={t('social.love', { count })}
      style={[styles.button, loved && styles.loved]}
      onPress={toggle}
    >
      <Icon icon={Heart} size={18} color={ink} filled={loved} />
      <Text variant="strong" color={ink} tabular>
        {t('social.number', { count })}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: space.md,
    paddingRight: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  loved: { backgroundColor: tint(colors.danger, 0.08), borderColor: tint(colors.danger, 0.25) },
}));
