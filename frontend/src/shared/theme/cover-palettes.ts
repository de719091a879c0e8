export interface CoverPalette {
  ground: string;
  pattern: string;
}

/** Colours of generated covers. Like cover images, they are independent of the app's palette. */
export const COVER_PALETTES: readonly [CoverPalette, ...CoverPalette[]] = [
  { ground: '#1F4E5F', pattern: '#3F8490' },
  { ground: '#7A2E2E', pattern: '#B25A48' },
  { ground: '#2F5138', pattern: '#628A5A' },
  { ground: '#27345F', pattern: '#5367A3' },
  { ground: '#A8681C', pattern: '#DDA545' },
  { ground: '#54305C', pattern: '#8D5D90' },
  { ground: '#A9482A', pattern: '#DF8655' },
  { ground: '#33383F', pattern: '#69737D' },
  { ground: '#8C3552', pattern: '#C76F82' },
  { ground: '#5B5E24', pattern: '#999B4B' },
  { ground: '#17605A', pattern: '#52A08E' },
];

export const COVER_LABEL_COLORS = { background: '#F7F0DF', text: '#26201A' } as const;
