import type { ReactElement } from 'react';
import { SAMPLE_SOURCE_LOGIN, SAMPLE_SOURCE_PATH } from '../sample-sources/sample-source-settings';

export function SampleSourceSection(): ReactElement {
  return (
    <section>
      <h2>Sample servers</h2>
      <p>
        In Settings, Sources, add an OPDS or WebDAV server with the address{' '}
        <code>{window.location.host + SAMPLE_SOURCE_PATH}</code>.
      </p>
      <p>
        WebDAV takes the username <code>{SAMPLE_SOURCE_LOGIN.username}</code> and the password{' '}
        <code>{SAMPLE_SOURCE_LOGIN.password}</code>.
      </p>
    </section>
  );
}
