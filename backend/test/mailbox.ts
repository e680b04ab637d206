import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string[];
  subject: string;
  text: string;
  html: string | false;
  messageId: string;
}

/** A real SMTP server on a free local port. A mail is in `mails` before its sender hears that it was accepted. */
export async function startMailbox() {
  const mails: ReceivedMail[] = [];
  const refused = new Set<string>();
  let server;

  const listen = (port: number) =>
    new Promise<number>((resolve, reject) => {
      server = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onRcptTo({ address }, _session, done) {
          done(refused.has(address) ? Object.assign(new Error('No such user'), { responseCode: 550 }) : null);
        },
        onData(stream, { envelope }, done) {
          simpleParser(stream).then(({ subject, text, html, messageId }) => {
            mails.push({ to: envelope.rcptTo.map(({ address }) => address), subject, text, html, messageId });
            done();
          }, done);
        },
      });
      server.on('error', reject);
      server.listen(port, '127.0.0.1', () => resolve(server.server.address().port));
    });

  const port = await listen(0);
  const to = (email: string) => mails.filter((mail) => mail.to.includes(email));
  return {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    to,
    /** The newest code mailed to the address. */
    codeFor: (email: string): string =>
      to(email)
        .findLast(({ subject }) => /\d{6}/.test(subject))!
        .subject.match(/\d{6}/)![0],
    /** Addresses in here get a 550. */
    refused,
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
    /** Comes back on the same port after `stop`. */
    resume: () => listen(port),
  };
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;
