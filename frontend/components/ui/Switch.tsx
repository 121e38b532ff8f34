import { Animated, View } from 'react-native';
import { useGlide } from '@/hooks/useGlide';
import { makeStyles, radius } from '@/theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const asSwitch = ({ label, value, onChange, disabled }: Props) =>
  ({ role: 'switch', 'aria-label': label, 'aria-checked': value, disabled, onPress: () => onChange(!value) }) as const;

function Track({ on }: { on: boolean }) {
  const styles = useStyles();
  const translateX = useGlide(on ? 20 : 0);
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <Animated.View style={[styles.thumb, on && styles.thumbOn, { transform: [{ translateX }] }]} />
    </View>
  );
}

export function Switch(props: Props) {
  const styles = useStyles();
  return (
    <Touchable {...asSwitch(props)} feedback="fade" style={styles.target}>
      <Track on={props.value} />
    </Touchable>
  );
}

/** A setting whose whole row switches it. */
export function SwitchRow({
  subtitle,
  icon,
  divided,
  ...props
}: Props & Pick<ListRowProps, 'subtitle' | 'icon' | 'divided'>) {
  return (
    <ListRow
      {...asSwitch(props)}
      title={props.label}
      subtitle={subtitle}
      icon={icon}
      divided={divided}
      trailing={<Track on={props.value} />}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  target: { justifyContent: 'center', borderRadius: radius.full },
  track: { width: 46, height: 26, padding: 3, borderRadius: radius.full, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: radius.full, backgroundColor: colors.faint },
  thumbOn: { backgroundColor: colors.onAccent },
}));
