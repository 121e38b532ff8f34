import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { iconOfClip } from '@/components/sounds/artwork';
import { EffectChooser } from '@/components/sounds/EffectChooser';
import { Icon } from '@/components/ui/Icon';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLibrary } from '@/hooks/useLibrary';
import type { RecordingSession } from '@/services/recorder/session';
import { BUNDLED_CLIPS, type Clip } from '@/services/sounds/clips';
import { DEFAULT_PADS, useRecorderChoices } from '@/stores/recorder';
import { makeStyles, radius, space } from '@/theme';

/** The library's own copy of a chosen clip is preferred, since a clip's audio can be replaced. */
function usePads(): Clip[] {
  const chosen = useRecorderChoices(({ pads }) => pads);
  const { clips } = useLibrary();
  return DEFAULT_PADS.flatMap((defaultId, pad) => {
    const clip = chosen[pad] ?? BUNDLED_CLIPS.find(({ id }) => id === defaultId);
    return clips.find(({ id }) => id === clip?.id) ?? clip ?? [];
  });
}

interface Props {
  session: RecordingSession;
  compact: boolean;
  /** Missing until there is a take to place a sound in. */
  onPlace: ((clip: Clip) => void) | undefined;
}

export function SoundPads({ session, compact, onPlace }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const clips = usePads();
  const [isChanging, setIsChanging] = useState(false);
  const [changedPad, setChangedPad] = useState<number>();

  function toggleChanging() {
    session.wait();
    setIsChanging(!isChanging);
  }

  function openChooser(pad: number) {
    session.rest();
    setChangedPad(pad);
  }

  function closeChooser() {
    session.open('ready');
    setChangedPad(undefined);
  }

  function replace(pad: number, clip: Clip) {
    useRecorderChoices.setState(({ pads }) => ({ pads: { ...pads, [pad]: clip } }));
    closeChooser();
    setIsChanging(false);
  }

  return (
    <View>
      <SectionLabel
        title={t('recorder.pads')}
        action={{ label: t(isChanging ? 'common.done' : 'recorder.change'), onPress: toggleChanging }}
      />
      <View style={styles.grid}>
        {clips.map((clip, pad) => (
          <Touchable
            key={pad}
            aria-label={isChanging ? t('recorder.changePad', { name: clip.name }) : clip.name}
            disabled={!isChanging && !onPlace}
            feedback="wash"
            style={[styles.pad, !compact && styles.roomy, isChanging && styles.changing]}
            onPress={() => (isChanging ? openChooser(pad) : onPlace?.(clip))}
          >
            <Icon icon={isChanging ? Pencil : iconOfClip(clip)} size={compact ? 18 : 22} color="effects" />
            <Text variant="pill" size={compact ? 11 : 12} align="center">
              {clip.name}
            </Text>
          </Touchable>
        ))}
      </View>
      {(isChanging || !compact) && (
        <Text variant="caption" color="faint" align="center" style={styles.hint}>
          {t(isChanging ? 'recorder.changeHint' : 'recorder.padsHint')}
        </Text>
      )}
      {changedPad !== undefined && (
        <EffectChooser silent={!!onPlace} onChoose={(clip) => replace(changedPad, clip)} onClose={closeChooser} />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pad: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  roomy: { gap: 6, minHeight: 76, paddingTop: 15 },
  changing: { borderStyle: 'dashed', borderColor: colors.effects },
  hint: { marginTop: space.sm },
}));
