import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette, type Scheme } from './tokens';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = () => useContext(SchemeContext);
export const usePalette = () => PALETTES[useScheme()];

/** Makes a hook for a style sheet that uses colours. Each scheme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles(): Styles {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  };
}
