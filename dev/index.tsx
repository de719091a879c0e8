// The preview's entry point. A wide window gets a phone frame and the control panel, with the app
// in an iframe. A narrow window, and that iframe, get the app with the browser adapters.
import 'expo';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { createRoot } from 'react-dom/client';
import { registerStorageServiceWorker } from './adapters/storage/register-service-worker';

const MIN_FRAMED_WIDTH = 900;

async function renderPreview(): Promise<void> {
  const isFramed =
    window === window.top &&
    matchMedia(`(min-width: ${MIN_FRAMED_WIDTH}px) and (pointer: fine)`).matches;
  if (isFramed) {
    const { PreviewFrame } = await import('./control-panel/preview-frame.component');
    createRoot(document.getElementById('root') as HTMLElement).render(<PreviewFrame />);
    return;
  }
  // Skia's modules read the CanvasKit global when they are evaluated, so the app is imported later.
  await Promise.all([
    LoadSkiaWeb({ locateFile: () => '/preview/canvaskit.wasm' }),
    registerStorageServiceWorker(),
  ]);
  const { mountApp } = await import('./mount-app');
  await mountApp();
}

void renderPreview();
