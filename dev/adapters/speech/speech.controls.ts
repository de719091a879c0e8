import { createControlStore } from '../../controls/control-store';

export const speechControls = createControlStore('speech', {
  isVoiceMissing: false,
  silentVoiceSpeedFactor: 1,
});
