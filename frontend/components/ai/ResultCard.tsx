import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/theme';

interface Props {
  badge: ComponentProps<typeof Badge>;
  removal: ComponentProps<typeof IconButton>;
  actions: ButtonProps[];
  children: ReactNode;
}

/** A generated text, with what can be done with it. */
export function ResultCard({ badge, removal, actions, children }: Props) {
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Badge {...badge} />
        <IconButton iconSize={18} style={styles.removal} {...removal} />
      </View>
      {children}
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} style={styles.action} {...action} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  removal: { marginVertical: -10, marginRight: -space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md },
});
