import { useIsDesktop } from '@/hooks/useIsDesktop';
import { Button, type ButtonProps } from './Button';

const snug = { alignSelf: 'flex-start' } as const;

/** The button under a form or a card: as wide as a phone, but on a desktop only as wide as its words. */
export function MainButton(props: Omit<ButtonProps, 'style'>) {
  return <Button style={useIsDesktop() && snug} {...props} />;
}
