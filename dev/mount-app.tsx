import { App } from '@endleaf/frontend/src/root/app.component';
import { databaseApi } from '@endleaf/frontend/src/shared/store/database-api';
import type { AppRuntime } from '@endleaf/frontend/src/shared/store/start-runtime';
import { registerRootComponent } from 'expo';
import { createPreviewAdapters } from './adapters/create-preview-adapters';
import { createAutomationApi } from './automation/automation-api';
import { deviceControls } from './controls/device.controls';

/** Resolves once no other tab holds the SQLite files, which OPFS locks exclusively. */
function acquireTabLock(): Promise<void> {
  const root = document.getElementById('root') as HTMLElement;
  const messageTimer = setTimeout(() => {
    root.textContent = 'Endleaf is open in another tab. Close that tab to continue here.';
  }, 1500);
  return new Promise((resolve) => {
    void navigator.locks.request('endleaf-preview', () => {
      clearTimeout(messageTimer);
      root.textContent = '';
      resolve();
      return new Promise(() => undefined);
    });
  });
}

function exposeRuntime(runtime: AppRuntime | null): void {
  if (runtime) window.endleaf = createAutomationApi(runtime);
}

/** The app polls its clock once a minute, which is too slow a response to the panel's offset. */
function refreshOnClockChange(): void {
  let knownOffsetDays = deviceControls.getValues().clockOffsetDays;
  deviceControls.subscribe(() => {
    const { clockOffsetDays } = deviceControls.getValues();
    if (clockOffsetDays !== knownOffsetDays)
      window.endleaf?.store.dispatch(databaseApi.util.invalidateTags(['items']));
    knownOffsetDays = clockOffsetDays;
  });
}

export async function mountApp(): Promise<void> {
  await acquireTabLock();
  refreshOnClockChange();
  const adapters = createPreviewAdapters();
  const configuration = {
    backendUrl: `${location.origin}/backend`,
    termsUrl: 'https://example.com/terms',
    privacyPolicyUrl: 'https://example.com/privacy',
  };
  registerRootComponent(() => (
    <App adapters={adapters} configuration={configuration} onStartupEnd={exposeRuntime} />
  ));
}
