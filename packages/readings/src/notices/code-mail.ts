import type { Words } from '../words';

export interface MailText {
  subject: string;
  text: string;
}

export function codeMail(purpose: 'signIn' | 'alertAddress', code: string, { say, text }: Words): MailText {
  const { [purpose]: mail, closing } = text.notices.codeMails;
  return { subject: say(mail.subject, { code }), text: `${say(mail.opening, { code })}\n\n${closing}` };
}
