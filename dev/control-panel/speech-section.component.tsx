import type { ReactElement } from 'react';
import { speechControls } from '../adapters/speech/speech.controls';
import { ControlField } from './control-fields.component';

export function SpeechSection(): ReactElement {
  return (
    <section>
      <h2>Speech</h2>
      <p>If this browser has no offline voice, Listen uses a silent voice that only keeps time.</p>
      <ControlField store={speechControls} name="isVoiceMissing" label="No voice installed" />
      <ControlField
        store={speechControls}
        name="silentVoiceSpeedFactor"
        label="Silent voice speed factor"
      />
    </section>
  );
}
