import { useTranslation } from 'react-i18next';
import { noticeShown } from '../services/notices/notices.slice';
import { useServices } from './services.context';
import { useAppDispatch } from './store.hooks';

/** Returns a function that opens a URL in another app, and shows a notice when none accepts it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { shareSheet } = useServices().adapters;
  const dispatch = useAppDispatch();
  return (url) =>
    void shareSheet
      .openUrl({ url })
      .catch(() => dispatch(noticeShown({ message: t('linkFailed') })));
}
