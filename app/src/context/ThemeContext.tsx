import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
} from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import {
  type Colors,
  darkCardColors,
  darkColors,
  lightColors,
} from '../constants/colors';
import { useSetting } from '../hooks/useSetting';
import type { Setting } from '../storage/SettingsStore';
import { useAppRuntime } from './AppContext';

export type ThemePreference = 'system' | 'light' | 'dark';
type Theme = { colors: Colors; isDark: boolean };

export const THEME_PREFERENCE: Setting<ThemePreference> = {
  key: 'theme',
  defaultValue: 'system',
};

const LIGHT_THEME: Theme = { colors: lightColors, isDark: false };
const DARK_THEME: Theme = { colors: darkColors, isDark: true };
const DARK_CARD_THEME: Theme = { colors: darkCardColors, isDark: true };

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { dependencies, deviceSettings } = useAppRuntime();
  const [preference] = useSetting(deviceSettings, THEME_PREFERENCE);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    dependencies.setColorScheme(
      preference === 'system' ? 'unspecified' : preference,
    );
  }, [dependencies, preference]);

  // The background covers the launch screen, which would show during screen transitions.
  return (
    <ThemeContext value={theme}>
      <View style={[styles.root, { backgroundColor: theme.colors.background }]}>
        {children}
      </View>
    </ThemeContext>
  );
}

/** Gives its children the colors for a slate background. */
export function DarkCardTheme({ children }: PropsWithChildren): ReactNode {
  return <ThemeContext value={DARK_CARD_THEME}>{children}</ThemeContext>;
}

/** For content on a camera preview, which is dark in both themes. */
export function LightTheme({ children }: PropsWithChildren): ReactNode {
  return <ThemeContext value={LIGHT_THEME}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
