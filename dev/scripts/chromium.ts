import { existsSync } from 'node:fs';
import path from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findExecutable(
  names: readonly string[],
  extraDirectories: readonly string[] = [],
): string | undefined {
  const directories = [...(process.env.PATH ?? '').split(path.delimiter), ...extraDirectories];
  return names
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find(existsSync);
}

export function findChromium(): string | undefined {
  return process.env.CHROMIUM_PATH ?? findExecutable(EXECUTABLE_NAMES);
}

export function getLaunchOptions(): LaunchOptions {
  const executablePath = findChromium();
  if (!executablePath)
    throw new Error('Chromium not found on PATH: install it or set CHROMIUM_PATH');
  // Skia needs WebGL, which a machine without a GPU provides through SwiftShader.
  return { executablePath, args: ['--enable-unsafe-swiftshader', '--disable-quic'] };
}

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
} satisfies BrowserContextOptions;
