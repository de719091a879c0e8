import { SPACING } from '../../theme/tokens';
import { useListMetrics } from './list-metrics.hooks';

const MIN_CARD_WIDTH = 340;

export interface CardColumns {
  columnCount: number;
  /** The width of one column, with `SPACING.md` between columns. */
  cardWidth: number;
}

/** Divides a wide window into columns that are each about as wide as a phone. */
export function useCardColumns(maxListWidth?: number): CardColumns {
  const { contentWidth, fontScale } = useListMetrics(maxListWidth);
  const availableWidth = contentWidth + SPACING.md;
  const columnCount = Math.max(
    1,
    Math.floor(availableWidth / (MIN_CARD_WIDTH * fontScale + SPACING.md)),
  );
  return { columnCount, cardWidth: Math.floor(availableWidth / columnCount - SPACING.md) };
}
