export const colors = {
  background: '#F3F4F6',
  card: '#FFFFFF',
  inset: '#F9FAFB',
  cardBorder: '#E1E4E9',
  buttonBorder: '#CBD0D8',
  inputBorder: '#8A93A1',
  text: '#111827',
  secondaryText: '#5B6472',
  primary: '#15803D',
  primaryHover: '#166534',
  dangerHover: '#962430',
  accent: '#F1B900',
  accentTint: '#FFF1B8',
  selectedRow: '#FFFBEA',
} as const;

/** Text and background pairs, each with a contrast of at least 4.5:1. */
export const tones = {
  neutral: { text: colors.secondaryText, background: colors.background },
  success: { text: '#166534', background: '#EAF6F0' },
  warning: { text: '#805A12', background: '#FFF7E5' },
  progress: { text: '#385D7B', background: '#EDF4FA' },
  danger: { text: '#B52D3A', background: '#FFF0F1' },
} as const;

export type Tone = keyof typeof tones;
