import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer.ts';

// The member waits for the reply, so a silent mail server must fail before the app's request timeout.
const SMTP_TIMEOUT_MS = 8000;

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

export interface SmtpMailer extends Mailer {
  /** Connects, negotiates TLS and signs in, without sending mail. */
  verifyConnection(): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): SmtpMailer {
  const transport = createTransport({
    url: smtpUrl,
    // Otherwise the password and the codes go in clear to a server that does not offer STARTTLS.
    requireTLS: !LOOPBACK_HOST_PATTERN.test(new URL(smtpUrl).hostname),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, body }) {
      await transport.sendMail({ from, to, subject, text: body });
    },
    async verifyConnection() {
      await transport.verify();
    },
  };
}
