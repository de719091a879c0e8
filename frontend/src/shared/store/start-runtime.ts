import type { Store } from '@reduxjs/toolkit';
import { type AppServices, createAppServices } from '../services/app-services';
import { loadPreferences } from '../services/preferences/preferences.saga';
import { preferencesLoaded } from '../services/preferences/preferences.slice';
import { runPendingErasure } from '../services/storage/erasure.service';
import { createAppStore } from './create-store';
import { forwardEvents } from './forward-events';
import { networkChanged } from './network.slice';
import type { RootState } from './root-reducer';
import { runRootSaga } from './root-saga';

/** The app without its views. */
export interface AppRuntime {
  services: AppServices;
  store: Store<RootState>;
  /** Cancels every saga and subscription, and rejects all later database access. */
  stop(): Promise<void>;
}

export async function startRuntime({
  adapters,
  configuration,
}: Pick<AppServices, 'adapters' | 'configuration'>): Promise<AppRuntime> {
  await runPendingErasure(adapters);
  const [services, preferences, networkState] = await Promise.all([
    createAppServices({ adapters, configuration }),
    loadPreferences(adapters.settingsStorage),
    adapters.networkMonitor.getState(),
  ]);
  const { store, runSaga } = createAppStore(services);
  store.dispatch(preferencesLoaded(preferences));
  store.dispatch(networkChanged(networkState));
  const stopForwarding = forwardEvents(services, store.dispatch);
  const rootTask = runSaga(runRootSaga);

  return {
    services,
    store,
    stop() {
      stopForwarding();
      rootTask.cancel();
      return services.database.db.destroy();
    },
  };
}
