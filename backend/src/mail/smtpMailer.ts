import { SECOND_MS } from '@stayfob/contracts';
import { createTransport } from 'nodemailer';
import { MailError, type Mailer } from './Mailer';

/** Shorter than the app's HTTP timeout, so that a hanging SMTP server gives a 503. */
const SMTP_TIMEOUT_MS = 5 * SECOND_MS;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport
        .sendMail({ ...message, from })
        .catch(({ code, responseCode }: { code?: string; responseCode?: number }) => {
          throw new MailError(
            `SMTP delivery failed: code=${code} response_code=${responseCode}`,
            code === 'EENVELOPE' || code === 'EMESSAGE',
          );
        });
    },
  };
}
