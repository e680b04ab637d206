import type { CodeSent } from '@astro/contract';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

/** Plain text only, so that what a user typed is never markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** Gives every attempt the same Message-ID, so that a mailbox can drop a second copy. */
  key?: string;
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
  const domain = /@([^@\s>]+)>?$/.exec(MAIL_FROM ?? '')?.[1] ?? 'localhost';
  return {
    delivery: 'email',
    async send({ key, ...mail }) {
      await transport.sendMail({ ...mail, messageId: key && `<${key}@${domain}>` });
    },
    close: () => transport.close(),
  };
}

/** Whether a failure to send was the mail server turning down the address, and if so whether for good. */
export function refusalOfRecipient(error: unknown): 'lasting' | 'passing' | null {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  if (command !== 'RCPT TO') return null;
  return responseCode >= 500 ? 'lasting' : 'passing';
}
