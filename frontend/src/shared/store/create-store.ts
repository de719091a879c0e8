import { configureStore, type Store } from '@reduxjs/toolkit';
import createSagaMiddleware, { type SagaIterator, type Task } from 'redux-saga';
import type { AppServices } from '../services/app-services';
import { databaseApi } from './database-api';
import { rootReducer, type RootState } from './root-reducer';

export type AppSaga = (services: AppServices) => SagaIterator;

export function createAppStore(services: AppServices): {
  store: Store<RootState>;
  runSaga: (saga: AppSaga) => Task;
} {
  const sagaMiddleware = createSagaMiddleware({
    onError: (error) => services.adapters.crashReporter.reportError(error),
  });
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
  return { store, runSaga: (saga) => sagaMiddleware.run(saga, services) };
}
