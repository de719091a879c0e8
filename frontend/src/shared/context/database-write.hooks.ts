import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { WriteContext } from '../database/database.types';
import type { AppServices } from '../services/app-services';
import { noticeShown } from '../services/notices/notices.slice';
import { useServices } from './services.context';
import { useAppDispatch } from './store.hooks';

/** Runs a transaction and resolves to whether it committed. A failure is shown to the user. */
export type DatabaseWriter = (
  operation: (context: WriteContext) => Promise<unknown>,
) => Promise<boolean>;

/** Like `DatabaseWriter`, for a change that also involves files or the keystore. */
export type SaveOperationRunner = (
  operation: (services: AppServices) => Promise<unknown>,
) => Promise<boolean>;

export function useSaveOperation(): SaveOperationRunner {
  const services = useServices();
  const dispatch = useAppDispatch();
  const { t } = useTranslation();

  return useCallback(
    async (operation) => {
      try {
        await operation(services);
        return true;
      } catch (error) {
        services.adapters.crashReporter.reportError(error);
        dispatch(noticeShown({ message: t('saveFailed'), isUrgent: true }));
        return false;
      }
    },
    [dispatch, services, t],
  );
}

export function useDatabaseWrite(): DatabaseWriter {
  const runOperation = useSaveOperation();
  return useCallback(
    (operation) => runOperation(({ database }) => database.write(operation)),
    [runOperation],
  );
}
