import type { ReactElement } from 'react';
import { deviceControls } from '../controls/device.controls';
import { ControlField } from './control-fields.component';

export function DeviceSection(): ReactElement {
  return (
    <section>
      <h2>Device</h2>
      <ControlField store={deviceControls} name="isOffline" label="Offline" />
      <ControlField store={deviceControls} name="isMetered" label="Mobile data" />
      <ControlField
        store={deviceControls}
        name="isWebViewOutdated"
        label="Outdated WebView at next launch"
      />
      <ControlField store={deviceControls} name="clockOffsetDays" label="Clock offset in days" />
    </section>
  );
}
