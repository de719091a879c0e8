import type { ReactElement } from 'react';

export function AccountPrompts(): ReactElement | null {
  return null;
}
