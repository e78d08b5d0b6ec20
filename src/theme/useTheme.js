import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';

const lightTheme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    card: { boxShadow: '0 2px 8px rgba(60, 45, 20, 0.08)' },
    floating: { boxShadow: '0 6px 16px rgba(35, 39, 47, 0.22)' },
  },
};

const darkTheme = {
  isDark: true,
  colors: darkColors,
  shadows: {
    card: {},
    floating: { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.5)' },
  },
};

export function useTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Returns a hook that yields `getStyles(theme)` as a style sheet, built once per theme. */
export function createStyles(getStyles) {
  const styleSheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!styleSheets.has(theme)) {
      styleSheets.set(theme, StyleSheet.create(getStyles(theme)));
    }
    return styleSheets.get(theme);
  };
}
