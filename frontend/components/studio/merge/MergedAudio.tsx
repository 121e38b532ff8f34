import type { Merge } from '@mynah/core/api/episodes';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { takeAudioFocus } from '@/services/audio-focus';
import { files } from '@/services/files';
import { MergePlayer } from './MergePlayer';

/** A phone's share sheet does both. */
const SAVING =
  Platform.OS === 'web'
    ? ({ icon: Download, label: 'merge.save' } as const)
    : ({ icon: Share2, label: 'merge.share' } as const);

/** The finished MP3, to hear and to keep, around the step that comes next. */
export function MergedAudio({ title, merge, children }: { title: string; merge: Merge; children: ReactNode }) {
  const { t } = useTranslation();
  const { downloadUrl } = merge;
  const saving = useMutation({ mutationFn: (address: string) => files.saveAs(address, `${title}.mp3`) });
  useEffect(() => void takeAudioFocus(), []);
  if (!downloadUrl) return null;
  return (
    <>
      <MergePlayer merge={merge} />
      {children}
      <Button
        variant="secondary"
        icon={SAVING.icon}
        label={t(SAVING.label)}
        loading={saving.isPending}
        onPress={() => saving.mutate(downloadUrl)}
      />
    </>
  );
}
