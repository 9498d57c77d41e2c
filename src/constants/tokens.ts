export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tile: 10, input: 12, card: 14, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  button: 56,
  row: 64,
  tile: 40,
  smallIcon: 16,
  mediumIcon: 20,
  icon: 24,
  /** Maximum width of forms, sheets and messages on a tablet. */
  readableWidth: 600,
  /** Minimum length of the shorter window side of a tablet. */
  tabletBreakpoint: 600,
} as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

export const ANIMATION_DURATION_MS = 180;

/** Limits text in a header, which does not scroll and would otherwise displace the content. */
export const MAX_HEADER_FONT_SCALE = 1.3;

// Android ignores fontWeight for fonts loaded at run time, so each weight is a separate family.
export const fontFamilies = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
  mono: 'IBMPlexMono_400Regular',
  monoMedium: 'IBMPlexMono_500Medium',
} as const;

export const typography = {
  title: { fontFamily: fontFamilies.semibold, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 22, lineHeight: 28 },
  button: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: fontFamilies.medium, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  section: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 19 },
  tab: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  monoBody: { fontFamily: fontFamilies.mono, fontSize: 16, lineHeight: 22 },
  monoCaption: { fontFamily: fontFamilies.mono, fontSize: 13, lineHeight: 19 },
  monoDisplay: { fontFamily: fontFamilies.monoMedium, fontSize: 42, lineHeight: 52 },
} as const;

export type TextVariant = keyof typeof typography;
