/** Every design value of the interface. `tailwind.config.js` derives its theme from this module. */

export const colors = {
  background: '#07080b',
  backgroundFade: 'rgba(7, 8, 11, 0.8)',
  backgroundClear: 'rgba(7, 8, 11, 0)',
  surface: '#15171c',
  surfaceRaised: '#25272e',
  surfaceSelected: '#34373f',
  sheetBackground: '#1a1c22',
  textPrimary: '#f4f5f7',
  textSecondary: '#a2a5af',
  /** Secondary text on a floating surface, which can lie over white artwork. */
  textFloating: '#d5d7dd',
  primary: '#f4f5f7',
  onPrimary: '#101116',
  success: '#5ee6b0',
  warning: '#f0bd62',
  danger: '#ff7d70',
  warningSurface: '#2b2414',
  dangerSurface: '#381b1a',
  track: '#3a3d46',
  progress: '#4c4f5c',
  outline: 'rgba(255, 255, 255, 0.14)',
  highlight: 'rgba(255, 255, 255, 0.14)',
  guide: 'rgba(255, 255, 255, 0.6)',
  /** Composites to #4f5054 over white, where `textFloating` still has a contrast above 4.5:1. */
  floatingFill: 'rgba(16, 17, 22, 0.74)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  black: '#000000',
  transparent: 'transparent',
} as const;

export type ColorToken = keyof typeof colors;

/** One family per weight: Android does not select a bundled font file from `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  mono: 'IBMPlexMono_400Regular',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.semibold, fontSize: 32, lineHeight: 36, letterSpacing: -0.9 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 21, lineHeight: 26, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 17 },
  tab: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
  mono: { fontFamily: fontFamilies.mono, fontSize: 13, lineHeight: 17 },
} as const;

export type TypographyToken = keyof typeof typography;

export const radii = { thumbnail: 10, field: 14, card: 20, sheet: 30, full: 999 } as const;

/** Tailwind's spacing step `n` is `n * SPACING_UNIT` points. */
export const SPACING_UNIT = 4;

export const sizes = {
  /** Meets both 44 pt on iOS and 48 dp on Android. */
  touchTarget: 48,
  primaryButton: 54,
  tabBar: 62,
  sidePanel: 360,
  sheet: 540,
  floatingBar: 460,
  paragraph: 300,
  phoneMargin: 20,
  narrowPhoneMargin: 12,
  tabletMargin: 30,
} as const;

export const iconSizes = { small: 16, medium: 20, large: 28 } as const;

/** Window dimensions in points. */
export const breakpoints = { narrowWidth: 360, tabletWidth: 768, tabletHeight: 600 } as const;

/** Milliseconds. */
export const durations = { fast: 160, standard: 220, slow: 280 } as const;

export const opacities = { pressed: 0.7, disabled: 0.4 } as const;
