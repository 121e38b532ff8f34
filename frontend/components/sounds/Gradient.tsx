import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';
import type { Artwork } from './artwork';

const FROM = { x: 0, y: 0 };
const TO = { x: 1, y: 1 };

export function Gradient({ artwork, ...view }: ViewProps & { artwork: Artwork }) {
  return <LinearGradient colors={artwork.colors} start={FROM} end={TO} {...view} />;
}
