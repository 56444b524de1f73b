import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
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

/** Builds one style for each entry of a token table. */
export function mapStyles<Name extends string, Value, Style extends TextStyle>(
  table: Record<Name, Value>,
  createStyle: (value: Value) => Style,
) {
  const entries = Object.entries<Value>(table).map(([name, value]) => [name, createStyle(value)]);
  return Object.fromEntries(entries) as Record<Name, Style>;
}

/** One `color` style for each token. */
export const useTextColours = themedStyles(palette => mapStyles(palette, color => ({ color })));
