import type { ViewStyle } from 'react-native';

export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  xxxl: 40,
  gutter: 24,
} as const;

export const radii = { field: 14, card: 16, keyCard: 28, sheet: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  field: 52,
  row: 60,
  tabBar: 64,
  column: 600,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;

/** Centres the content column on wide screens and applies the gutter. */
export const columnStyle = {
  width: '100%',
  maxWidth: sizes.column + 2 * spacing.gutter,
  alignSelf: 'center',
  paddingHorizontal: spacing.gutter,
} as const satisfies ViewStyle;

/**
 * For a flexible child of a wrapping row: the row wraps before the child's longest word or input is
 * cut. Yoga has no content-based minimum, so on iOS and Android the row also needs `fontScale`.
 */
export const minContentStyle = { minWidth: 'auto', maxWidth: '100%' } as const satisfies ViewStyle;

export const floatingShadow = { boxShadow: '0 6px 20px #0A151429' } as const satisfies ViewStyle;
