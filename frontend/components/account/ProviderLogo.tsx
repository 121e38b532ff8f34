import type { SignInProvider } from '@mynah/core/api/social-sign-in';
import KeyRound from 'lucide-react-native/icons/key-round';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { useColors } from '@/theme';

const SIZE = 20;

const GOOGLE_STROKES = {
  '#ea4335': 'M17.5 5.9A8.2 8.2 0 0 0 4.7 8.3',
  '#fbbc05': 'M4.7 8.3A8.2 8.2 0 0 0 4.7 15.7',
  '#34a853': 'M4.7 15.7A8.2 8.2 0 0 0 17.2 18.3',
  '#4285f4': 'M17.2 18.3A8.2 8.2 0 0 0 20.2 12.1H12',
};

const APPLE =
  'M12 7.2C10.8 7.2 9.9 6.3 8.3 6.3C5.6 6.3 3.3 8.6 3.3 12.4C3.3 16.9 6.3 21.8 8.6 21.8C10 21.8 10.5 21 12.1 21S14.1 21.8 15.6 21.8C17.5 21.8 19.4 18.8 20.2 16.6C16.9 15.1 16.5 10.5 19.7 8.4C18.7 7 17.3 6.3 15.9 6.3C14.2 6.3 13.2 7.2 12 7.2ZM11.9 5.9C11.8 3.5 13.7 1.4 16 1.2C16.2 3.6 14.3 5.9 11.9 5.9Z';

export function ProviderLogo({ id }: Pick<SignInProvider, 'id'>) {
  const colors = useColors();
  if (id === 'oidc') return <Icon icon={KeyRound} size={17} color="text" />;
  return (
    <Svg width={SIZE} height={SIZE} viewBox="0 0 24 24" aria-hidden>
      {id === 'apple' ? (
        <Path d={APPLE} fill={colors.text} />
      ) : (
        Object.entries(GOOGLE_STROKES).map(([color, d]) => (
          <Path key={color} d={d} stroke={color} strokeWidth={3.9} fill="none" />
        ))
      )}
    </Svg>
  );
}
