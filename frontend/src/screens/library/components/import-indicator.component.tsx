import type { ReactElement } from 'react';

export function ImportIndicator(): ReactElement | null {
  return null;
}
