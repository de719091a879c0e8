import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as Sentry from '@sentry/react-native';
import { Skia } from '@shopify/react-native-skia';
import { requireOptionalNativeModule } from 'expo';
import * as Clipboard from 'expo-clipboard';
import { randomUUID as generateUuid } from 'expo-crypto';
import { File } from 'expo-file-system';
import * as KeepAwake from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import * as SQLite from 'expo-sqlite';
import { fetch } from 'expo/fetch';
import { AppState, Linking, Platform, StatusBar } from 'react-native';
import * as Keychain from 'react-native-keychain';
import Share from 'react-native-share';
import * as Worklets from 'react-native-worklets';
import { version } from '../../package.json';
import type { PlatformAdapters } from '../shared/bridge/platform-adapters';
import { createNativeBillingClient } from './billing';
import { createSentryCrashReporter } from './crash-reports/crash-reporter.adapter';
import { createExpoDatabaseDriver } from './database/database-driver.adapter';
import { createNativeDisplayController } from './device/display-controller.adapter';
import {
  createNativeLifecycleMonitor,
  createNativeNetworkMonitor,
} from './device/monitors.adapter';
import { createNativeShareSheet } from './device/share-sheet.adapter';
import { createNativeDocumentPicker } from './documents';
import { WebViewEngineView } from './engine-view/web-view-engine-view.component';
import {
  createNativeWebViewProvider,
  type WebViewInfoModule,
} from './engine-view/web-view-provider.adapter';
import { fileStorage } from './files';
import { createNativeFileTransfer } from './http/file-transfer.adapter';
import { createFetchHttpAdapter, type FetchFunction } from './http/http.adapter';
import { createNativeImageDecoder } from './images/image-decoder.adapter';
import { createAsyncSettingsStorage, createKeychainStorage } from './key-value/key-value.adapter';
import { NativePdfView } from './pdf';
import { createNativeSpeechSynthesizer } from './speech';
import { createNativeZipArchive } from './zip';

export function createNativeAdapters({
  sentryDsn,
}: {
  sentryDsn: string | undefined;
}): PlatformAdapters {
  const fetchFunction = fetch as FetchFunction;
  return {
    // First, so that it reports a failure in any other adapter's construction.
    crashReporter: createSentryCrashReporter(Sentry, {
      dsn: sentryDsn,
      release: `endleaf@${version}`,
      operatingSystem: { name: Platform.OS, version: String(Platform.Version) },
    }),
    billingClient: createNativeBillingClient(),
    clock: { getTime: Date.now },
    databaseDriver: createExpoDatabaseDriver(SQLite),
    displayController: createNativeDisplayController({
      keepAwake: KeepAwake,
      statusBar: StatusBar,
      navigationBar: Platform.OS === 'android' ? NavigationBar : null,
    }),
    documentPicker: createNativeDocumentPicker(),
    fileStorage,
    fileTransfer: createNativeFileTransfer({ File, fetchFunction, fileStorage }),
    generateUuid,
    httpAdapter: createFetchHttpAdapter(fetchFunction),
    imageDecoder: createNativeImageDecoder({ imageFactory: Skia.Image, worklets: Worklets }),
    lifecycleMonitor: createNativeLifecycleMonitor(AppState),
    networkMonitor: createNativeNetworkMonitor(NetInfo),
    secureStorage: createKeychainStorage(Keychain),
    settingsStorage: createAsyncSettingsStorage(AsyncStorage),
    shareSheet: createNativeShareSheet({
      share: Share,
      clipboard: Clipboard,
      linking: Linking,
      fileStorage,
    }),
    speechSynthesizer: createNativeSpeechSynthesizer(),
    webViewProvider: createNativeWebViewProvider(
      requireOptionalNativeModule<WebViewInfoModule>('WebViewInfo'),
    ),
    zipArchive: createNativeZipArchive(),
    EngineView: WebViewEngineView,
    NativePdfView,
  };
}
