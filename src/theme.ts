export const colors = {
  background: '#121212',
  card: '#1e1e1e',
  raised: '#2a2a2a',
  border: '#333333',
  /** Outlines that must be seen: 3:1 on a card. */
  outline: '#707070',
  text: '#ffffff',
  muted: '#a0a0a0',
  accent: '#4facfe',
  accentSoft: '#1e3141',
  accentGlow: 'rgba(79, 172, 254, 0.35)',
  /** Text on any bright fill. White is too faint there. */
  onBright: '#08121c',
  success: '#4cd964',
  successSoft: '#1b3320',
  warning: '#ffb340',
  warningSoft: '#382b14',
  danger: '#ff3b30',
  /** `danger` is under 4.5:1 on the raised and soft grounds. */
  dangerText: '#ff766e',
  dangerSoft: '#3b1917',
  violet: '#b49cff',
  teal: '#4fe0d0',
  scrim: 'rgba(0, 0, 0, 0.7)',
} as const;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const radius = { sm: 4, md: 8, lg: 12, xl: 16, pill: 999 } as const;

export const TOUCH_TARGET = 44;
export const MAX_CONTENT_WIDTH = 560;

export const fonts = { regular: 'Inter_400Regular', medium: 'Inter_600SemiBold', bold: 'Inter_700Bold' } as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 48, lineHeight: 56 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
} as const;

export const tones = {
  text: colors.text,
  muted: colors.muted,
  accent: colors.accent,
  success: colors.success,
  warning: colors.warning,
  danger: colors.dangerText,
  onBright: colors.onBright,
} as const;

export type Tone = keyof typeof tones;
