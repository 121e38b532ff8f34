import type { Episode } from '@mynah/core/api/episodes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { space } from '@/theme';

export type PublishAction = 'save' | 'schedule' | 'publish';

interface Props {
  status: Episode['status'];
  /** The action that is under way. */
  busy?: PublishAction;
  onPress: (action: PublishAction) => void;
}

export function PublishActions({ status, busy, onPress }: Props) {
  const { t } = useTranslation();
  const doing = (action: PublishAction) => ({
    loading: busy === action,
    disabled: busy !== undefined,
    onPress: () => onPress(action),
  });
  if (status === 'published') return <Button label={t('common.saveChanges')} {...doing('save')} />;

  const isScheduled = status === 'scheduled';
  const minor = { variant: 'secondary', style: styles.action } as const;
  return (
    <View style={styles.actions}>
      <Button label={t(isScheduled ? 'common.save' : 'publish.saveDraft')} {...minor} {...doing('save')} />
      <Button label={t(isScheduled ? 'publish.reschedule' : 'publish.schedule')} {...minor} {...doing('schedule')} />
      <Button label={t('publish.now')} style={styles.action} {...doing('publish')} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  // One row wherever they fit, since the keyboard leaves a small phone little height.
  action: { flexGrow: 1, paddingHorizontal: 6 },
});
