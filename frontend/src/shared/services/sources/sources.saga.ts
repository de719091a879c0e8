import type { SagaIterator } from 'redux-saga';
import { call, takeEvery } from 'typed-redux-saga';
import { retryDownloads } from '../../database/repositories/source.repository';
import { networkChanged } from '../../store/network.slice';
import type { AppServices } from '../app-services';
import { THUMBNAIL_ROOT_DIRECTORY } from './thumbnail.service';

export function* runSourcesSaga({ adapters, database }: AppServices): SagaIterator {
  // The queue waits only while the device is offline. On mobile data, a home server just fails.
  yield* takeEvery(networkChanged.match, async ({ payload: { isOnline } }) => {
    if (isOnline)
      await database.write((context) => retryDownloads(context, { errorCodes: ['unavailable'] }));
  });
  // Thumbnails last for one launch, which bounds the cache and picks up changed covers.
  yield* call(() => adapters.fileStorage.removePath({ path: THUMBNAIL_ROOT_DIRECTORY }));
}
