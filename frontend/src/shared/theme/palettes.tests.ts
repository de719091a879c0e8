import { computeLuminance } from './contrast';
import { PAGE_THEMES, PALETTES } from './palettes';

function computeContrast(foreground: string, background: string) {
  const [darker, lighter] = [foreground, background]
    .map(computeLuminance)
    .sort((left, right) => left - right);
  return (lighter + 0.05) / (darker + 0.05);
}

test('black on white has the maximum contrast', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(PALETTES))('%s palette', (_name, palette) => {
  test.each(['screen', 'card', 'control'] as const)(
    'text is legible on the %s surface',
    (surface) => {
      expect(computeContrast(palette.text, palette[surface])).toBeGreaterThanOrEqual(7);
      for (const color of [
        palette.textSecondary,
        palette.accent,
        palette.danger,
        palette.success,
      ]) {
        expect(computeContrast(color, palette[surface])).toBeGreaterThanOrEqual(4.5);
      }
    },
  );

  test('a primary button label is legible', () => {
    expect(computeContrast(palette.textOnAccent, palette.accent)).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(Object.entries(PAGE_THEMES))('text is legible in the %s page theme', (_name, colors) => {
  expect(computeContrast(colors.text, colors.background)).toBeGreaterThanOrEqual(7);
  expect(computeContrast(colors.textSecondary, colors.background)).toBeGreaterThanOrEqual(4.5);
  expect(computeContrast(colors.link, colors.background)).toBeGreaterThanOrEqual(4.5);
});
