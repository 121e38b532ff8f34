import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

export const STAGE_LOOKS = {
  waiting: { icon: CloudUpload, color: 'accent' },
  running: { icon: AudioLines, color: 'accent' },
  done: { icon: CircleCheck, color: 'accent' },
  stale: { icon: RefreshCw, color: 'effects' },
  failed: { icon: CircleAlert, color: 'danger' },
} as const;
