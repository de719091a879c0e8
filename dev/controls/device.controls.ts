import { createControlStore } from './control-store';

export const deviceControls = createControlStore('device', {
  isOffline: false,
  isMetered: false,
  isWebViewOutdated: false,
  clockOffsetDays: 0,
});
