export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { tile: 11, key: 14, card: 25, pill: 999 };

export const size = {
  target: 44,
  control: 48,
  bar: 54,
  tile: 36,
  gutter: 14,
  narrowPhone: 370,
  form: 480,
  sheet: 520,
  page: 768,
};

/** The font scale above which a line of labels no longer fits as drawn. */
export const LARGE_TEXT = 1.15;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  // Outside a web view, phones cannot turn off JetBrains Mono's ligatures, which merge "!=".
  mono: 'IBMPlexMono_400Regular',
};

export const textVariants = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  figure: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  tiny: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
  mono: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 18 },
};

export const motion = { quick: 160, sheet: 220 };
