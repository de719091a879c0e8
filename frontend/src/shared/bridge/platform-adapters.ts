import type { ComponentType } from 'react';
import type { BillingClient } from './billing-client';
import type { Clock } from './clock';
import type { CrashReporter } from './crash-reporter';
import type { DatabaseDriver } from './database-driver';
import type { DisplayController } from './display-controller';
import type { DocumentPicker } from './document-picker';
import type { EngineViewProps } from './engine-view';
import type { FileStorage } from './file-storage';
import type { FileTransfer } from './file-transfer';
import type { HttpAdapter } from './http-adapter';
import type { ImageDecoder } from './image-decoder';
import type { KeyValueStorage } from './key-value-storage';
import type { LifecycleMonitor } from './lifecycle-monitor';
import type { NetworkMonitor } from './network-monitor';
import type { PdfViewProps } from './pdf-view';
import type { ShareSheet } from './share-sheet';
import type { SpeechSynthesizer } from './speech-synthesizer';
import type { WebViewProvider } from './web-view-provider';
import type { ZipArchive } from './zip-archive';

/** Every device capability that the app uses. An entry point passes one implementation of each. */
export interface PlatformAdapters {
  billingClient: BillingClient;
  clock: Clock;
  crashReporter: CrashReporter;
  databaseDriver: DatabaseDriver;
  displayController: DisplayController;
  documentPicker: DocumentPicker;
  fileStorage: FileStorage;
  fileTransfer: FileTransfer;
  /** Returns a random UUID from a cryptographically secure generator. */
  generateUuid: () => string;
  httpAdapter: HttpAdapter;
  imageDecoder: ImageDecoder;
  lifecycleMonitor: LifecycleMonitor;
  networkMonitor: NetworkMonitor;
  /** The platform keystore. Entries never leave the device. */
  secureStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  shareSheet: ShareSheet;
  speechSynthesizer: SpeechSynthesizer;
  webViewProvider: WebViewProvider;
  zipArchive: ZipArchive;
  EngineView: ComponentType<EngineViewProps>;
  NativePdfView: ComponentType<PdfViewProps>;
}

/** Values that differ between builds. */
export interface AppConfiguration {
  /** Base URL of the Endleaf server, or null for a build without accounts, sync and lookup. */
  backendUrl: string | null;
  /** The stores require links to both pages in an app that sells subscriptions. */
  termsUrl: string | null;
  privacyPolicyUrl: string | null;
}
