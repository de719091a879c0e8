import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { WriteContext } from '../database/database.types';
import { noticeShown } from '../services/notices/notices.slice';
import { useServices } from './services.context';
import { useAppDispatch } from './store.hooks';

/** Runs a transaction and resolves to whether it committed. A failure is shown to the user. */
export type DatabaseWriter = (
  operation: (context: WriteContext) => Promise<unknown>,
) => Promise<boolean>;

export function useDatabaseWrite(): DatabaseWriter {
  const { database, adapters } = useServices();
  const dispatch = useAppDispatch();
  const { t } = useTranslation();

  return useCallback(
    async (operation) => {
      try {
        await database.write(operation);
        return true;
      } catch (error) {
        adapters.crashReporter.reportError(error);
        dispatch(noticeShown({ message: t('saveFailed') }));
        return false;
      }
    },
    [adapters, database, dispatch, t],
  );
}
