import type { PlatformAdapters } from '@endleaf/frontend/src/shared/bridge/platform-adapters';
import { millisecondsInDay } from 'date-fns/constants';
import { deviceControls } from '../controls/device.controls';
import { createFakeBillingClient } from './billing/billing-client';
import { createBrowserDisplayController } from './display-controller';
import { createBrowserDocumentPicker } from './documents/document-picker';
import { IframeEngineView } from './engine-view/iframe-engine-view.component';
import { createFakeWebViewProvider } from './engine-view/web-view-provider';
import { createBrowserFileTransfer } from './http/file-transfer';
import { createBrowserHttpAdapter } from './http/http-adapter';
import { createBrowserImageDecoder } from './image-decoder';
import { createLocalKeyValueStorage } from './key-value-storage';
import { createBrowserLifecycleMonitor } from './lifecycle-monitor';
import { createBrowserNetworkMonitor } from './network-monitor';
import { PreviewPdfView } from './pdf/pdf-view';
import { createBrowserShareSheet } from './share-sheet';
import { createBrowserSpeechSynthesizer } from './speech/speech-synthesizer';
import { createBrowserDatabaseDriver, createBrowserFileStorage } from './storage/storage-clients';
import { createBrowserZipArchive } from './zip/zip-archive';

export function createPreviewAdapters(): PlatformAdapters {
  const fileStorage = createBrowserFileStorage();
  return {
    billingClient: createFakeBillingClient(),
    clock: {
      getTime: () =>
        Math.round(Date.now() + deviceControls.getValues().clockOffsetDays * millisecondsInDay),
    },
    crashReporter: { reportError: (error) => console.error(error) },
    databaseDriver: createBrowserDatabaseDriver(),
    displayController: createBrowserDisplayController(),
    documentPicker: createBrowserDocumentPicker(),
    fileStorage,
    fileTransfer: createBrowserFileTransfer(),
    generateUuid: () => crypto.randomUUID(),
    httpAdapter: createBrowserHttpAdapter(),
    imageDecoder: createBrowserImageDecoder(),
    lifecycleMonitor: createBrowserLifecycleMonitor(),
    networkMonitor: createBrowserNetworkMonitor(),
    secureStorage: createLocalKeyValueStorage(localStorage, 'keystore/'),
    settingsStorage: createLocalKeyValueStorage(localStorage, 'settings/'),
    shareSheet: createBrowserShareSheet(fileStorage),
    speechSynthesizer: createBrowserSpeechSynthesizer(),
    webViewProvider: createFakeWebViewProvider(),
    zipArchive: createBrowserZipArchive(),
    EngineView: IframeEngineView,
    NativePdfView: PreviewPdfView,
  };
}
