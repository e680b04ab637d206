import type { Catalog } from '../en';

export const questions: Catalog['questions'] = {
  about: {
    career: {
      ask: 'Wie steht es heute um meinen Beruf?',
      whether: 'Ist jetzt eine gute Zeit für einen Schritt nach vorn im Beruf?',
      how: 'Wie kann ich meine Arbeit sichtbarer machen?',
      why: 'Warum ist meine Arbeit gerade so mühsam?',
      when: 'Wann geht es beruflich wieder voran?',
    },
    relationships: {
      ask: 'Wie steht es heute um meine Beziehungen?',
      whether: 'Ist jetzt eine gute Zeit, eine Beziehung zu vertiefen?',
      how: 'Wie kann ich einem geliebten Menschen näherkommen?',
      why: 'Warum kosten meine Beziehungen gerade mehr Mühe?',
      when: 'Wann werden meine Beziehungen leichter?',
    },
    finance: {
      ask: 'Wie steht es heute um meine Finanzen?',
      whether: 'Ist jetzt eine gute Zeit, meine Finanzen zu verbessern?',
      how: 'Wie kann ich mehr aus meinem Geld machen?',
      why: 'Warum rinnt mir das Geld durch die Finger?',
      when: 'Wann ist das Geld nicht mehr so knapp?',
    },
    health: {
      ask: 'Wie steht es heute um meine Gesundheit?',
      whether: 'Ist jetzt eine gute Zeit für eine gesunde Gewohnheit?',
      how: 'Wie kann ich meine Energie erhalten?',
      why: 'Warum habe ich gerade weniger Energie?',
      when: 'Wann kommt meine Energie zurück?',
    },
    family: {
      ask: 'Wie steht es heute um mein Familienleben?',
      whether: 'Ist jetzt eine gute Zeit, die Familie zusammenzubringen?',
      how: 'Wie kann ich zu Hause für mehr Freude sorgen?',
      why: 'Warum ist es zu Hause so angespannt?',
      when: 'Wann wird das Familienleben ruhiger?',
    },
    education: {
      ask: 'Wie steht es heute ums Lernen?',
      whether: 'Ist jetzt eine gute Zeit, etwas Neues zu lernen?',
      how: 'Wie kann ich beim Lernen mehr erreichen?',
      why: 'Warum fällt mir die Konzentration gerade schwer?',
      when: 'Wann fällt mir das Lernen leichter?',
    },
    investment: {
      ask: 'Wie steht es heute um meine Geldanlagen?',
      whether: 'Ist jetzt eine gute Zeit, meine Geldanlagen zu planen?',
      how: 'Wie kann ich überlegter investieren?',
      why: 'Warum bin ich beim Investieren so unsicher?',
      when: 'Wann sehe ich bei Geldanlagen klarer?',
    },
    sudden_events: {
      ask: 'Muss ich heute mit Unerwartetem rechnen?',
      whether: 'Ist jetzt eine gute Zeit für eine plötzliche Veränderung?',
      how: 'Wie kann ich das Beste aus Überraschungen machen?',
      why: 'Warum durchkreuzt Unerwartetes meine Pläne?',
      when: 'Wann gibt es weniger Überraschungen?',
    },
  },
  elderCareer: {
    ask: 'Wie steht es heute um meine Arbeit und meine Projekte?',
    whether: 'Ist jetzt eine gute Zeit für ein neues Projekt?',
    how: 'Wie kann ich meine Erfahrung in Projekte einbringen?',
    why: 'Warum stocken meine Projekte?',
    when: 'Wann kommen meine Projekte wieder in Gang?',
  },
  openings: {
    whether: {
      green: 'Ja, die nächsten zwei Wochen sehen günstig aus.',
      amber: 'Durchaus, wenn du deine Tage gut wählst: Die nächsten zwei Wochen sind gemischt.',
      red: 'Besser jetzt vorbereiten und später handeln: Die nächsten zwei Wochen verlangen Achtsamkeit.',
    },
    how: 'Beginne mit den zwei Schritten unten, solange {planet} dich stärkt, also bis zum {date}.',
    why: 'Dein Horoskop deutet auf {planet:acc}. Der Druck ist vorübergehend und dauert bis zum {date}.',
    when: 'Dein Horoskop zeigt am {date} eine klare Wende zum Besseren.',
    whenFar: 'Es wird eher nach und nach leichter als an einem bestimmten Tag.',
  },
  lasts: 'Dieser Einfluss dauert bis zum {date}.',
  best: {
    now: 'Von heute bis zum {date} stehen die Zeichen günstig.',
    today: 'Heute ist ein günstiger Tag dafür.',
    span: 'Deine nächsten günstigen Tage reichen vom {fromDate} bis zum {toDate}.',
    day: 'Dein nächster günstiger Tag ist der {date}.',
  },
  hardest: {
    span: 'Geh es vom {fromDate} bis zum {toDate} ruhig an.',
    day: 'Geh es am {date} ruhig an.',
  },
  noBest: 'Klar günstige Tage sind noch nicht in Sicht, also mach kleine Schritte.',
  steps: 'Das kannst du tun:',
};
