import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { AppServices } from '../services/app-services';
import type { RootState } from './root-reducer';

export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  AppServices,
  UnknownAction
>;
