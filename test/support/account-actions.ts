import { expect, type Page } from '@playwright/test';
import type { BackendControls } from '../../dev/backend/backend-controls';
import { createEmail, findSignInCode } from './api-client';

type BillingValues = Parameters<Window['endleaf']['backend']['billingControls']['setValues']>[0];

export function setBillingControls(page: Page, changes: BillingValues) {
  return page.evaluate(
    (values) => window.endleaf.backend.billingControls.setValues(values),
    changes,
  );
}

export function setBackendControls(page: Page, changes: Partial<BackendControls>) {
  return page.evaluate((values) => window.endleaf.backend.setBackendControls(values), changes);
}

export function getSyncToggle(page: Page) {
  return page.getByRole('switch', { name: 'Sync', exact: true });
}

export function syncRecords(page: Page) {
  return page.evaluate(() => window.endleaf.backend.syncRecords());
}

/** Requires the open sign-in screen. Without `mailbox`, the code comes from the preview's. */
export async function completeSignIn(
  page: Page,
  {
    email = createEmail(),
    mailbox,
  }: { email?: string; mailbox?: { to: string; text: string }[] } = {},
) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).tap();
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  const messages =
    mailbox ?? (await page.evaluate(() => window.endleaf.backend.fetchMailbox())).reverse();
  await codeField.fill(findSignInCode(messages, email));
  await codeField.waitFor({ state: 'detached' });
  return email;
}

/** Requires the Settings tab. */
export async function signIn(page: Page, options?: Parameters<typeof completeSignIn>[1]) {
  await page.getByRole('button', { name: /^Sign in/ }).tap();
  return completeSignIn(page, options);
}

/** Requires the Settings tab and an account. */
export async function subscribeToPro(page: Page) {
  await page.getByRole('button', { name: /^Plan/ }).tap();
  await page.getByRole('button', { name: 'Choose Pro', exact: true }).tap();
  await expect(page.getByText('Your plan', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expect(page.getByText('Last synced just now')).toBeVisible();
}
