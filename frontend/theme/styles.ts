import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Colors, type Scheme } from './tokens';

export const SchemeContext = createContext<Scheme>('dark');

export const useScheme = () => use(SchemeContext);

export const useColors = () => palettes[useScheme()];

/** Turns a style factory into a hook. The styles are built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (colors: Colors) => Styles) {
  const built: Partial<Record<Scheme, Styles>> = {};
  const stylesFor = (scheme: Scheme) => (built[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles(): Styles {
    return stylesFor(useScheme());
  };
}
