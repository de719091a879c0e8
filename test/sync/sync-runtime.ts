import { createAppServices } from '../../frontend/src/shared/services/app-services';
import { runSyncSaga } from '../../frontend/src/shared/services/sync/sync.saga';
import { createAppStore } from '../../frontend/src/shared/store/create-store';
import { forwardEvents } from '../../frontend/src/shared/store/forward-events';
import { networkChanged } from '../../frontend/src/shared/store/network.slice';

/** The app's store with only the sync saga running. */
export async function startSyncRuntime(options) {
  const services = await createAppServices(options);
  const { store, runSaga } = createAppStore(services);
  store.dispatch(networkChanged(await services.adapters.networkMonitor.getState()));
  const stopFunctions = [forwardEvents(services, store.dispatch), runSaga(runSyncSaga).cancel];
  return { services, store, stop: () => stopFunctions.forEach((stop) => stop()) };
}
