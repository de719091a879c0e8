import { configureStore } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import { createAppServices } from '../../frontend/src/shared/services/app-services';
import { runSyncSaga } from '../../frontend/src/shared/services/sync/sync.saga';
import { forwardEvents } from '../../frontend/src/shared/store/forward-events';
import { networkChanged } from '../../frontend/src/shared/store/network.slice';
import { rootReducer } from '../../frontend/src/shared/store/root-reducer';

/** The app's store with only the sync saga running. */
export async function startSyncRuntime(options) {
  const services = await createAppServices(options);
  const sagaMiddleware = createSagaMiddleware({
    onError: services.adapters.crashReporter.reportError,
  });
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(sagaMiddleware),
  });
  store.dispatch(networkChanged(await services.adapters.networkMonitor.getState()));
  const stopFunctions = [
    forwardEvents(services, store.dispatch),
    sagaMiddleware.run(runSyncSaga, services).cancel,
  ];
  return { services, store, stop: () => stopFunctions.forEach((stop) => stop()) };
}
