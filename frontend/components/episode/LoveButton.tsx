import type { PlayableEpisode } from '@mynah/core/api/catalog';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useLove } from '@/hooks/useLove';
import { space } from '@/theme';

const snug = { paddingHorizontal: space.md };

export function LoveButton({ episode }: { episode: PlayableEpisode }) {
  const { t } = useTranslation();
  const { loved, loveCount: count, toggle } = useLove(episode);
  return (
    <Button
      role="switch"
      aria-checked={loved}
      aria-label={t('social.love', { count })}
      variant={loved ? 'danger' : 'secondary'}
      leading={<Icon icon={Heart} size={18} color={loved ? 'danger' : 'text'} filled={loved} />}
      label={t('social.number', { count })}
      style={snug}
      onPress={toggle}
    />
  );
}
