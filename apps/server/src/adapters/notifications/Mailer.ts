/** `subject` and `text` are plain text, and may contain anything that a user typed. */
export type Email = { recipientAddress: string; subject: string; text: string };

/** `sendEmail` rejects unless the mail server accepts the message. */
export type Mailer = { sendEmail: (email: Email) => Promise<void> };
