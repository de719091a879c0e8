import type { Page } from '@playwright/test';
import { getItemCell, openItem, openItemDetails, searchLibrary } from './library-actions';
import { closeReader, closeSheet, openReaderSheet, showReaderBars } from './reader-actions';

type VisitScreen = (name: string) => Promise<void>;

function createNavigator(page: Page, visitScreen: VisitScreen) {
  const tapButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).first().tap();
  return {
    tapButton,
    async visitPushedScreen(name: string, buttonName: string | RegExp = name) {
      await tapButton(buttonName);
      await visitScreen(name);
      await tapButton('Back');
    },
    async visitSheet(name: string) {
      await tapButton(name);
      await visitScreen(name);
      await closeSheet(page);
    },
    async visitTab(name: string) {
      await page.getByRole('tab', { name }).tap();
      await visitScreen(name);
    },
  };
}

/** Each tour starts on the Library tab, with the sample library, and calls `visitScreen` on each screen. */
export const SCREEN_TOURS = {
  async library(page: Page, visitScreen: VisitScreen) {
    const { tapButton, visitPushedScreen, visitSheet, visitTab } = createNavigator(
      page,
      visitScreen,
    );
    await visitTab('Library');
    await visitSheet('Import');
    await visitSheet('Sort and filter');
    await visitPushedScreen('Notes');
    await searchLibrary(page, 'Lantern');
    await page
      .getByText('1 item', { exact: true })
      .or(page.getByText('1 result', { exact: true }))
      .waitFor();
    await openItemDetails(page, 'The Lantern Street Affair');
    await visitScreen('Item Details');
    await visitPushedScreen('Item Editor', /^Edit/);
    await tapButton('Back');
    await visitTab('Collections');
    await visitPushedScreen('New collection');
    await visitPushedScreen('Series', /Gannet Point/);
  },

  async reader(page: Page, visitScreen: VisitScreen) {
    const { tapButton } = createNavigator(page, visitScreen);
    for (const title of ['Notes for Hill Walkers', 'Tin Courier Vol. 1', 'The Salt Lighthouse']) {
      await searchLibrary(page, title);
      await getItemCell(page, title).waitFor();
      await openItem(page, title);
      await showReaderBars(page);
      await visitScreen(title);
      await openReaderSheet(page, 'Appearance');
      await visitScreen(`${title}: Appearance`);
      await closeSheet(page);
      if (title !== 'The Salt Lighthouse') await closeReader(page);
    }
    await openReaderSheet(page, 'Contents');
    await visitScreen('Contents');
    await closeSheet(page);
    await showReaderBars(page);
    await tapButton('Listen');
    await tapButton('Pause');
    await visitScreen('Listen');
    await tapButton('Back');
    await closeReader(page);
  },

  async settings(page: Page, visitScreen: VisitScreen) {
    const { tapButton, visitPushedScreen, visitTab } = createNavigator(page, visitScreen);
    await page.evaluate(() => window.endleaf.deviceControls.setValues({ clockOffsetDays: 90 }));
    await visitTab('Radar');
    await visitTab('Settings');
    await visitPushedScreen('Sign in', /^Sign in/);
    await visitPushedScreen('Plans', /^Plan/);
    await visitPushedScreen('Reading defaults');
    await tapButton(/^Sources/);
    await visitScreen('Sources');
    await visitPushedScreen('Source Editor', /^Add (a )?s/);
    await tapButton('Back');
  },
};
