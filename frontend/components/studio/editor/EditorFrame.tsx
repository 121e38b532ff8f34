import type { Segment } from '@mynah/core/arrangement/segment';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header, type HeaderProps } from '@/components/ui/Header';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { layout, space } from '@/theme';
import { titleOf } from '../segment-look';
import { useStudio } from '../studio-context';

interface Props extends Pick<HeaderProps, 'subtitle' | 'titleAction'> {
  segment: Segment;
  onClose: () => void;
  /** A change that waits for a yes or a no. It stays in view, and Done waits for it. */
  pending?: ReactNode;
  children: ReactNode;
}

/** What the three editors share. Each change is saved as it is made, so Close and Done both just leave. */
export function EditorFrame({ segment, onClose, pending, children, ...header }: Props) {
  const { t } = useTranslation();
  const { remove } = useStudio();
  return (
    <>
      <Header
        {...header}
        title={titleOf(segment)}
        exit="close"
        onExit={onClose}
        actions={<HeaderButton label={t('common.done')} disabled={!!pending} onPress={onClose} />}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
        {!pending && (
          <Button
            variant="danger"
            icon={Trash2}
            label={t('editor.remove')}
            onPress={() => {
              onClose();
              remove(segment);
            }}
          />
        )}
      </ScrollView>
      {pending}
    </>
  );
}

/** A card of rows. */
export function Group({ children }: { children: ReactNode }) {
  return <Card style={styles.group}>{children}</Card>;
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', width: '100%', maxWidth: layout.column, gap: space.md, padding: space.md },
  group: { paddingHorizontal: 14, paddingVertical: space.xs },
});
