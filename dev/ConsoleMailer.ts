import type { Mailer, MailMessage } from '../backend/src/mail/Mailer';

const MAX_MESSAGE_COUNT = 20;

/** Prints each message's code, and keeps the newest messages for the dev console. */
export class ConsoleMailer implements Mailer {
  messages: MailMessage[] = [];

  sendMail(message: MailMessage): Promise<void> {
    this.messages = [message, ...this.messages].slice(0, MAX_MESSAGE_COUNT);
    const code = /^[A-Z\d]+$/m.exec(message.text)?.[0];
    console.log(`Mail to ${message.to}: ${message.subject}${code ? `: ${code}` : ''}`);
    return Promise.resolve();
  }
}
