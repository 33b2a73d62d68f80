import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { afterAll, expect, it } from '@jest/globals';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from './createSmtpMailer.ts';

const UNKNOWN_ADDRESS = 'unknown@example.com';

const messages = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) => done(address === UNKNOWN_ADDRESS ? new Error(`No ${address}`) : null),
  onData: async (stream, { envelope }, done) => {
    const [header, ...paragraphs] = (await readText(stream)).split('\r\n\r\n');
    messages.push({
      senderAddress: envelope.mailFrom.address,
      recipientAddresses: envelope.rcptTo.map(({ address }) => address),
      headerLines: header.split('\r\n'),
      body: paragraphs.join('\r\n\r\n').trimEnd(),
    });
    done();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

const mailer = createSmtpMailer({
  smtpUrl: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
  senderAddress: 'posts@example.com',
});

/** Resolves to the message that the mail server received. */
async function sendEmail(fields) {
  await mailer.sendEmail({ recipientAddress: 'maya@example.com', subject: 'Failed', text: 'Retry it.', ...fields });
  return messages.at(-1);
}

it('delivers the subject and text from the sender to the recipient', async () => {
  expect(await sendEmail()).toEqual({
    senderAddress: 'posts@example.com',
    recipientAddresses: ['maya@example.com'],
    headerLines: expect.arrayContaining(['Subject: Failed']),
    body: 'Retry it.',
  });
});

it('keeps a subject with a line break in one header', async () => {
  expect(await sendEmail({ subject: 'Leg day\r\nBcc: other@example.com' })).toMatchObject({
    recipientAddresses: ['maya@example.com'],
    headerLines: expect.arrayContaining(['Subject: Leg day Bcc: other@example.com']),
  });
});

it('sends markup as plain text', async () => {
  expect(await sendEmail({ text: '<b>Leg day</b>' })).toMatchObject({
    headerLines: expect.arrayContaining(['Content-Type: text/plain; charset=utf-8']),
    body: '<b>Leg day</b>',
  });
});

it('keeps the text after a line that holds only a period', async () => {
  expect((await sendEmail({ text: 'One\r\n.\r\nTwo' })).body).toBe('One\r\n.\r\nTwo');
});

it("rejects without the recipient's address when the mail server refuses it", async () => {
  await expect(sendEmail({ recipientAddress: UNKNOWN_ADDRESS })).rejects.toMatchObject({
    message: 'SMTP delivery failed with code (EENVELOPE) and responseCode (550)',
  });
});
