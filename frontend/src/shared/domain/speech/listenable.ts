import type { Item } from '../item';

export function isListenable({ contentInfo }: Pick<Item, 'contentInfo'>): boolean {
  return contentInfo.parser === 'epub' || contentInfo.parser === 'txt';
}
