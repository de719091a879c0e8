// Content outside the viewport renders in a second, interruptible pass, after the visible content.
import { useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ListPage } from '../../domain/library/list-page';

/**
 * Returns the page for the rows below a list's first screen. It lags behind `page` on mounting and
 * for a different query, which both start at the top, but never for a different range.
 */
export function useOffscreenPage<Entry>(page: ListPage<Entry>): ListPage<Entry> | null {
  const deferredPage = useDeferredValue(page, null);
  return JSON.stringify(deferredPage?.query) === JSON.stringify(page.query) ? page : deferredPage;
}

/** Returns a carousel's `cards`. New cards beyond the window's width are absent in the first pass. */
export function useMountedCards<Card>(
  cards: readonly Card[],
  { cardWidth, getKey }: { cardWidth: number; getKey: (card: Card) => string },
): Card[] {
  const visibleCount = Math.ceil(useWindowDimensions().width / cardWidth);
  const mountedKeys = new Set(useDeferredValue(cards, null)?.map(getKey));
  return cards.filter((card, index) => index < visibleCount || mountedKeys.has(getKey(card)));
}
