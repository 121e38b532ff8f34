import { MARK } from '@mynah/core/mark';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

export function Mark({ size }: { size: number }) {
  return (
    <View
      aria-hidden
      style={{ width: size, borderRadius: size * MARK.rounding, overflow: 'hidden', backgroundColor: MARK.ground }}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${MARK.side} ${MARK.side}`}>
        {MARK.shapes.map(({ name, ...shape }) => (
          <Path key={name} {...shape} />
        ))}
      </Svg>
    </View>
  );
}
