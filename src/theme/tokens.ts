const light = {
  page: '#F5F7FA',
  card: '#FFFFFF',
  text: '#1A202C',
  quiet: '#5F6C80',
  border: '#E2E8F0',
  primary: '#296EAE',
  secondary: '#257672',
  success: '#2A784E',
  warning: '#A95219',
  error: '#CD1C1C',
  onFill: '#FFFFFF',
  shadow: '#1A202C1F',
  scrim: '#1A202C99',
  photoBackdrop: '#000000',
  onPhoto: '#FFFFFF',
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  page: '#1A202C',
  card: '#2D3748',
  text: '#F7FAFC',
  quiet: '#A8B5C5',
  border: '#4A5568',
  primary: '#7DB9EA',
  secondary: '#4FD1C5',
  success: '#68D391',
  warning: '#F6AD55',
  error: '#FC9595',
  onFill: '#1A202C',
  shadow: '#00000052',
  scrim: '#000000B3',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

export type Colour = keyof Palette;
/** The colours that reach 4.5:1 on the page, on a card, and on their own tint over a card. */
export type Tone = 'primary' | 'secondary' | 'success' | 'warning' | 'error' | 'quiet';

/** A colour at 12%. */
export const tintOf = (colour: string) => `${colour}1E`;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const RADIUS = { card: 12, chip: 20, dialog: 20 };
export const CONTROL_HEIGHT = 52;
export const TOUCH_TARGET = 48;
export const PRESSED = { opacity: 0.7 };

/** One family per weight, because Android picks a font by its file name. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TYPE = {
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONTS.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: FONTS.regular },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.regular },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: FONTS.semibold },
  lead: { fontSize: 20, lineHeight: 26, fontFamily: FONTS.semibold },
  title: { fontSize: 22, lineHeight: 28, fontFamily: FONTS.bold },
  display: { fontSize: 28, lineHeight: 34, fontFamily: FONTS.bold },
};
