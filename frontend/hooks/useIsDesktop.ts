import { useWindowDimensions } from 'react-native';
import { layout } from '@/theme';

export const useIsDesktop = () => useWindowDimensions().width >= layout.desktop;
