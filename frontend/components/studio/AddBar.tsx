import FolderOpen from 'lucide-react-native/icons/folder-open';
import Mic from 'lucide-react-native/icons/mic';
import Music from 'lucide-react-native/icons/music';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { makeStyles, radius, space } from '@/theme';
import { ToolButton } from './ToolButton';

interface Props {
  onImport: () => void;
  onRecord: () => void;
  /** Left out while Sounds is showing beside the Studio. */
  onSounds?: () => void;
}

/** The three ways to add audio. */
export function AddBar({ onImport, onRecord, onSounds }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const paddingBottom = useBottomInset() + 14;
  const importing = { icon: FolderOpen, label: t('studio.import'), onPress: onImport };
  const sounds = { icon: Music, label: t('studio.sounds'), onPress: onSounds };

  if (useIsDesktop()) {
    return (
      <View style={[styles.bar, styles.wide, { paddingBottom }]}>
        <Button variant="secondary" {...importing} />
        <Button variant="record" icon={Mic} label={t('studio.record')} onPress={onRecord} />
        {onSounds && <Button variant="secondary" {...sounds} />}
      </View>
    );
  }
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <ToolButton {...importing} />
      <Touchable style={styles.record} onPress={onRecord}>
        <Icon icon={Mic} color="onRecord" />
        <Text size={16} weight={700} color="onRecord">
          {t('studio.record')}
        </Text>
      </Touchable>
      <ToolButton {...sounds} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: space.sm,
    paddingTop: 14,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.bar,
  },
  wide: { flexWrap: 'wrap', backgroundColor: colors.page },
  record: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    minHeight: 56,
    paddingHorizontal: 29,
    borderRadius: radius.full,
    backgroundColor: colors.record,
  },
}));
