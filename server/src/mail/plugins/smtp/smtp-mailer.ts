import { createTransport } from 'nodemailer';
import { isLoopbackUrl } from '../../../configuration';
import type { Mailer } from '../../mailer';

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ smtpUrl, from }: { smtpUrl: string; from: string }): Mailer {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const transport = createTransport({
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port) || undefined,
    secure: protocol === 'smtps:',
    // A sign-in code never crosses a network in clear text.
    requireTLS: !isLoopbackUrl(smtpUrl),
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return { sendMail: async (message) => void (await transport.sendMail({ ...message, from })) };
}
