import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { greyOut, palettes } from './palettes';

function buildTheme(name, colors) {
  const dark = name !== 'light';
  const greyed = { dark, colors: greyOut(colors) };
  greyed.greyed = greyed;
  return { dark, colors, greyed };
}

export const themes = Object.fromEntries(
  Object.entries(palettes).map(([name, colors]) => [name, buildTheme(name, colors)]),
);

export const ActiveTheme = createContext(themes.blue);

export const useTheme = () => useContext(ActiveTheme);

/** Makes a hook for a file's styles, which are built once per theme. */
export function themedStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  };
}
