import type { ReactElement } from 'react';

export function ImportSheet(): ReactElement | null {
  return null;
}
