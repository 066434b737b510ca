import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts an SMTP server on a loopback port for the current test. `handlers` are options of smtp-server. */
export async function startSmtpServer(handlers = {}) {
  const receivedEmails = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, _session, callback) {
      receivedEmails.push(await simpleParser(stream));
      callback();
    },
    ...handlers,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const stopServer = () => new Promise((resolve) => smtpServer.close(resolve));
  onTestFinished(stopServer);
  return { url: `smtp://127.0.0.1:${listener.address().port}`, receivedEmails, stopServer };
}
