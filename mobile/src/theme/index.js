export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { tile: 10, field: 14, card: 18, dialog: 24, sheet: 28, full: 999 };

export const TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 68;

/** On a tablet or a laptop, content stays in one column of this width. */
export const column = { width: '100%', maxWidth: 560, alignSelf: 'center' };

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
};

export const textStyles = {
  display: { fontFamily: fonts.heavy, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: fonts.heavy, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  row: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  supporting: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

const TINT_ALPHAS = { faint: '12', strong: '26' };

/** A wash of a palette colour. Text of that colour stays readable on the faint one. */
export function tint(color, strength = 'faint') {
  return color + TINT_ALPHAS[strength];
}
