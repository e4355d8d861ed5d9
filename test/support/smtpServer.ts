import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { waitUntil } from './waitUntil';

/** The server refuses this recipient, and quotes the address in its response. */
export const UNKNOWN_RECIPIENT = 'unknown.recipient@example.test';

/** Runs a real SMTP server on loopback until the test ends, and records the parsed messages. */
export async function startSmtpServer() {
  const messages: (ParsedMail & { recipients: string[] })[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, callback) =>
      callback(address === UNKNOWN_RECIPIENT ? new Error(`${address} is unknown`) : undefined),
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((message) => {
        messages.push({ ...message, recipients: envelope.rcptTo.map(({ address }) => address) });
        callback();
      }, callback);
    },
  });
  // A connection that a test cuts is reported as an error of the server.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));

  const { port } = server.server.address() as AddressInfo;
  return {
    port,
    url: `smtp://127.0.0.1:${port}`,
    messages,
    waitForMessage: (email: string) =>
      waitUntil(() => messages.find(({ recipients }) => recipients.includes(email))),
  };
}
