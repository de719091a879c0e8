import type { AnnotationColour } from '@endleaf/contracts/reading';

export interface Palette {
  /** The three surface levels, from back to front. */
  screen: string;
  card: string;
  control: string;
  divider: string;
  /** The track of a switch that is off. */
  inactiveTrack: string;
  text: string;
  textSecondary: string;
  accent: string;
  textOnAccent: string;
  danger: string;
  success: string;
  /** Dims the screen behind a sheet or dialog, and backs a badge over a cover. */
  scrim: string;
  textOnScrim: string;
}

const DARK_PALETTE: Palette = {
  screen: '#15131B',
  card: '#211E2A',
  control: '#302C3D',
  divider: '#393548',
  inactiveTrack: '#726C85',
  text: '#F4F1EA',
  textSecondary: '#B0AABF',
  accent: '#EDB95E',
  textOnAccent: '#221703',
  danger: '#FF9086',
  success: '#7FD1A0',
  scrim: 'rgba(8, 7, 11, 0.72)',
  textOnScrim: '#FFFFFF',
};

const LIGHT_PALETTE: Palette = {
  screen: '#F6F3ED',
  card: '#FFFFFF',
  control: '#E9E4DA',
  divider: '#DAD4C7',
  inactiveTrack: '#8B8593',
  text: '#201C29',
  textSecondary: '#5D5769',
  accent: '#8A5200',
  textOnAccent: '#FFFFFF',
  danger: '#B3261E',
  success: '#1B6B3F',
  scrim: 'rgba(24, 20, 32, 0.62)',
  textOnScrim: '#FFFFFF',
};

export const PALETTES = {
  dark: DARK_PALETTE,
  black: {
    ...DARK_PALETTE,
    screen: '#000000',
    card: '#131217',
    control: '#24222C',
    divider: '#2C2A35',
  },
  light: LIGHT_PALETTE,
  /** Only for the controls over a sepia page. */
  sepia: {
    ...LIGHT_PALETTE,
    screen: '#F3E8D2',
    card: '#FBF4E4',
    control: '#EBDDC0',
    divider: '#DCCBA8',
    text: '#3E2F1C',
    textSecondary: '#67553D',
    accent: '#8A4B12',
  },
} satisfies Record<string, Palette>;

export type PaletteName = keyof typeof PALETTES;

export const ANNOTATION_SWATCHES: Record<AnnotationColour, string> = {
  yellow: '#F7D154',
  green: '#7ED68F',
  blue: '#74B9F7',
  pink: '#F78FB8',
};

/** Marks drawn over an annotation swatch. */
export const TEXT_ON_SWATCH = '#201C29';

export const PAGE_THEME_NAMES = ['light', 'sepia', 'dark'] as const;
export type PageThemeName = (typeof PAGE_THEME_NAMES)[number];

export interface PageColors {
  background: string;
  text: string;
  textSecondary: string;
  link: string;
}

/** Colours of the page in the reader. They are independent of the app's palette. */
export const PAGE_THEMES: Record<PageThemeName, PageColors> = {
  light: { background: '#FDFCF9', text: '#1D1B20', textSecondary: '#6B6772', link: '#1F5FA8' },
  sepia: { background: '#F3E8D2', text: '#3E2F1C', textSecondary: '#6F5C43', link: '#8A4B12' },
  dark: { background: '#131217', text: '#DDD9D1', textSecondary: '#948FA0', link: '#EDB95E' },
};
