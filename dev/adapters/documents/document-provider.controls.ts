import { createControlStore } from '../../controls/control-store';

export const PROVIDER_BEHAVIOURS = [
  'local',
  'cloud',
  'slow',
  'stalled',
  'failing',
  'revoked',
] as const;
export type ProviderBehaviour = (typeof PROVIDER_BEHAVIOURS)[number];

export const documentProviderControls = createControlStore('documentProvider', {
  /**
   * Every value except `local` simulates a cloud drive, whose files need the network. `cloud` also
   * hides sizes and extensions, `stalled` delivers no bytes, and `failing` loses the connection
   * halfway through each copy.
   */
  behaviour: 'local' as ProviderBehaviour,
  isStorageFull: false,
  /** Keeps picked files readable after a reload, as a phone's persistent grants do. */
  isAccessPersistent: true,
});
