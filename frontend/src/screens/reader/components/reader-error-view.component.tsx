import BookX from 'lucide-react-native/icons/book-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button/button.component';
import { ScreenLayout } from '../../../shared/components/screen-layout/screen-layout.component';
import { StatusView } from '../../../shared/components/status-view/status-view.component';

export function ReaderErrorView({
  message,
  onRetry,
  onClose,
}: {
  message: string;
  onRetry?: () => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['reader', 'common']);
  return (
    <ScreenLayout isFullWidth title="" onBack={onClose}>
      <StatusView icon={BookX} title={t('errorTitle')} message={message}>
        {onRetry && <Button label={t('common:retry')} onPress={() => onRetry()} />}
        <Button variant="secondary" label={t('backToLibrary')} onPress={() => onClose()} />
      </StatusView>
    </ScreenLayout>
  );
}
