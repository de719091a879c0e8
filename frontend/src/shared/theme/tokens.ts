export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { sm: 4, md: 8, lg: 12, pill: 999 } as const;

export const SIZES = {
  screenInset: SPACING.lg,
  touchTarget: 44,
  control: 48,
  iconSmall: 16,
  icon: 22,
  iconLarge: 40,
  /** Forms, sheets and text stop growing at this width on tablets. */
  maxContentWidth: 640,
  /** The width of a dialog, and of a sheet that sits beside the page. */
  panelWidth: 380,
} as const;

export const TYPOGRAPHY = {
  display: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '700' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  captionBold: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  badge: { fontSize: 10, lineHeight: 14, fontWeight: '700' },
} as const;
export type TextVariant = keyof typeof TYPOGRAPHY;

export const OPACITY = { pressed: 0.6, disabled: 0.4 } as const;

export const COVER_ASPECT_RATIO = 2 / 3;

export const FONT_SCALE_LIMIT = 2;
/** A header's title is large already, and shares one line with its buttons. */
export const HEADER_FONT_SCALE_LIMIT = 1.4;
