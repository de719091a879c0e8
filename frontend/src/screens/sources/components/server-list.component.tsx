import type { ReactElement } from 'react';

export function ServerList(): ReactElement | null {
  return null;
}
