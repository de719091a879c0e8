import { configureStore, type Store } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import { type AppServices, createAppServices } from '../services/app-services';
import { loadPreferences } from '../services/preferences/preferences.saga';
import { preferencesLoaded } from '../services/preferences/preferences.slice';
import { runPendingErasure } from '../services/storage/erasure.service';
import { databaseApi } from './database-api';
import { forwardEvents } from './forward-events';
import { networkChanged } from './network.slice';
import { rootReducer, type RootState } from './root-reducer';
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
  const sagaMiddleware = createSagaMiddleware();
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(databaseApi.middleware, sagaMiddleware),
    // The default holds each query result until the next animation frame.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  store.dispatch(preferencesLoaded(preferences));
  store.dispatch(networkChanged(networkState));
  const stopForwarding = forwardEvents(services, store.dispatch);
  const rootTask = sagaMiddleware.run(runRootSaga, services);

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
