/**
 * SQLite has no entry point for the `react-native` export condition.
 * @jest-environment node
 */
import { NavigationContext } from '@react-navigation/native';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Provider as StoreProvider } from 'react-redux';
import { configureStore } from '@reduxjs/toolkit';
import { createFakeAdapters } from '../../../../../test/fakes/fake-adapters';
import { insertTestItem } from '../../../../../test/support/test-database';
import { ServicesContext } from '../../../shared/context/services.context';
import { getReadingPosition } from '../../../shared/database/queries/progress.queries';
import { storeReadingPositions } from '../../../shared/database/repositories/progress.repository';
import { i18n } from '../../../shared/i18n/i18n';
import { createAppServices } from '../../../shared/services/app-services';
import { selectCurrentNotice } from '../../../shared/services/notices/notices.slice';
import { rootReducer } from '../../../shared/store/root-reducer';
import { useReadingPosition } from './reading-position.hooks';

/** Scrolls without saving, and then receives a position from another device. */
async function renderOffer() {
  const services = await createAppServices({ adapters: createFakeAdapters(), configuration: {} });
  const { database } = services;
  const itemId = await insertTestItem(database, { title: 'Book' });
  const store = configureStore({ reducer: rootReducer });
  const navigation = { addListener: () => () => undefined };
  const reportLocation = (cause, locator) =>
    result.current.recordLocationChange({ cause, location: { locator, percent: 10 } });
  const goTo = ({ locator }) => reportLocation('jump', locator);
  const storedPosition = { locator: 'start', percent: 1, updatedAt: 1 };
  const { result, unmount } = renderHook(
    () => useReadingPosition({ itemId, storedPosition, goTo }),
    {
      wrapper: ({ children }) => (
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <NavigationContext value={navigation}>
              <StoreProvider store={store}>{children}</StoreProvider>
            </NavigationContext>
          </ServicesContext>
        </I18nextProvider>
      ),
    },
  );
  act(() => reportLocation('scroll', 'local'));
  const position = { itemId, locator: 'remote', percent: 60, deviceId: 'other', updatedAt: 2 };
  const receivePosition = (changes) =>
    database.write((context) => storeReadingPositions(context, [{ ...position, ...changes }]));
  await receivePosition({});
  const getNotice = () => selectCurrentNotice(store.getState());
  await waitFor(() => expect(getNotice()?.message).toContain('60%'));
  const getLocator = async () => (await getReadingPosition(database.db, { itemId })).locator;
  return { result, unmount, store, getNotice, getLocator, receivePosition };
}

test.each(['pending', 'saved'])(
  'an accepted remote position replaces a %s scroll position, which becomes the return point',
  async (scrollState) => {
    const { result, unmount, store, getNotice, getLocator } = await renderOffer();
    if (scrollState === 'saved') await act(() => result.current.flushPosition());
    await act(async () => store.dispatch(getNotice().button.action));
    expect(result.current.returnPoint.locator).toBe('local');
    unmount();
    expect(await getLocator()).toBe('remote');
  },
);

test('closing the reader withdraws the offer', async () => {
  const { unmount, getNotice } = await renderOffer();
  unmount();
  expect(getNotice()).toBeNull();
});

test('a position on the current page is not offered', async () => {
  const { getNotice, getLocator, receivePosition } = await renderOffer();
  const previousNotice = getNotice();
  await receivePosition({ locator: 'nearby', percent: 9.8, updatedAt: 3 });
  expect(await getLocator()).toBe('nearby');
  expect(getNotice()).toBe(previousNotice);
});
