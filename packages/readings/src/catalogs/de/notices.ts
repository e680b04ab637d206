import type { Catalog } from '../en';

export const notices: Catalog['notices'] = {
  codeMails: {
    signIn: {
      subject: '{code} ist dein Anmeldecode für Astrology Guidance',
      opening: 'Gib {code} in der App ein, um dich anzumelden.',
    },
    alertAddress: {
      subject: '{code} bestätigt deine Adresse für Hinweise von Astrology Guidance',
      opening: 'Gib {code} in der App ein, um Hinweise an diese Adresse zu erhalten.',
    },
    closing:
      'Der Code gilt einmal und zehn Minuten lang. Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail einfach.',
  },
  titles: {
    risk: 'Ein Zeitfenster für ein kalkuliertes Risiko',
    purchase: 'Ein Zeitfenster für eine große Anschaffung',
    run: 'Eine Reihe günstiger Tage',
    sphere: 'Gute Tage für {sphere}',
  },
  oneDay: 'Am {date} stehen die Zeichen günstig.',
  days: 'Vom {fromDate} bis zum {toDate} stehen die Zeichen günstig.',
  advice: {
    risk: 'Dein Horoskop stützt einen überlegten Schritt. Prüfe die Fakten und riskiere nur, was du entbehren kannst.',
    purchase: 'Gelddinge haben Rückenwind. Vergleiche Preise und bleib im Budget.',
    run: 'Die meisten Lebensbereiche haben Rückenwind: eine gute Zeit, einen Plan voranzubringen.',
    sphere: 'Dein Horoskop stützt diesen Lebensbereich, also bereite den nächsten Schritt vor.',
    minor: 'Gute Tage, um mit einem vertrauten Erwachsenen etwas Neues auszuprobieren.',
  },
  watching: 'Darauf wolltest du hingewiesen werden: „{wish}“',
  whose: 'Dieser Hinweis beruht auf dem Horoskop von {name}.',
  mailClosing:
    'Dies ist eine Orientierung, keine fachliche Beratung. Um diese E-Mails abzustellen, ändere den Hinweis in der App Astrology Guidance.',
};
