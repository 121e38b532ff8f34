import type { Arrangement, Segment } from '@mynah/core/arrangement/segment';
import { adjust } from '@mynah/core/arrangement/settings';
import { pauseCuts, pauseShortening, restorePauses, shortenPauses } from '@mynah/core/arrangement/shaping';
import type { Source } from '@mynah/core/audio/source';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui/Switch';
import { useCleaning } from '@/hooks/useCleaning';
import { errorMessage } from '@/utils/errors';
import { formatLength } from '../segment-look';
import { useStudio } from '../studio-context';

interface Props {
  segments: Arrangement;
  segment: Segment;
  source: Source;
}

/** The three ways to clean up a take. Each can be switched off again. */
export function VoiceSwitches({ segments, segment, source }: Props) {
  const { t } = useTranslation();
  const { edit } = useStudio();
  const { id } = segment;
  const cleaning = useCleaning(source.id);
  const { cuts, savedMs } = pauseShortening(segments, id, source);
  const shortened = pauseCuts(segment).length > 0;

  function noiseHint() {
    if (!segment.reduceNoise || !cleaning) return t('editor.reduceNoiseHint');
    return cleaning.state === 'failed' ? errorMessage(cleaning.error) : t(`editor.cleaning.${cleaning.state}`);
  }

  function pausesHint() {
    if (cuts.length > 0) return t('editor.longPauses', { count: cuts.length, saved: formatLength(savedMs) });
    // An import's pauses are not known until the server has measured it.
    return source.levels ? t('editor.noPauses') : undefined;
  }

  return (
    <>
      <SwitchRow
        divided
        label={t('editor.reduceNoise')}
        subtitle={noiseHint()}
        value={!!segment.reduceNoise}
        onChange={(reduceNoise) => edit((all) => adjust(all, id, { reduceNoise }))}
      />
      <SwitchRow
        divided
        label={t('editor.shortenPauses')}
        subtitle={pausesHint()}
        value={shortened}
        disabled={!shortened && cuts.length === 0}
        onChange={(on) => edit((all) => (on ? shortenPauses(all, id, source) : restorePauses(all, id)))}
      />
      <SwitchRow
        divided
        label={t('editor.evenVoices')}
        subtitle={t('editor.evenVoicesHint')}
        value={!!segment.evenVoices}
        onChange={(evenVoices) => edit((all) => adjust(all, id, { evenVoices }))}
      />
    </>
  );
}
