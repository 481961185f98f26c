import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer.ts';

// The member waits for the reply, so a silent mail server must fail before the app's request timeout.
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, body }) {
      await transport.sendMail({ from, to, subject, text: body });
    },
  };
}
