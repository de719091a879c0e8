import type { Page } from '@playwright/test';
import { performLongPress } from './gestures';

/** The rendered item cells of the current screen. Lists render only the cells near the viewport. */
export function getItemCells(page: Page) {
  return page.getByRole('button').and(page.getByTestId('item-cell'));
}

export function getItemCell(page: Page, title: string) {
  return getItemCells(page).filter({
    has: page.getByTestId('cell-title').and(page.getByText(title, { exact: true })),
  });
}

export function openItem(page: Page, title: string) {
  return getItemCell(page, title).tap();
}

export function openItemDetails(page: Page, title: string) {
  return performLongPress(getItemCell(page, title));
}

export function searchLibrary(page: Page, text: string) {
  return page.getByRole('searchbox', { name: 'Search your library' }).fill(text);
}
