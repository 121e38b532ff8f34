import { remove } from '@mynah/core/arrangement/placing';
import { timelineOf } from '@mynah/core/arrangement/timeline';
import { holds } from '@mynah/core/audio/stretch';
import { i18n } from '@/locales';
import { editDraft } from '@/services/drafts/editing';
import { draftOf } from '@/services/drafts/workspace';
import type { Preview } from '@/services/preview/preview';
import { toastEdit } from '@/services/sounds/adding';
import { titleOf } from './segment-look';
import type { Edit, Studio } from './studio-context';
import type { Opened } from './usePane';

export function studioActions(episodeId: string, preview: Preview, open: (opened: Opened) => void): Studio {
  const segments = () => draftOf(episodeId)?.segments ?? [];

  function edit(change: Edit, done?: string) {
    if (!editDraft(episodeId, change)) return false;
    if (done) toastEdit(episodeId, done);
    return true;
  }

  return {
    episodeId,
    preview,
    edit,
    editField(change, field) {
      const edited = change(segments());
      editDraft(episodeId, () => edited, { coalesce: field });
    },
    remove: (segment) => edit((all) => remove(all, segment.id), i18n.t('studio.removed', { name: titleOf(segment) })),
    openEditor(id) {
      const slot = timelineOf(segments()).byId.get(id);
      if (slot && !holds(slot, preview.positionMs)) preview.seek(slot.startMs);
      preview.pause();
      open({ id });
    },
    openSwap: (id) => open({ id, swapping: true }),
  };
}
