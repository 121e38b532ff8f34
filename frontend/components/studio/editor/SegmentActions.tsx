import { move, putUnderVoice } from '@mynah/core/arrangement/placing';
import { isVoice, type Segment } from '@mynah/core/arrangement/segment';
import { adjust } from '@mynah/core/arrangement/settings';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Layers2 from 'lucide-react-native/icons/layers-2';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SaveSoundSheet } from '@/components/sounds/SaveSoundSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Segmented } from '@/components/ui/Segmented';
import { useStudio } from '../studio-context';
import { Group } from './EditorFrame';

const FILE_KINDS = ['upload', 'music', 'sfx'] as const;

/** Lets the creator say what an imported file is, which decides how loud it plays. */
export function FileKind({ segment: { id, kind, clipId } }: { segment: Segment }) {
  const { t } = useTranslation();
  const { edit } = useStudio();
  if (kind === 'recording' || clipId) return null;
  return (
    <View>
      <SectionLabel title={t('editor.fileIs')} />
      <Segmented
        label={t('editor.fileIs')}
        options={FILE_KINDS.map((value) => ({ value, label: t(`editor.fileKinds.${value}`) }))}
        value={kind}
        onChange={(chosen) => edit((all) => adjust(all, id, { kind: chosen }))}
      />
    </View>
  );
}

interface Props {
  segment: Segment;
  index: number;
  count: number;
  onRename: () => void;
}

export function SegmentActions({ segment, index, count, onRename }: Props) {
  const { t } = useTranslation();
  const { edit, openSwap } = useStudio();
  const [saving, setSaving] = useState(false);
  const { id, name, kind } = segment;
  const moveBy = (places: number) => edit((all) => move(all, id, index + places));
  const unname = () => edit((all) => adjust(all, id, { name: undefined }));
  return (
    <Group>
      <ListRow
        icon={Pencil}
        title={name ? t('common.rename') : t('editor.nameIt')}
        subtitle={t('editor.nameHint')}
        onPress={onRename}
        actions={!!name && <IconButton icon={X} label={t('editor.unname')} onPress={unname} />}
      />
      <ListRow
        divided
        icon={ListOrdered}
        title={t('editor.order')}
        subtitle={t('reorder.place', { place: index + 1, total: count })}
        actions={
          <>
            <IconButton
              variant="raised"
              icon={ArrowUp}
              label={t('reorder.earlier')}
              disabled={index === 0}
              onPress={() => moveBy(-1)}
            />
            <IconButton
              variant="raised"
              icon={ArrowDown}
              label={t('reorder.later')}
              disabled={index === count - 1}
              onPress={() => moveBy(1)}
            />
          </>
        }
      />
      {!isVoice(segment) && (
        <ListRow
          divided
          icon={Layers2}
          title={t('editor.putUnder')}
          subtitle={t(kind === 'music' ? 'editor.putUnderHint.music' : 'editor.putUnderHint.sfx')}
          onPress={() => edit((all) => putUnderVoice(all, id))}
        />
      )}
      {segment.clipId ? (
        <ListRow
          divided
          icon={ArrowLeftRight}
          title={t('editor.swap')}
          subtitle={t('editor.swapHint')}
          onPress={() => openSwap(id)}
        />
      ) : (
        <ListRow
          divided
          icon={BookmarkPlus}
          title={t('editor.saveSound')}
          subtitle={t('editor.saveSoundHint')}
          onPress={() => setSaving(true)}
        />
      )}
      <SaveSoundSheet segment={saving ? segment : undefined} onClose={() => setSaving(false)} />
    </Group>
  );
}
