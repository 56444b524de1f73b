import type { Theme } from '@react-navigation/native';
import { FONTS, PALETTES, type Scheme } from './tokens';

const font = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' as const });

export function navigationTheme(scheme: Scheme): Theme {
  const { primary, page, card, text, border, error } = PALETTES[scheme];
  return {
    dark: scheme === 'dark',
    colors: { primary, background: page, card, text, border, notification: error },
    fonts: {
      regular: font(FONTS.regular),
      medium: font(FONTS.medium),
      bold: font(FONTS.semibold),
      heavy: font(FONTS.bold),
    },
  };
}
