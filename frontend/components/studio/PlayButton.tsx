import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';

interface Props {
  label: string;
  playing: boolean;
  size: number;
  disabled?: boolean;
  onPress: () => void;
}

export function PlayButton({ label, playing, ...button }: Props) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={playing ? Pause : Play}
      label={playing ? t('studio.pause') : label}
      variant="accent"
      filled
      {...button}
    />
  );
}
