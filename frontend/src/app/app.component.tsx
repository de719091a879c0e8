import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import type { AppConfiguration, PlatformAdapters } from '../shared/bridge/platform-adapters';
import { ServicesContext } from '../shared/context/services.context';
import { i18n } from '../shared/i18n/i18n';
import { type AppRuntime, startRuntime } from '../shared/store/start-runtime';
import { AppContent } from './app-content.component';
import { CrashFallback } from './crash-fallback.component';

export interface AppProps {
  adapters: PlatformAdapters;
  configuration: AppConfiguration;
  /** Called after each start, with null when it failed. */
  onStartupEnd: (runtime: AppRuntime | null) => void;
}

function RuntimeProvider({ adapters, configuration, onStartupEnd }: AppProps): ReactElement | null {
  const { showBoundary } = useErrorBoundary();
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    const pendingRuntime = startRuntime({ adapters, configuration });
    pendingRuntime.then(
      (startedRuntime) => {
        setRuntime(startedRuntime);
        onStartupEnd(startedRuntime);
      },
      (error: unknown) => {
        showBoundary(error);
        onStartupEnd(null);
      },
    );
    return () =>
      void pendingRuntime.then(
        (startedRuntime) => startedRuntime.stop(),
        () => undefined,
      );
  }, [adapters, configuration, onStartupEnd, showBoundary]);

  if (!runtime) return null;
  return (
    <ServicesContext value={runtime.services}>
      <StoreProvider store={runtime.store}>
        <AppContent />
      </StoreProvider>
    </ServicesContext>
  );
}

export function App(props: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ErrorBoundary
            FallbackComponent={CrashFallback}
            onError={(error) => props.adapters.crashReporter.reportError(error)}
          >
            <RuntimeProvider {...props} />
          </ErrorBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
