import { expect, it } from 'vitest';
import { startSmtpServer } from '../../test/start-smtp-server.ts';
import { RecipientRefusedError } from '../ports/mailer.ts';
import { createSmtpMailer } from './smtp-mailer.ts';

const EMAIL = { to: 'marek@example.com', subject: 'Twój kod', text: 'Zażółć gęślą jaźń\n' };

function sendEmail(smtpServer) {
  return createSmtpMailer(smtpServer.url, 'no-reply@fach.example').sendEmail(EMAIL);
}

function createRefusingHandler(responseCode, message = 'refused') {
  return (_address, _session, callback) => callback(Object.assign(new Error(message), { responseCode }));
}

it('delivers Polish text unchanged', async () => {
  const smtpServer = await startSmtpServer();

  await sendEmail(smtpServer);

  expect(smtpServer.receivedEmails).toMatchObject([{ subject: EMAIL.subject, text: EMAIL.text }]);
});

it('throws RecipientRefusedError when the recipient is refused permanently', async () => {
  const smtpServer = await startSmtpServer({ onRcptTo: createRefusingHandler(550) });

  await expect(sendEmail(smtpServer)).rejects.toBeInstanceOf(RecipientRefusedError);
});

it.each([
  ['the recipient is refused temporarily', { onRcptTo: createRefusingHandler(450) }],
  ['authentication is required', { onRcptTo: createRefusingHandler(530) }],
  ['relaying is denied', { onRcptTo: createRefusingHandler(554, '5.7.1 Relay access denied') }],
  ['the sender is refused at RCPT TO', { onRcptTo: createRefusingHandler(550, '5.1.8 Sender address rejected') }],
  ['the sender is refused', { onMailFrom: createRefusingHandler(550) }],
])('throws the SMTP error when %s', async (_description, handlers) => {
  const smtpServer = await startSmtpServer(handlers);

  await expect(sendEmail(smtpServer)).rejects.toMatchObject({ code: 'EENVELOPE' });
});

it('omits the reply from the error when the content is refused', async () => {
  const smtpServer = await startSmtpServer({
    onData: (stream, session, callback) =>
      stream.resume().on('end', () => createRefusingHandler(554, 'spam in 123456')(stream, session, callback)),
  });

  await expect(sendEmail(smtpServer)).rejects.toEqual(new Error('the SMTP server refused DATA with status 554'));
});

it('rejects when the server is not listening', async () => {
  const smtpServer = await startSmtpServer();
  await smtpServer.stopServer();

  await expect(sendEmail(smtpServer)).rejects.toMatchObject({ code: 'ESOCKET' });
});

it('times out when the server sends no greeting', async () => {
  const smtpServer = await startSmtpServer({ onConnect: () => undefined });

  await expect(sendEmail(smtpServer)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
