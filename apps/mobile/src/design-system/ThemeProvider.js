import { createContext, useContext } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';

import { dark, light } from './themes';

const ThemeContext = createContext(light);

export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? dark : light;
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export const useTheme = () => useContext(ThemeContext);

/** Returns a hook for styles that are made once per theme. */
export function makeStyles(stylesFor) {
  const sheets = new Map();
  const sheetFor = (theme) => {
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(stylesFor(theme)));
    return sheets.get(theme);
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
