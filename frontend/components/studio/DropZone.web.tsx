import { useFocusEffect } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { makeStyles, radius, space, tint } from '@/theme';
import type { DropZoneProps } from './DropZone';

/** Takes files dropped anywhere in the window, where the browser would leave the app to open them. */
export function DropZone({ onDrop }: DropZoneProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  // Each element under the pointer reports its own entering and leaving.
  const [depth, setDepth] = useState(0);

  useFocusEffect(
    useCallback(() => {
      const listening = new AbortController();
      function on(type: 'dragenter' | 'dragleave' | 'dragover' | 'drop', handle?: (files: File[]) => void) {
        const listener = (event: DragEvent) => {
          if (!event.dataTransfer?.types.includes('Files')) return;
          event.preventDefault();
          handle?.([...event.dataTransfer.files]);
        };
        window.addEventListener(type, listener, { signal: listening.signal });
      }
      on('dragenter', () => setDepth((entered) => entered + 1));
      on('dragleave', () => setDepth((entered) => Math.max(entered - 1, 0)));
      on('dragover');
      on('drop', (files) => {
        setDepth(0);
        onDrop(files);
      });
      return () => listening.abort();
    }, [onDrop]),
  );

  if (depth === 0) return null;
  return (
    <View style={styles.cover}>
      <View style={styles.zone}>
        <EmptyState icon={FolderOpen} title={t('studio.dropTitle')} message={t('studio.dropMessage')} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  cover: { ...StyleSheet.absoluteFill, zIndex: 1, backgroundColor: colors.page, pointerEvents: 'none' },
  zone: {
    flex: 1,
    margin: space.md,
    borderRadius: radius.xl,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: tint(colors.accent, 0.04),
  },
}));
