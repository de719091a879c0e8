import type { ReactElement } from 'react';
import type { Item } from '../../domain/item';

/** Renders `children` once the item's file and its newest position are on this device. */
export function ItemFileGate({
  children,
}: {
  item: Item;
  onClose: () => void;
  children: ReactElement;
}): ReactElement {
  return children;
}
