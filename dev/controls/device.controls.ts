import { createControlStore } from './control-store';

export const deviceControls = createControlStore('device', {
  isOffline: false,
  isMetered: false,
  clockOffsetDays: 0,
});
