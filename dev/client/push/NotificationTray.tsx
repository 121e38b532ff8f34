import X from 'lucide-react-native/icons/x';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Mark } from '@/components/ui/Mark';
import { useTray, type Arrival } from './local-push';

const SHOWN = 3;

function Banner({ arrival }: { arrival: Arrival }) {
  const dismiss = () => useTray.setState(({ arrivals }) => ({ arrivals: arrivals.filter((each) => each !== arrival) }));

  function open() {
    dismiss();
    useTray.getState().open?.(arrival.episodeId);
  }

  return (
    <View style={styles.banner}>
      <Pressable
        role="button"
        aria-label={`Notification: ${arrival.title}, ${arrival.body}`}
        style={styles.content}
        onPress={open}
      >
        <Mark size={38} />
        <View style={styles.words}>
          <Text style={[styles.text, styles.title]} numberOfLines={1}>
            {arrival.title}
          </Text>
          <Text style={styles.text} numberOfLines={2}>
            {arrival.body}
          </Text>
        </View>
      </Pressable>
      <Pressable role="button" aria-label="Dismiss the notification" style={styles.dismiss} onPress={dismiss}>
        <X size={18} color="#c7c7cc" />
      </Pressable>
    </View>
  );
}

/** Draws the stand-in's notifications over the app, as a phone would. */
export function NotificationTray() {
  const arrivals = useTray((tray) => tray.arrivals);
  return (
    <View style={styles.tray}>
      {arrivals.slice(0, SHOWN).map((arrival) => (
        <Banner key={arrival.episodeId} arrival={arrival} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    position: 'absolute',
    top: 8 + (initialWindowMetrics?.insets.top ?? 0),
    left: 8,
    right: 8,
    alignItems: 'flex-end',
    gap: 8,
    pointerEvents: 'box-none',
  },
  banner: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 400,
    borderRadius: 20,
    backgroundColor: '#323236',
    boxShadow: '0 8px 24px #00000055',
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14, paddingRight: 0 },
  words: { flex: 1 },
  text: { color: '#ffffff', fontSize: 15, lineHeight: 20 },
  title: { fontWeight: '600' },
  dismiss: { width: 48, alignItems: 'center', justifyContent: 'center' },
});
