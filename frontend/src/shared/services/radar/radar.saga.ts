import { createAction } from '@reduxjs/toolkit';
import type { SagaIterator } from 'redux-saga';
import { call, takeEvery } from 'typed-redux-saga';
import { setRadarVisibility } from '../../database/repositories/radar.repository';
import type { AppServices } from '../app-services';

export const radarHidingUndone = createAction<{ itemId: string }>('radar/hidingUndone');

export function* runRadarSaga({ database }: AppServices): SagaIterator {
  yield* takeEvery(radarHidingUndone, function* ({ payload }) {
    yield* call(() =>
      database.write((context) =>
        setRadarVisibility(context, { ...payload, visibility: 'visible' }),
      ),
    );
  });
}
