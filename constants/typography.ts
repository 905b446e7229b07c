export const FONT_FAMILIES = {
  regular: 'Oxanium_400Regular',
  strong: 'Oxanium_600SemiBold',
} as const;

export const TYPE_SCALE = {
  title: { fontSize: 30, lineHeight: 36 },
  heading: { fontSize: 19, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 23 },
  caption: { fontSize: 14, lineHeight: 20 },
} as const;
