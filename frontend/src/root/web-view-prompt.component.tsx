import { MIN_CHROMIUM_VERSION } from '@endleaf/contracts/engine/web-view-versions';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { WebViewPackage } from '../shared/bridge/web-view-provider';
import { PromptDialog } from '../shared/components/modal/prompt-dialog.component';
import { useOpenUrl } from '../shared/context/open-url.hooks';
import { useServices } from '../shared/context/services.context';

/** Asks at each launch for the update of a WebView that is too old. The update ends the app's process. */
export function WebViewPrompt(): ReactElement | null {
  const { t } = useTranslation('common', { keyPrefix: 'outdatedWebView' });
  const { crashReporter, webViewProvider } = useServices().adapters;
  const openUrl = useOpenUrl();
  const [installedPackage, setInstalledPackage] = useState<WebViewPackage | null>(null);
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => {
    webViewProvider
      .getInstalledPackage()
      .then(setInstalledPackage, (error: unknown) => crashReporter.reportError(error));
  }, [crashReporter, webViewProvider]);

  if (!installedPackage || installedPackage.chromiumVersion >= MIN_CHROMIUM_VERSION) return null;
  const { chromiumVersion, updateUrl } = installedPackage;
  return (
    <PromptDialog
      isVisible={isVisible}
      title={t('title')}
      message={t('message', { required: MIN_CHROMIUM_VERSION, installed: chromiumVersion })}
      confirmLabel={t('confirm')}
      cancelLabel={t('cancel')}
      onConfirm={() => {
        setIsVisible(false);
        openUrl(updateUrl);
      }}
      onCancel={() => setIsVisible(false)}
    />
  );
}
