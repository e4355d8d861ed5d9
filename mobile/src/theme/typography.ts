import type { TextStyle } from 'react-native';

export const DISPLAY_FONT_FAMILY = 'Outfit-Bold';

export const typography = {
  /** The room number. */
  display: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 68, lineHeight: 76 },
  title: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 28, lineHeight: 34 },
  /** Code digits and stepper values. */
  figure: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 20, lineHeight: 26 },
  body: { fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  button: { fontSize: 16, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
