export function DocumentProviderSection(): null {
  return null;
}
