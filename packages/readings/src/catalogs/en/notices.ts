export const notices = {
  // Mails that carry a six-digit {code}. "Astrology Guidance" is the app's name and stays as it is.
  codeMails: {
    signIn: {
      subject: '{code} is your Astrology Guidance sign-in code',
      opening: 'Enter {code} in the app to sign in.',
    },
    alertAddress: {
      subject: '{code} confirms your address for Astrology Guidance alerts',
      opening: 'Enter {code} in the app to receive your alerts at this address.',
    },
    closing: 'The code works once, for ten minutes. If you did not ask for it, you can ignore this mail.',
  },

  // An alert's title, in the inbox, a push and a mail's subject. {sphere} is a life sphere, such as "career".
  titles: {
    risk: 'A window for a calculated risk',
    purchase: 'A window for a major purchase',
    run: 'A favourable run of days',
    sphere: 'Good days for {sphere}',
  },

  // An alert's text opens with its dates: one day, or the first and last of several.
  oneDay: 'The timing is favourable on {date}.',
  days: 'The timing is favourable from {fromDate} to {toDate}.',

  // Then comes one line of advice. `minor` replaces the others for someone under 18, on money, work or romance.
  advice: {
    risk: 'Your chart supports a considered step. Check the facts, and risk only what you can afford to lose.',
    purchase: 'Money matters are well supported. Compare prices and keep to your budget.',
    run: 'Most areas of life are well supported, so this is a good time to move a plan forward.',
    sphere: 'Your chart supports this area of life, so prepare your next step.',
    minor: 'These are good days to try something new, together with an adult you trust.',
  },

  // {wish} is what the user typed when setting the alert. {name} is the relative whose chart was read.
  watching: 'You asked to watch for: “{wish}”',
  whose: 'This alert reads the chart of {name}.',

  // The last paragraph of an alert's mail.
  mailClosing:
    'This is guidance, not professional advice. To stop these mails, change this alert in the Astrology Guidance app.',
};
