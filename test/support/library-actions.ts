import type { Page } from '@playwright/test';
import type { ItemSeed } from '../../dev/automation/library.automation';
import { performLongPress } from './gestures';

/** The rendered item cells of the current screen. Lists render only the cells near the viewport. */
export function getItemCells(page: Page) {
  return page.getByRole('button').or(page.getByRole('checkbox')).and(page.getByTestId('item-cell'));
}

function getCellTitle(page: Page, title: string) {
  return page.getByTestId('cell-title').and(page.getByText(title, { exact: true }));
}

/** Returns the titles in display order, which differs from DOM order in a list that recycles rows. */
export function listItemTitles(page: Page) {
  return getItemCells(page)
    .getByTestId('cell-title')
    .evaluateAll((titles) =>
      titles
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((title) => title.textContent),
    );
}

export function tapButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).tap();
}

export function getCollectionCell(page: Page, name: string) {
  return page
    .getByRole('button')
    .and(page.getByTestId('collection-cell'))
    .filter({ has: getCellTitle(page, name) });
}

export function getItemCell(page: Page, title: string) {
  return getItemCells(page).filter({
    has: getCellTitle(page, title),
  });
}

export function openItem(page: Page, title: string) {
  return getItemCell(page, title).tap();
}

export function openItemDetails(page: Page, title: string) {
  return performLongPress(getItemCell(page, title));
}

/** Adds items that have metadata but no file, and waits until they are organised. */
export function seedItems(page: Page, items: ItemSeed[]) {
  return page.evaluate(
    (json) => window.endleaf.library.seedItems(JSON.parse(json)),
    JSON.stringify(items),
  );
}

export function searchLibrary(page: Page, text: string) {
  return page.getByRole('searchbox', { name: 'Search your library' }).fill(text);
}
