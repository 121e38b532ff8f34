import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { RecordingSession } from '@/services/recorder/session';
import { useRecorderChoices } from '@/stores/recorder';

const shrink = { flexShrink: 1 };

export function MicrophoneChoice({ session }: { session: RecordingSession }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const capture = useStore(session.store, (state) => state.capture);
  if (!capture?.microphones.length) return null;
  const { microphones, microphoneId } = capture;
  const name = microphones.find(({ id }) => id === microphoneId)?.name;

  function offer() {
    session.wait();
    setChoosing(true);
  }

  function choose(id: string) {
    useRecorderChoices.setState({ microphoneId: id });
    session.open('ready');
  }

  return (
    <>
      <Chip
        label={name ? t('recorder.chooseMicrophone', { name }) : t('recorder.microphone')}
        icon={Mic}
        style={shrink}
        onPress={offer}
      />
      <OptionSheet
        label={t('recorder.microphone')}
        options={microphones.map((microphone) => ({ value: microphone.id, label: microphone.name }))}
        value={microphoneId}
        onChange={choose}
        open={choosing}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
