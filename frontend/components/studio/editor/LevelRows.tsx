import { useTranslation } from 'react-i18next';
import { SliderRow } from '@/components/ui/SliderRow';
import type { Levels } from '@/services/sounds/placement';

const STEP_MS = 100;
const LONGEST_MS = 10_000;

interface FadeProps {
  label: string;
  valueMs: number;
  /** The longest fade that the audio has room for. */
  roomMs?: number;
  onChange: (ms: number) => void;
}

export function FadeRow({ label, valueMs, roomMs = LONGEST_MS, onChange }: FadeProps) {
  const { t } = useTranslation();
  const max = Math.ceil(Math.min(roomMs, LONGEST_MS) / STEP_MS) * STEP_MS;
  return (
    <SliderRow
      label={label}
      value={Math.min(valueMs, max)}
      max={max}
      step={STEP_MS}
      format={(ms) => t('units.seconds', { seconds: Math.round(ms / 100) / 10 })}
      onCommit={onChange}
    />
  );
}

interface Props extends Pick<FadeProps, 'roomMs'> {
  levels: Levels;
  onChange: (change: Partial<Levels>) => void;
}

export function LevelRows({ levels, roomMs, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <SliderRow
        label={t('editor.volume')}
        value={Math.round(levels.volume * 100)}
        max={100}
        step={1}
        format={(percent) => t('editor.percent', { share: percent / 100 })}
        onCommit={(percent) => onChange({ volume: percent / 100 })}
      />
      <FadeRow
        label={t('editor.fadeIn')}
        valueMs={levels.fadeInMs}
        roomMs={roomMs}
        onChange={(fadeInMs) => onChange({ fadeInMs })}
      />
      <FadeRow
        label={t('editor.fadeOut')}
        valueMs={levels.fadeOutMs}
        roomMs={roomMs}
        onChange={(fadeOutMs) => onChange({ fadeOutMs })}
      />
    </>
  );
}
