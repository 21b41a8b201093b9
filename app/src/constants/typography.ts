/** Android selects a weight by font file name, so `fontWeight` is never set. */
export const FONT_FAMILIES = {
  regular: 'Literata-Regular',
  semibold: 'Literata-SemiBold',
  bold: 'Literata-Bold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontSize: 34, lineHeight: 42, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 28, lineHeight: 35, fontFamily: FONT_FAMILIES.bold },
  heading: { fontSize: 22, lineHeight: 29, fontFamily: FONT_FAMILIES.bold },
  section: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILIES.bold },
  button: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.semibold },
  label: { fontSize: 15, lineHeight: 21, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 15, lineHeight: 21, fontFamily: FONT_FAMILIES.regular },
  small: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 12, lineHeight: 17, fontFamily: FONT_FAMILIES.regular },
  badge: { fontSize: 11, lineHeight: 15, fontFamily: FONT_FAMILIES.semibold },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
