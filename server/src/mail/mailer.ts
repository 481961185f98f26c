export interface Mail {
  to: string;
  subject: string;
  /** Plain text. */
  body: string;
}

export abstract class Mailer {
  abstract sendMail(mail: Mail): Promise<void>;
}
