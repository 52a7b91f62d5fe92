export const FONT_FAMILIES = {
  roundedHeavy: 'Nunito_800ExtraBold',
  rounded: 'Nunito_600SemiBold',
  body: 'Inter_400Regular',
  bodyStrong: 'Inter_600SemiBold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.roundedHeavy, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: FONT_FAMILIES.roundedHeavy, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONT_FAMILIES.roundedHeavy, fontSize: 19, lineHeight: 24 },
  strong: { fontFamily: FONT_FAMILIES.roundedHeavy, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.body, fontSize: 16, lineHeight: 23 },
  secondary: { fontFamily: FONT_FAMILIES.rounded, fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: FONT_FAMILIES.rounded, fontSize: 13, lineHeight: 18 },
} as const;

/** Has no `lineHeight`, which shifts the text of a single-line input off center on iOS. */
export const INPUT_TEXT_STYLE = { fontFamily: FONT_FAMILIES.body, fontSize: 16 } as const;

/** Limits text scaling in the header and the tab bar, which cannot scroll. */
export const BAR_MAX_FONT_SCALE = 1.2;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** As in the system's text styles, titles scale less than body text, which has no limit. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  title: 1.5,
  heading: 1.75,
};
