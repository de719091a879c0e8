export function BackendSection(): null {
  return null;
}
