export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments?: { filename: string; content: Buffer; cid: string }[];
}

export interface Mailer {
  /** Rejects with a `MailError` if the message was not accepted. */
  sendMail(message: MailMessage): Promise<void>;
}

/** Omits the SMTP server's response text, which can contain the recipient's address. */
export class MailError extends Error {
  constructor(
    message: string,
    /** True if the server refused this message; false if no message can be sent at present. */
    readonly isRejection: boolean,
  ) {
    super(message);
  }
}
