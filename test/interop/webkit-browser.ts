import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createTemporaryDirectory, startServer } from './real-servers';

export interface WebKitBrowser {
  openUrl(url: string): Promise<void>;
  /** Runs a function body in the page, and resolves to the value that it returns or promises. */
  runScript<Result>(script: string, ...args: unknown[]): Promise<Result>;
  captureScreenshot(): Promise<Buffer>;
}

async function sendCommand<Result>(method: string, url: string, parameters?: object) {
  const response = await fetch(url, { method, body: JSON.stringify(parameters) });
  const { value } = (await response.json()) as { value: Result };
  if (!response.ok) throw new Error(`WebDriver error: url=${url}, value=${JSON.stringify(value)}`);
  return value;
}

/** Runs WebKitGTK on a virtual display, under WebDriver, until `operation` settles. */
export async function runWebKit(operation: (browser: WebKitBrowser) => Promise<void>) {
  const homeDirectory = createTemporaryDirectory();
  const cleanupSteps: (() => unknown)[] = [
    () => rmSync(homeDirectory, { recursive: true, force: true, maxRetries: 5 }),
  ];
  try {
    const display = spawn('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp', '-terminate'], {
      stdio: ['ignore', 'pipe', 'ignore'],
    });
    cleanupSteps.push(() => display.kill());
    await once(display, 'spawn');
    const [displayNumber] = await once(display.stdout, 'data');
    const driver = await startServer(
      'WebKitWebDriver',
      (port) => ['--host=127.0.0.1', `--port=${port}`],
      {
        NODE_ENV: 'test',
        PATH: process.env.PATH,
        HOME: homeDirectory,
        LANG: 'C.UTF-8',
        DISPLAY: `:${Number(displayNumber)}`,
        // The browser needs none of the desktop's services.
        DBUS_SESSION_BUS_ADDRESS: 'disabled:',
        DBUS_SYSTEM_BUS_ADDRESS: 'disabled:',
        NO_AT_BRIDGE: '1',
        // The virtual display has no GPU.
        WEBKIT_SKIA_ENABLE_CPU_RENDERING: '1',
      },
    );
    cleanupSteps.push(driver.stop);
    const { sessionId } = await sendCommand<{ sessionId: string }>(
      'POST',
      `http://${driver.host}/session`,
      { capabilities: {} },
    );
    const sessionUrl = `http://${driver.host}/session/${sessionId}`;
    cleanupSteps.push(() => sendCommand('DELETE', sessionUrl));
    await operation({
      openUrl: (url) => sendCommand('POST', `${sessionUrl}/url`, { url }),
      runScript: (script, ...args) =>
        sendCommand('POST', `${sessionUrl}/execute/sync`, { script, args }),
      captureScreenshot: async () =>
        Buffer.from(await sendCommand<string>('GET', `${sessionUrl}/screenshot`), 'base64'),
    });
  } finally {
    // The session of a crashed browser cannot be deleted, and the other steps must still run.
    for (const runStep of cleanupSteps.reverse()) await Promise.allSettled([runStep()]);
  }
}
