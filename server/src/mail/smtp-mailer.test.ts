import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from './smtp-mailer.ts';

const MAIL = { to: 'maker@example.com', subject: 'Code', body: '123456' };

// Reaches this machine's own loopback listener, but is not a loopback name.
const NON_LOOPBACK_HOST = '0.0.0.0';

async function startServerWithoutTls(host) {
  const receivedPasswords = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      receivedPasswords.push(password);
      callback(null, { user: username });
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const url = `smtp://sender:secret@${host}:${smtp.server.address().port}`;
  return {
    mailer: createSmtpMailer(url, 'hello@example.com'),
    receivedPasswords,
  };
}

test('a server without STARTTLS gets neither the password nor the mail', async () => {
  const { mailer, receivedPasswords } =
    await startServerWithoutTls(NON_LOOPBACK_HOST);

  await expect(mailer.sendMail(MAIL)).rejects.toThrow(/STARTTLS/);
  expect(receivedPasswords).toEqual([]);
});

test('a server on loopback needs no STARTTLS', async () => {
  const { mailer, receivedPasswords } =
    await startServerWithoutTls('127.0.0.1');

  await mailer.sendMail(MAIL);

  expect(receivedPasswords).toEqual(['secret']);
});
