import { DarkTheme, DefaultTheme, ThemeProvider as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferences } from '@/stores/preferences';
import { applyToPlatform } from './platform-theme';
import { SchemeContext } from './styles';
import { palettes, type Scheme } from './tokens';

function navigationThemeOf(scheme: Scheme) {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: palettes[scheme].page } };
}

export function ThemeProvider({ children }: { children: ReactNode }) {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = choice === 'system' ? system : choice;
  const navigationTheme = useMemo(() => navigationThemeOf(scheme), [scheme]);

  useEffect(() => applyToPlatform(choice), [choice]);
  useEffect(() => void setBackgroundColorAsync(palettes[scheme].page), [scheme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationTheme value={navigationTheme}>{children}</NavigationTheme>
    </SchemeContext>
  );
}
