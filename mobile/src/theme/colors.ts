export const lightColors = {
  background: '#E6EFED',
  surface: '#FFFFFF',
  field: '#EEF4F3',
  border: '#D5E1DF',
  /** The outline of an unchecked control, at a contrast of 3:1 or more on every surface. */
  outline: '#728783',
  text: '#0F1B1A',
  secondaryText: '#4C5F5C',
  accent: '#0B5C56',
  onAccent: '#FFFFFF',
  success: '#19703F',
  warning: '#835800',
  danger: '#B92B16',
  /** The fill of the offline banner and of toasts. */
  inverseSurface: '#0F1B1A',
  onInverseSurface: '#FFFFFF',
  switchThumb: '#FFFFFF',
  scrim: '#0A151480',
  keyCard: '#0B4F4A',
  keyCardField: '#FFFFFF1F',
  keyCardText: '#FFFFFF',
  keyCardSecondaryText: '#BFE0DB',
  keyCardProgress: '#E9C46A',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0A1514',
  surface: '#162725',
  field: '#223835',
  border: '#2C4441',
  outline: '#6F8A86',
  text: '#FFFFFF',
  secondaryText: '#A6BEBA',
  accent: '#7FD8CB',
  onAccent: '#0A1514',
  success: '#6BD99A',
  warning: '#F5C451',
  danger: '#FF8A76',
  inverseSurface: '#E6EFED',
  onInverseSurface: '#0F1B1A',
  scrim: '#000000B3',
};
