import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { adjustable, type Adjustable } from '../adjustable';

/** A finger that moves less than this has tapped. */
const TAP_SLOP = 3;

interface Props extends Adjustable {
  /** How far it has been dragged, in points; undefined once it is let go. */
  onDrag: (distance: number | undefined) => void;
  onDrop: (distance: number) => void;
  onTap: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Something on a waveform that is dragged sideways. */
export function Grip({ onDrag, onDrop, onTap, style, children, ...slider }: Props) {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .activeCursor('ew-resize')
    .onUpdate(({ translationX }) => onDrag(Math.abs(translationX) < TAP_SLOP ? undefined : translationX))
    .onEnd(({ translationX }, finished) => finished && Math.abs(translationX) >= TAP_SLOP && onDrop(translationX))
    .onFinalize(({ translationX }) => {
      onDrag(undefined);
      if (Math.abs(translationX) < TAP_SLOP) onTap();
    });
  return (
    <GestureDetector gesture={drag}>
      <View {...adjustable(slider)} style={[{ position: 'absolute', cursor: 'pointer' }, style]}>
        {children}
      </View>
    </GestureDetector>
  );
}
