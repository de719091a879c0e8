import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptDialog } from '../../../shared/components/modal/prompt-dialog.component';
import { useOpenUrl } from '../../../shared/context/open-url.hooks';
import { useAppDispatch } from '../../../shared/context/store.hooks';
import { noticeShown } from '../../../shared/services/notices/notices.slice';

/** Other schemes would let a file start arbitrary apps. */
const SUPPORTED_URL = /^(https?:\/\/|mailto:)/i;

export function ExternalLinkDialog({
  url,
  onDismiss,
}: {
  url: string;
  onDismiss: () => void;
}): ReactElement {
  const { t } = useTranslation(['reader', 'common']);
  const openUrl = useOpenUrl();
  const dispatch = useAppDispatch();
  const isSupported = SUPPORTED_URL.test(url);
  const failureMessage = t('common:linkFailed');

  useEffect(() => {
    if (isSupported) return;
    dispatch(noticeShown({ message: failureMessage }));
    onDismiss();
  }, [dispatch, failureMessage, isSupported, onDismiss]);

  function openLink(): void {
    onDismiss();
    openUrl(url);
  }

  return (
    <PromptDialog
      isVisible={isSupported}
      title={t('link.title')}
      message={url}
      confirmLabel={t('common:open')}
      onConfirm={openLink}
      onCancel={onDismiss}
    />
  );
}
