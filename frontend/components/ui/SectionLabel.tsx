import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SectionLabel({ title, action }: { title: string; action?: { label: string; onPress: () => void } }) {
  return (
    <View style={styles.row}>
      <Text variant="section" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="pill" color="accent" align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  action: { justifyContent: 'center', paddingHorizontal: space.sm, marginRight: -space.sm, borderRadius: radius.md },
});
