import type { ReactElement } from 'react';
import {
  documentProviderControls,
  PROVIDER_BEHAVIOURS,
} from '../adapters/documents/document-provider.controls';
import { ControlField } from './control-fields.component';

export function DocumentProviderSection(): ReactElement {
  return (
    <section>
      <h2>File provider</h2>
      <ControlField
        store={documentProviderControls}
        name="behaviour"
        label="Behaviour"
        options={PROVIDER_BEHAVIOURS}
      />
      <ControlField store={documentProviderControls} name="isStorageFull" label="Disk full" />
      <ControlField
        store={documentProviderControls}
        name="isAccessPersistent"
        label="Access survives a reload"
      />
      <p>Drop files on the phone to simulate “Open with”.</p>
    </section>
  );
}
