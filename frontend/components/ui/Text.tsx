import { hasIndianScript } from '@mynah/core/scripts';
import { Children } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useColors, type ColorName } from '@/theme';
import { fontFor } from '@/theme/fonts';
import { type Weight } from '@/theme/scripts';

interface Variant {
  size: number;
  weight: Weight;
  color?: ColorName;
  tracking?: number;
  capitals?: boolean;
}

const VARIANTS = {
  hero: { size: 24, weight: 800, tracking: -0.5 },
  heading: { size: 20, weight: 800, tracking: -0.3 },
  title: { size: 16, weight: 800, tracking: -0.2 },
  strong: { size: 14, weight: 700 },
  label: { size: 14, weight: 600 },
  body: { size: 14, weight: 400 },
  summary: { size: 13, weight: 400, color: 'secondary' },
  caption: { size: 12, weight: 400, color: 'secondary' },
  pill: { size: 12, weight: 700 },
  section: { size: 12, weight: 700, color: 'faint', tracking: 1, capitals: true },
  overline: { size: 11, weight: 700, color: 'faint', tracking: 0.5, capitals: true },
} satisfies Record<string, Variant>;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  size?: number;
  weight?: Weight;
  align?: TextStyle['textAlign'];
  /** Digits of equal width, for times and counts that change in place. */
  tabular?: boolean;
}

export function Text({ variant = 'body', color, size, weight, align, tabular, style, ...props }: TextProps) {
  const colors = useColors();
  const base: Variant = VARIANTS[variant];
  const fontSize = size ?? base.size;
  const words = Children.toArray(props.children)
    .filter((child) => typeof child === 'string')
    .join('');
  const indian = hasIndianScript(words);
  const latinLeading = fontSize >= 20 ? 1.2 : 1.36;
  const look: TextStyle = {
    ...fontFor(weight ?? base.weight, words),
    fontSize,
    lineHeight: Math.round(fontSize * (indian ? 1.6 : latinLeading)),
    letterSpacing: indian ? undefined : base.tracking,
    color: colors[color ?? base.color ?? 'text'],
    textAlign: align,
    textTransform: base.capitals ? 'uppercase' : undefined,
    fontVariant: tabular ? ['tabular-nums'] : undefined,
  };
  return <NativeText maxFontSizeMultiplier={2} lineBreakStrategyIOS="push-out" {...props} style={[look, style]} />;
}
