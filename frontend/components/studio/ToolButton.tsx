import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/theme';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress?: () => void;
  disabled?: boolean;
  /** For a tool that shows more controls: whether it does now. */
  open?: boolean;
}

/** An icon over its name. Those in a row share its width. */
export function ToolButton({ icon, label, open, ...press }: Props) {
  const color = open ? 'accent' : 'text';
  return (
    <Touchable aria-expanded={open} style={styles.tool} {...press}>
      <Icon icon={icon} size={22} color={color} />
      <Text variant="pill" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: { flex: 1, maxWidth: 120, alignItems: 'center', gap: space.xs, paddingVertical: 6, borderRadius: radius.md },
});
