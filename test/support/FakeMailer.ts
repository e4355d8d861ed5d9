import type { Mailer, MailMessage } from '../../backend/src/mail/Mailer';

export class FakeMailer implements Mailer {
  readonly messages: MailMessage[] = [];

  sendMail(message: MailMessage) {
    this.messages.push(message);
    return Promise.resolve();
  }

  getMessages(email: string) {
    return this.messages.filter((message) => message.to === email);
  }

  /** Returns the newest sign-in code that was sent to `email`. */
  findSignInCode(email: string) {
    return this.getMessages(email)
      .flatMap((message) => message.text.match(/\b\d{6}\b/g) ?? [])
      .at(-1);
  }
}
