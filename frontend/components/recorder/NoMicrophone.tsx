import { openSettings } from 'expo-linking';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import MicOff from 'lucide-react-native/icons/mic-off';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { DeviceError } from '@/services/device/device-error';
import type { RecordingSession } from '@/services/recorder/session';
import { space } from '@/theme';
import { errorMessage } from '@/utils/errors';

const DENIED = Platform.OS === 'web' ? 'recorder.deniedInBrowser' : 'recorder.deniedOnPhone';

export function NoMicrophone({ session, onImport }: { session: RecordingSession; onImport: () => void }) {
  const { t } = useTranslation();
  const error = useStore(session.store, (state) => state.error);
  const isDenied = error instanceof DeviceError && error.code === 'microphone_denied';
  const hasSettings = isDenied && Platform.OS !== 'web';
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState
        icon={MicOff}
        color="danger"
        title={t(isDenied ? 'recorder.denied' : 'recorder.unavailable')}
        message={isDenied ? t(DENIED) : errorMessage(error)}
      />
      <View style={styles.actions}>
        {hasSettings && (
          <Button label={t('recorder.openSettings')} icon={Settings} onPress={() => void openSettings()} />
        )}
        <Button
          label={t('common.retry')}
          variant={hasSettings ? 'secondary' : 'primary'}
          onPress={() => session.open('countdown')}
        />
        <Button label={t('recorder.import')} icon={FolderOpen} variant="secondary" onPress={onImport} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, width: '100%', maxWidth: 560, alignSelf: 'center' },
  actions: { gap: space.sm, padding: space.lg },
});
