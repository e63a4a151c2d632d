const palette = {
  white: '#FFFFFF',
  black: '#000000',
  grey50: '#F9FAFB',
  grey100: '#F3F4F6',
  grey150: '#E5E8EC',
  grey200: '#E1E4E9',
  grey300: '#D1D5DB',
  grey500: '#8A93A1',
  grey600: '#5B6472',
  grey900: '#111827',
  green50: '#EAF6F0',
  green700: '#15803D',
  green800: '#166534',
  yellow100: '#FFF1B8',
  yellow500: '#F1B900',
  amber50: '#FFF7E5',
  amber800: '#805A12',
  blue50: '#EDF4FA',
  blue700: '#385D7B',
  red50: '#FFF0F1',
  red700: '#B52D3A',
  teal50: '#E6F4F3',
  teal700: '#0F766E',
} as const;

export const colors = {
  background: palette.grey100,
  surface: palette.white,
  surfaceSubtle: palette.grey50,
  border: palette.grey200,
  controlBorder: palette.grey300,
  inputBorder: palette.grey500,
  text: palette.grey900,
  textSecondary: palette.grey600,
  primary: palette.green700,
  onPrimary: palette.white,
  /** A fill only: as a text colour it has too little contrast. */
  accent: palette.yellow500,
  accentSoft: palette.yellow100,
  contact: palette.teal700,
  contactSoft: palette.teal50,
  disabled: palette.grey150,
  success: palette.green800,
  successSoft: palette.green50,
  warning: palette.amber800,
  warningSoft: palette.amber50,
  info: palette.blue700,
  infoSoft: palette.blue50,
  danger: palette.red700,
  dangerSoft: palette.red50,
  inverse: palette.grey900,
  onInverse: palette.white,
  backdrop: 'rgba(17, 24, 39, 0.5)',
  /** Behind white text on a photo. */
  overlay: 'rgba(17, 24, 39, 0.8)',
  viewerBackground: palette.black,
} as const;

export type ColorName = keyof typeof colors;

export type Tone = 'neutral' | 'success' | 'warning' | 'info' | 'danger' | 'contact';

export const tones: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'background' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  info: { foreground: 'info', background: 'infoSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  contact: { foreground: 'contact', background: 'contactSoft' },
};
