import { StyleSheet, type ImageStyle, type TextStyle } from 'react-native';

/** Makes a function that returns the style for a colour or a size. Each style is built on first use. */
export function memoizeStyle<Value extends string | number, Style extends TextStyle | ImageStyle>(
  createStyle: (value: Value) => Style,
) {
  const styles: Partial<Record<Value, Style>> = {};
  return (value: Value): Style =>
    (styles[value] ??= StyleSheet.create({ style: createStyle(value) }).style);
}

export const getTextColourStyle = memoizeStyle((color: string) => ({ color }));
export const getFillStyle = memoizeStyle((backgroundColor: string) => ({ backgroundColor }));
export const getDiscStyle = memoizeStyle((size: number) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  alignItems: 'center',
  justifyContent: 'center',
}));
