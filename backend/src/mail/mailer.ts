import type { CodeSent } from '@astro/contract';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

/** Plain text only, so that what a user typed is never markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The same on every attempt, so that a mailbox can drop a second copy. */
  messageId?: string;
}

export interface Mailer {
  delivery: CodeSent['delivery'];
  /** Resolves once the mail server has accepted the mail. */
  send: (mail: Mail) => Promise<void>;
  close: () => void;
}

const terminalMailer: Mailer = {
  delivery: 'terminal',
  async send({ to, subject, text }) {
    console.log(
      `\n──── Mail (printed, since SMTP_URL is not set)\nTo: ${to}\nSubject: ${subject}\n\n${text}\n────`,
    );
  },
  close() {},
};

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  if (!SMTP_URL) return terminalMailer;
  // nodemailer would wait for minutes, while someone looks at the sign-in screen.
  const transport = createTransport(
    { url: SMTP_URL, connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 20_000 },
    { from: MAIL_FROM },
  );
  return {
    delivery: 'email',
    send: async (mail) => void (await transport.sendMail(mail)),
    close: () => transport.close(),
  };
}
