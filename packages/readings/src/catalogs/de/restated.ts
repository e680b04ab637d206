import type { Catalog } from '../en';

export const restated: Catalog['restated'] = {
  career: {
    helps: {
      saturn: 'Andere verlassen sich auf deine Gründlichkeit.',
      sun: 'Du kannst jetzt gut die Führung übernehmen.',
      mercury: 'Planen und Erklären sind jetzt deine Stärken.',
    },
    hinders: {
      saturn: 'Es geht in kleineren Schritten voran, als dir lieb ist.',
      sun: 'Gute Arbeit bleibt womöglich unbemerkt.',
      mercury: 'Du musst dein Anliegen vielleicht wiederholen.',
    },
  },
  relationships: {
    helps: {
      venus: 'Gemeinsame Zeit fühlt sich leicht an.',
      jupiter: 'Deine Nächsten denken das Beste von dir.',
      mars: 'Gemeinsam aktiv zu sein verbindet.',
    },
    hinders: {
      venus: 'Zuneigung zeigt sich vielleicht anders als erhofft.',
      jupiter: 'Du erwartest vielleicht mehr, als jemand geben kann.',
      mars: 'Der Ärger spricht schneller als die Güte.',
    },
  },
  finance: {
    helps: {
      jupiter: 'Dein Budget lässt mehr Raum zum Planen.',
      venus: 'Du bekommst meist viel für dein Geld.',
      mercury: 'Papiere und Zahlungen lassen sich leicht ordnen.',
    },
    hinders: {
      jupiter: 'Du rechnest leicht mit Geld, das noch nicht da ist.',
      venus: 'Kleiner Luxus summiert sich schneller als gedacht.',
      mercury: 'Vertragsdetails verdienen einen zweiten Blick.',
    },
  },
  health: {
    helps: {
      sun: 'Du wachst meist mit Schwung auf.',
      mars: 'Bewegung gibt dir mehr, als sie kostet.',
      saturn: 'Kleine tägliche Gewohnheiten tun dir gut.',
    },
    hinders: {
      sun: 'Lange Tage zehren mehr als sonst.',
      mars: 'Unruhe lässt sich leicht mit Energie verwechseln.',
      saturn: 'Dein Körper braucht länger zur Erholung.',
    },
  },
  family: {
    helps: {
      moon: 'Du spürst leicht, was zu Hause gebraucht wird.',
      jupiter: 'Jung und Alt haben einander viel zu geben.',
      venus: 'Kleine Freuden sind mit der Familie schöner.',
    },
    hinders: {
      moon: 'Jemand zu Hause braucht vielleicht mehr Zuspruch.',
      jupiter: 'Verwandte raten dir vielleicht mehr, als du möchtest.',
      venus: 'Fürsorge gilt zu Hause schnell als selbstverständlich.',
    },
  },
  education: {
    helps: {
      mercury: 'Du siehst, wie Ideen zusammenhängen.',
      jupiter: 'Dein Verständnis wird weiter und tiefer.',
      ketu: 'Antworten kommen beim stillen Nachdenken.',
    },
    hinders: {
      mercury: 'Manche Erklärung brauchst du zweimal.',
      jupiter: 'Du fängst leicht mehr an, als du beenden kannst.',
      ketu: 'Der Sinn einer Lektion ist manchmal schwer zu sehen.',
    },
  },
  investment: {
    helps: {
      mercury: 'Angebote zu vergleichen fällt leicht.',
      rahu: 'Neue Felder lohnen einen Blick, ganz ohne Eile.',
      jupiter: 'Du denkst leichter in Jahren als in Tagen.',
    },
    hinders: {
      mercury: 'Zu viele Zahlen trüben eine einfache Wahl.',
      rahu: 'Die Angst, etwas zu verpassen, drängt zur Eile.',
      jupiter: 'Du setzt womöglich mehr ein, als klug ist.',
    },
  },
  sudden_events: {
    helps: {
      mars: 'Du hast den Mut für alles, was kommt.',
      rahu: 'Unbekanntes reizt dich eher, als dass es dich stört.',
      ketu: 'Einen überholten Plan lässt du leicht los.',
    },
    hinders: {
      mars: 'Schnelle Reaktionen können Kleines groß machen.',
      rahu: 'Manches ist anders, als es zuerst scheint.',
      ketu: 'Ein offenes Detail kann eine Absprache kippen.',
    },
  },
};
