import type { Segment } from '@mynah/core/arrangement/segment';
import { adjust } from '@mynah/core/arrangement/settings';
import { useTranslation } from 'react-i18next';
import { SliderRow } from '@/components/ui/SliderRow';
import { useStudio } from '../studio-context';

const STEP_MS = 100;
const LONGEST_MS = 10_000;
const LABELS = { fadeInMs: 'editor.fadeIn', fadeOutMs: 'editor.fadeOut', overlapMs: 'editor.crossfade' } as const;

interface Props {
  segment: Segment;
  /** The longest fade that the audio has room for. */
  roomMs?: number;
}

export function FadeSlider({ segment, setting, roomMs = LONGEST_MS }: Props & { setting: keyof typeof LABELS }) {
  const { t } = useTranslation();
  const { edit } = useStudio();
  const max = Math.ceil(Math.min(roomMs, LONGEST_MS) / STEP_MS) * STEP_MS;
  return (
    <SliderRow
      label={t(LABELS[setting])}
      value={Math.min(segment[setting] ?? 0, max)}
      max={max}
      step={STEP_MS}
      format={(ms) => t('units.seconds', { seconds: Math.round(ms / 100) / 10 })}
      onCommit={(ms) => edit((all) => adjust(all, segment.id, { [setting]: ms }))}
    />
  );
}

export function LevelSliders(props: Props) {
  const { t } = useTranslation();
  const { edit } = useStudio();
  const { id, volume } = props.segment;
  return (
    <>
      <SliderRow
        label={t('editor.volume')}
        value={Math.round(volume * 100)}
        max={100}
        step={1}
        format={(percent) => t('editor.percent', { share: percent / 100 })}
        onCommit={(percent) => edit((all) => adjust(all, id, { volume: percent / 100 }))}
      />
      <FadeSlider {...props} setting="fadeInMs" />
      <FadeSlider {...props} setting="fadeOutMs" />
    </>
  );
}
