import { combineSlices } from '@reduxjs/toolkit';
import { databaseApi } from './database-api';

/** Each slice module adds its state to this interface and injects itself into `rootReducer`. */
export interface FeatureSlices {}

export const rootReducer = combineSlices(databaseApi).withLazyLoadedSlices<FeatureSlices>();

export type RootState = ReturnType<typeof rootReducer>;
