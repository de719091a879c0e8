import type { ReactElement } from 'react';
import { BackendSection, MailboxSection } from './backend-section.component';
import { DeviceSection } from './device-section.component';
import { DocumentProviderSection } from './document-provider-section.component';
import './preview-frame.css';
import { SampleLibrarySection } from './sample-library-section.component';
import { SampleSourceSection } from './sample-source-section.component';
import { SpeechSection } from './speech-section.component';

export function PreviewFrame(): ReactElement {
  return (
    <main className="preview">
      <div className="phone">
        <iframe id="app-frame" title="Endleaf" src="/" allow="clipboard-write; screen-wake-lock" />
      </div>
      <aside className="panel">
        <h1>Endleaf preview</h1>
        <p>These controls simulate the phone and its services. They are not part of the app.</p>
        <SampleLibrarySection />
        <MailboxSection />
        <DeviceSection />
        <DocumentProviderSection />
        <SampleSourceSection />
        <BackendSection />
        <SpeechSection />
      </aside>
    </main>
  );
}
