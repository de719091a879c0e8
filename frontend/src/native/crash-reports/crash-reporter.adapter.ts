import type * as SentryLibrary from '@sentry/react-native';
import type { CrashReporter } from '../../shared/bridge/crash-reporter';
import { buildAllowlistedEvent, type OperatingSystem } from './allowlisted-event';

/** The handlers of uncaught errors, and the rewriting of frames that source maps require. */
const ENABLED_INTEGRATIONS = ['ReactNativeErrorHandlers', 'RewriteFrames', 'Dedupe'];

export function createSentryCrashReporter(
  sentry: Pick<typeof SentryLibrary, 'init' | 'captureException'>,
  {
    dsn,
    release,
    operatingSystem,
  }: { dsn: string | undefined; release: string; operatingSystem: OperatingSystem },
): CrashReporter {
  if (!dsn) return { reportError: () => undefined };
  sentry.init({
    dsn,
    release,
    // The native SDKs add their own breadcrumbs, bypass `beforeSend`, and queue undeliverable
    // events on disk. Without them, each event is one fetch and is dropped on failure.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    integrations: (defaults) => defaults.filter(({ name }) => ENABLED_INTEGRATIONS.includes(name)),
    beforeSend: (event) => buildAllowlistedEvent(event, operatingSystem),
  });
  return { reportError: (error) => void sentry.captureException(error) };
}
