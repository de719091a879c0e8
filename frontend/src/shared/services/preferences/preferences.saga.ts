import type { SagaIterator } from 'redux-saga';
import { call, select, takeEvery } from 'typed-redux-saga';
import type { KeyValueStorage } from '../../bridge/key-value-storage';
import type { AppServices } from '../app-services';
import {
  preferencesChanged,
  preferenceScopeRemoved,
  preferencesReset,
  selectStoredPreferences,
  type StoredPreferences,
} from './preferences.slice';

const STORAGE_KEY = 'preferences';

export async function loadPreferences(
  settingsStorage: KeyValueStorage,
): Promise<StoredPreferences> {
  return JSON.parse(
    (await settingsStorage.getValue({ key: STORAGE_KEY })) ?? '{}',
  ) as StoredPreferences;
}

export function* runPreferencesSaga({ adapters }: AppServices): SagaIterator {
  let persisted = yield* select(selectStoredPreferences);
  yield* takeEvery([preferencesChanged, preferencesReset, preferenceScopeRemoved], function* () {
    const preferences = yield* select(selectStoredPreferences);
    if (preferences === persisted) return;
    persisted = preferences;
    yield* call(() =>
      adapters.settingsStorage.setValue({ key: STORAGE_KEY, value: JSON.stringify(preferences) }),
    );
  });
}
