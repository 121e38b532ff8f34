import type { AudioRecorder, RecordingInput } from 'expo-audio';
import { Platform } from 'react-native';
import { i18n } from '@/locales';

const BUILT_IN = 'MicrophoneBuiltIn';

/** expo-audio does not list Android's USB microphones, so only the system's own choice reaches one. */
const AUTOMATIC = 'automatic';

/** Android calls each microphone but a Bluetooth one by the phone's model, and numbers them anew as they connect. */
function onAndroid({ uid, type, name }: RecordingInput) {
  const id = `${type} ${name}`;
  if (type === BUILT_IN) return { uid, id, name: i18n.t('recorder.inputs.builtIn') };
  return { uid, id, name: type === 'MicrophoneWired' ? i18n.t('recorder.inputs.wired') : name };
}

function chooseOnAndroid(native: AudioRecorder, wanted?: string) {
  const all = native.getAvailableInputs().map(onAndroid);
  const distinct = all.filter((input) => input === all.find(({ id }) => id === input.id));
  const chosen = distinct.find(({ id }) => id === wanted);
  if (chosen) native.setInput(chosen.uid);
  return {
    microphones: [{ id: AUTOMATIC, name: i18n.t('recorder.inputs.automatic') }, ...distinct],
    microphoneId: chosen?.id ?? AUTOMATIC,
  };
}

async function chooseOnIos(native: AudioRecorder, wanted?: string) {
  const microphones = native.getAvailableInputs().map(({ uid, name }) => ({ id: uid, name }));
  const chosen = microphones.find(({ id }) => id === wanted);
  if (chosen) native.setInput(chosen.id);
  return { microphones, microphoneId: chosen?.id ?? (await native.getCurrentInput()).uid };
}

const NO_CHOICE = { microphones: [], microphoneId: undefined };

/** Lists a phone's microphones, and uses the wanted one if it is among them. Where that fails, the system chooses. */
export async function chooseInput(native: AudioRecorder, wanted?: string) {
  try {
    if (Platform.OS !== 'android') return await chooseOnIos(native, wanted);
    return Platform.Version < 29 ? NO_CHOICE : chooseOnAndroid(native, wanted);
  } catch {
    return NO_CHOICE;
  }
}

/** On Android a chosen Bluetooth headset keeps the sound of a call until another microphone is chosen. */
export function releaseInput(native: AudioRecorder) {
  const builtIn = Platform.OS === 'android' && native.getAvailableInputs().find(({ type }) => type === BUILT_IN);
  if (builtIn) native.setInput(builtIn.uid);
}
