import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';
import { findFreePort } from '../../support/free-port.ts';

/** Starts an SMTP server on loopback that keeps what it receives. Await it at the top level of a drill file. */
export async function startMailServer() {
  const port = await findFreePort();
  const latestMailByAddress = new Map<string, ParsedMail>();
  let server: SMTPServer;

  function start() {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      async onData(stream, { envelope }, callback) {
        latestMailByAddress.set(
          envelope.rcptTo[0].address,
          await simpleParser(stream),
        );
        callback();
      },
    });
    return new Promise<void>(resolve =>
      server.listen(port, '127.0.0.1', resolve),
    );
  }

  const stop = () => new Promise<void>(resolve => server.close(resolve));

  await start();
  afterAll(stop);
  return {
    url: `smtp://127.0.0.1:${port}`,
    start,
    stop,
    readCode: (address: string) =>
      latestMailByAddress.get(address)?.text?.match(/\d{6}/)?.[0],
  };
}
