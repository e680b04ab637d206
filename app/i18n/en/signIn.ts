export const signIn = {
  badge: 'Vedic astrology',
  // One sentence on two lines; the second is in gold.
  headline: 'Guidance from',
  headlineAccent: 'your moment of birth',
  lead: 'A daily outlook and answers to your own questions, read from your whole birth chart, with the reasons shown.',
  title: 'Sign in',
  email: 'Email',
  emailHint: 'We send you a six-digit code. No password needed.',
  sendCode: 'Send code',
  codeTitle: 'Enter your code',
  code: 'Code',
  // {email} is an address, and {minutes} is 10.
  sent: 'We sent a code to {email}. It works for {minutes} minutes.',
  terminal: 'This server sends no email. Look for the code in the terminal where it runs.',
  submit: 'Sign in',
  resend: 'Send a new code',
  resent: 'A new code is on its way.',
  changeEmail: 'Change email',
};
