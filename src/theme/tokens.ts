const fills = {
  primary: '#1976d2',
  successFill: '#1b7340',
  warningFill: '#955200',
  dangerFill: '#c62828',
  neutralFill: '#475569',
  /** Text and icons on `primary`, `hero`, `heroInset` and every `…Fill`. */
  onFill: '#ffffff',
  hero: '#1565c0',
  heroInset: '#0d47a1',
  transparent: 'transparent',
};

const light = {
  ...fills,
  backdrop: '#0b1220',
  background: '#f4f6f9',
  card: '#ffffff',
  input: '#f0f3f7',
  border: '#e3e8ef',
  text: '#16202c',
  secondaryText: '#5b6878',
  primaryText: '#1565c0',
  primarySurface: '#e6f1fc',
  primaryMuted: '#aecfef',
  neutralText: '#475569',
  neutralSurface: '#eceff4',
  successText: '#1b7340',
  successSurface: '#e3f5ea',
  warningText: '#955200',
  warningSurface: '#fff2dc',
  dangerText: '#c62828',
  dangerSurface: '#fdeaea',
};

type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...fills,
  backdrop: '#000000',
  background: '#121212',
  card: '#1e1e1e',
  input: '#2a2d32',
  border: '#31353b',
  text: '#eceff3',
  secondaryText: '#a3adba',
  primaryText: '#82bcf7',
  primarySurface: '#16304b',
  primaryMuted: '#1f4468',
  neutralText: '#c3ccd8',
  neutralSurface: '#2c3139',
  successText: '#74d39b',
  successSurface: '#15331f',
  warningText: '#ffc266',
  warningSurface: '#3a2a0e',
  dangerText: '#ff9494',
  dangerSurface: '#421b1b',
};

export const palettes = {light, dark};
export type ColorScheme = keyof typeof palettes;

/** Selects the colour pair `${tone}Text` and `${tone}Surface`. */
export type Tone = 'primary' | 'neutral' | 'success' | 'warning' | 'danger';

/** PostScript names, which select the same font file on Android and iOS. */
export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extrabold: 'PlusJakartaSans-ExtraBold',
};
export type FontWeight = keyof typeof fonts;

export const typography = {
  display: {fontSize: 32, lineHeight: 40, fontFamily: fonts.extrabold},
  heading: {fontSize: 20, lineHeight: 27, fontFamily: fonts.bold},
  title: {fontSize: 17, lineHeight: 23, fontFamily: fonts.bold},
  subtitle: {fontSize: 15, lineHeight: 21, fontFamily: fonts.semibold},
  body: {fontSize: 15, lineHeight: 21, fontFamily: fonts.regular},
  detail: {fontSize: 14, lineHeight: 20, fontFamily: fonts.regular},
  label: {fontSize: 13, lineHeight: 18, fontFamily: fonts.semibold},
  caption: {fontSize: 13, lineHeight: 18, fontFamily: fonts.regular},
  small: {fontSize: 12, lineHeight: 16, fontFamily: fonts.regular},
};
export type TextVariant = keyof typeof typography;

export const radii = {input: 12, button: 14, card: 16, sheet: 24};

/** Maximum content widths, which apply on tablets. */
export const contentWidths = {readable: 640, wide: 960};
