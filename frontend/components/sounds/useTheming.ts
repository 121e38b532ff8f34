import type { Podcast } from '@mynah/core/api/podcasts';
import type { Arrangement } from '@mynah/core/arrangement/segment';
import { removeTheme } from '@mynah/core/arrangement/theme';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/components/ui/Button';
import { editDraft } from '@/services/drafts/editing';
import { toastEdit } from '@/services/sounds/adding';
import type { Clip } from '@/services/sounds/clips';
import type { Entry } from '@/services/sounds/entries';
import { showTheme } from '@/services/sounds/podcast-theme';
import { addTheme, themeClipsOf, themePieceOf, type ThemeClips } from '@/services/sounds/theme';
import { queueAction } from '@/stores/outbox';
import { noteRecent } from '@/stores/sound-choices';
import { toast } from '@/stores/toast';

interface Options {
  episodeId: string;
  podcastId: string;
  podcast: Podcast | undefined;
  segments: Arrangement;
  clips: readonly Clip[];
  onAdded: () => void;
}

/** The episode's theme, and the one that its podcast remembers for new episodes. */
export function useTheming({ episodeId, podcastId, podcast, segments, clips, onAdded }: Options) {
  const { t } = useTranslation();
  const remembered = podcast?.themePiece ?? null;
  const restore = () => remember(remembered);

  function remember(themePiece: string | null) {
    const choice = { id: podcastId, themePiece };
    showTheme(choice);
    void queueAction('theme', podcastId, choice);
  }

  function add({ key, main }: Entry, theme: ThemeClips) {
    if (!addTheme(episodeId, theme)) return;
    remember(main.piece ?? null);
    void noteRecent(key);
    toastEdit(episodeId, t('sounds.theme.added', { name: main.name }), restore);
    onAdded();
  }

  function remove() {
    if (editDraft(episodeId, removeTheme)) toastEdit(episodeId, t('sounds.theme.removed'));
  }

  function forget() {
    remember(null);
    toast(t('sounds.theme.forgotten'), { label: t('common.undo'), onPress: restore });
  }

  function buttonFor(entry: Entry): ButtonProps | undefined {
    const theme = themeClipsOf(entry.clips, entry.main.piece);
    if (!theme) return undefined;
    return entry.main.piece === themePieceOf(segments, entry.clips)
      ? { icon: X, label: t('sounds.theme.remove'), onPress: remove }
      : { icon: WandSparkles, label: t('sounds.theme.use'), onPress: () => add(entry, theme) };
  }

  return { rememberedName: themeClipsOf(clips, remembered)?.intro.name, forget, buttonFor };
}
