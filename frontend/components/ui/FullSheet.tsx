import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGlide } from '@/hooks/useGlide';
import { motion, useColors } from '@/theme';
import { Layer, type LayerProps } from './Layer';
import { Overlays } from './Overlays';

function Page({ children }: { children: ReactNode }) {
  const backgroundColor = useColors().page;
  const { top, right, bottom, left } = useSafeAreaInsets();
  const opacity = useGlide(1, { from: 0, duration: motion.normal });
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [48, 0] });
  const safe = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <Animated.View style={[safe, { flex: 1, backgroundColor, opacity, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}

/** Covers the whole window, inside the safe areas. The children bring their own `Header`. */
export function FullSheet({ children, ...layer }: LayerProps) {
  return (
    <Layer {...layer}>
      <Page>{children}</Page>
      <Overlays />
    </Layer>
  );
}
