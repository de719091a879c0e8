import type { BookSection } from '../model/book.types';

/** Returns, for each section, the indices of the one or two sections that form its spread. */
export function listSpreads(sections: readonly BookSection[], isRightToLeft: boolean): number[][] {
  const [firstSide, secondSide] = isRightToLeft ? ['right', 'left'] : ['left', 'right'];
  const spreads: number[][] = [];
  let openSpread: number[] | null = null;
  sections.forEach(({ isFixedLayout, spreadSide }, index) => {
    // Undeclared sides alternate, and the cover stands alone.
    const side = isFixedLayout
      ? (spreadSide ?? (openSpread || index === 0 ? secondSide : firstSide))
      : 'center';
    const spread = (side === secondSide && openSpread) || [];
    spread.push(index);
    spreads.push(spread);
    openSpread = side === firstSide ? spread : null;
  });
  return spreads;
}
