import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { LoadingView } from '../shared/components/status-view/status-view.component';
import { RuntimeRestartContext } from '../shared/context/runtime-restart.context';
import { ServicesContext } from '../shared/context/services.context';
import { i18n } from '../shared/i18n/i18n';
import { AppContent } from './app-content.component';
import { CrashFallback } from './crash-fallback.component';
import { type RuntimeOptions, useRuntime } from './runtime.hooks';

function RuntimeProvider(options: RuntimeOptions): ReactElement {
  const { runtime, restartRuntime } = useRuntime(options);
  if (!runtime) return <LoadingView />;
  return (
    <RuntimeRestartContext value={restartRuntime}>
      <ServicesContext value={runtime.services}>
        <StoreProvider store={runtime.store}>
          <AppContent />
        </StoreProvider>
      </ServicesContext>
    </RuntimeRestartContext>
  );
}

export function App(options: RuntimeOptions): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ErrorBoundary
            FallbackComponent={CrashFallback}
            onError={(error) => options.adapters.crashReporter.reportError(error)}
          >
            <RuntimeProvider {...options} />
          </ErrorBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
