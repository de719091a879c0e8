import { TIERS } from '@endleaf/contracts/api/account';
import type { MailMessage } from '@endleaf/server/src/mail/mailer';
import { type ReactElement, useEffect, useState } from 'react';
import { BILLING_OUTCOMES, billingControls } from '../adapters/billing/billing.controls';
import {
  BACKEND_FAULTS,
  DEFAULT_BACKEND_CONTROLS,
  fetchMailbox,
  parseSignInCode,
  setBackendControls,
} from '../backend/backend-controls';
import { createControlStore } from '../controls/control-store';
import { ControlField } from './control-fields.component';

const MAILBOX_POLL_INTERVAL_MS = 1000;

const backendControls = createControlStore('backend', DEFAULT_BACKEND_CONTROLS);

export function MailboxSection(): ReactElement {
  const [messages, setMessages] = useState<MailMessage[]>([]);
  useEffect(() => {
    const timer = setInterval(
      () => void fetchMailbox().then(setMessages, () => undefined),
      MAILBOX_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return (
    <section aria-label="Mailbox">
      <h2>Mailbox</h2>
      {messages.length === 0 && <p>Sign in with any address. Its code appears here.</p>}
      {messages.map(({ to, text }) => (
        <p key={to + text}>
          <code>{parseSignInCode(text)}</code> for {to}
        </p>
      ))}
    </section>
  );
}

export function BackendSection(): ReactElement {
  useEffect(() => {
    const sendControls = (): void => void setBackendControls(backendControls.getValues());
    sendControls();
    return backendControls.subscribe(sendControls);
  }, []);
  return (
    <section>
      <h2>Backend and store</h2>
      <ControlField
        store={backendControls}
        name="fault"
        label="Backend fault"
        options={BACKEND_FAULTS}
      />
      <ControlField
        store={backendControls}
        name="quotaMegabytes"
        label="Quota in MB (0: the plan’s)"
      />
      <ControlField
        store={billingControls}
        name="tier"
        label="Plan owned in the store"
        options={TIERS}
      />
      <ControlField
        store={billingControls}
        name="outcome"
        label="Purchase outcome"
        options={BILLING_OUTCOMES}
      />
      <ControlField store={billingControls} name="delayMs" label="Store delay in ms" />
      <ControlField store={billingControls} name="isStoreUnreachable" label="Store unreachable" />
    </section>
  );
}
