import { StyleSheet, type ImageStyle, type TextStyle } from 'react-native';
import { FONTS, SPACE, TYPE } from './tokens';

export type TextSize = keyof typeof TYPE;
export type TextWeight = keyof typeof FONTS;

interface CacheNode<Style> {
  style?: Style;
  /** By the next argument. */
  children: Map<unknown, CacheNode<Style>>;
}

/** Makes a function that returns the style for its arguments. Each style is built on first use. */
export function memoizeStyle<
  Values extends (string | number | undefined)[],
  Style extends TextStyle | ImageStyle,
>(createStyle: (...values: Values) => Style) {
  const root: CacheNode<Style> = { children: new Map() };
  return (...values: Values): Style => {
    let node = root;
    for (const value of values) {
      if (!node.children.has(value)) node.children.set(value, { children: new Map() });
      node = node.children.get(value)!;
    }
    return (node.style ??= StyleSheet.create({ style: createStyle(...values) }).style);
  };
}

/** The style of `Text`. The parts of list rows put it on React Native's `Text`, which mounts faster. */
export const createTextStyle = (color: string, size: TextSize, weight?: TextWeight): TextStyle => ({
  ...TYPE[size],
  ...(weight && { fontFamily: FONTS[weight] }),
  color,
  flexShrink: 1,
  maxWidth: '100%',
});

export const getTextStyle = memoizeStyle(createTextStyle);
export const getFillStyle = memoizeStyle((backgroundColor: string) => ({ backgroundColor }));
export const getDiscStyle = memoizeStyle((size: number, backgroundColor: string) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  alignItems: 'center',
  justifyContent: 'center',
  overflow: 'hidden',
  backgroundColor,
}));

/** Fills the remaining width of a row, and wraps within it. */
export const FILL_ROW = { flex: 1, minWidth: 0 };

export const { SPREAD_ROW } = StyleSheet.create({
  /** The style of `<Row spread>`. List rows put it on a `View`, which mounts faster. */
  SPREAD_ROW: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.s,
  },
});
