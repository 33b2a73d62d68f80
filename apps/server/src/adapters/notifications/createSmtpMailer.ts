import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Mailer } from './Mailer.ts';

const SENDER_NAME = 'Creator Content Pipeline';
const TIMEOUT_MS = 30_000;

const smtpErrorSchema = z.object({ code: z.string().optional(), responseCode: z.number().optional() }).catch({});

export function createSmtpMailer({ smtpUrl, senderAddress }: { smtpUrl: string; senderAddress: string }): Mailer {
  const transport = createTransport({ url: smtpUrl, connectionTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS });

  return {
    sendEmail: async ({ recipientAddress, subject, text }) => {
      await transport
        .sendMail({
          from: { name: SENDER_NAME, address: senderAddress },
          // A string would be parsed as a list of addresses.
          to: { name: '', address: recipientAddress },
          headers: { 'Auto-Submitted': 'auto-generated' },
          subject,
          text,
        })
        .catch((error: unknown) => {
          // The original message quotes the mail server's reply, which can contain the recipient's address.
          const { code = 'none', responseCode = 'none' } = smtpErrorSchema.parse(error);
          throw new Error(`SMTP delivery failed with code (${code}) and responseCode (${responseCode})`);
        });
    },
  };
}
