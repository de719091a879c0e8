import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback that requires a login and keeps each raw message. */
export async function startSmtpServer() {
  const password = `p@ss/${randomUUID()}`;
  const mailbox: { to: string; text: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: (auth, _session, callback) =>
      auth.password === password
        ? callback(null, { user: auth.username })
        : callback(new Error('Wrong password')),
    onData(stream, { envelope }, callback) {
      readText(stream).then((text) => {
        mailbox.push(...envelope.rcptTo.map(({ address }) => ({ to: address, text })));
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    mailbox,
    smtpUrl: `smtp://endleaf:${encodeURIComponent(password)}@127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
