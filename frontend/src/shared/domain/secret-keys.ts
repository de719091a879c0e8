/** The secure storage key of a remembered PDF password. Deleting the item removes the entry. */
export function getItemPasswordKey(itemId: string): string {
  return `item-password.${itemId}`;
}
