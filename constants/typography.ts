export const FONTS = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
} as const;

/** `maxScale` limits the system's font scaling: text that is large already grows less. */
export const TEXT_VARIANTS = {
  clock: { fontFamily: FONTS.bold, fontSize: 88, lineHeight: 96, maxScale: 1 },
  display: { fontFamily: FONTS.bold, fontSize: 44, lineHeight: 52, maxScale: 1.2 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, maxScale: 1.4 },
  headline: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, maxScale: 1.5 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, maxScale: 1.7 },
  figure: { fontFamily: FONTS.medium, fontSize: 18, lineHeight: 24, maxScale: 1.8 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22, maxScale: 2 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22, maxScale: 2 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20, maxScale: 2 },
  note: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20, maxScale: 2 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18, maxScale: 2 },
  chip: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16, maxScale: 2 },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** For bars and cards that do not scroll, whose text would otherwise displace the content. */
export const FIXED_TEXT_PROPS = { maxFontSizeMultiplier: 1.3 } as const;
/** For buttons and banners, which can share a screen's fixed footer. */
export const FOOTER_TEXT_PROPS = { maxFontSizeMultiplier: 1.5 } as const;
