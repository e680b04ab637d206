import type { Catalog } from '../en';

export const outlook: Catalog['outlook'] = {
  headlines: {
    quiet: [
      'Ein ruhiger Tag, ganz nach deinem Sinn',
      'Ein ruhiger Tag für Alltägliches',
      'Ein ruhiger Tag ohne Eile',
    ],
    bright: [
      'Heute spricht vieles für dich',
      'Ein großzügiger Tag: Nutze ihn',
      'Ein guter Tag für einen Anfang',
    ],
    gentle: [
      'Ein Tag für leise Schritte',
      'Tu heute weniger, und das in Ruhe',
      'Halte den Tag einfach und freundlich',
    ],
    green: {
      career: [
        'Zeig heute, was du kannst',
        'Dein Einsatz zählt heute mehr',
        'Ein guter Tag, etwas abzuschließen',
      ],
      relationships: [
        'Geh heute auf jemanden zu',
        'Gute Gesellschaft trägt den Tag',
        'Ein warmer Tag mit deinen Liebsten',
      ],
      finance: [
        'Schätze heute, was du hast',
        'Ein guter Tag, etwas zu sparen',
        'Ein Tag für kluge Entscheidungen',
      ],
      health: ['Heute hast du Energie', 'Ein guter Tag für Bewegung', 'Sorge heute gut für dich'],
      family: [
        'Zu Hause ist es heute am schönsten',
        'Ein warmer Tag für die Familie',
        'Nimm dir Zeit für deine Familie',
      ],
      education: ['Dein Kopf ist heute klar', 'Ein guter Tag zum Lernen', 'Folge heute deiner Neugier'],
      investment: [
        'Ein guter Tag, weit vorauszuplanen',
        'Geduld zahlt sich heute aus',
        'Kleine Schritte summieren sich',
      ],
      sudden_events: [
        'Lass Raum für eine schöne Überraschung',
        'Ein neuer Plan kann dir heute guttun',
        'Probiere heute etwas anderes',
      ],
    },
    red: {
      career: ['Heute eins nach dem anderen', 'Dranbleiben genügt heute', 'Verlange heute weniger von dir'],
      relationships: ['Hör heute etwas länger zu', 'Ein Tag für sanfte Worte', 'Lass anderen heute Zeit'],
      finance: ['Wünsche können einen Tag warten', 'Bleib heute beim Nötigen', 'Genieße, was nichts kostet'],
      health: ['Gönn dir heute Ruhe', 'Heb dir etwas Kraft auf', 'Lass es heute langsamer angehen'],
      family: [
        'Bring heute Geduld mit nach Hause',
        'Zu Hause zählen kleine Gesten',
        'Halte es zu Hause einfach',
      ],
      education: [
        'Ein Tag zum Wiederholen',
        'Lerne heute in kleinen Schritten',
        'Gönn deinem Kopf heute Pausen',
      ],
      investment: [
        'Große Entscheidungen dürfen warten',
        'Ein Tag zum Abwarten',
        'Schlaf noch einmal darüber',
      ],
      sudden_events: [
        'Plane heute etwas mehr Zeit ein',
        'Bleib heute flexibel',
        'Erst prüfen, dann in Ruhe los',
      ],
    },
  },
  changed: {
    began: {
      toGreen: 'Es sieht freundlicher aus als gestern.',
      upToAmber: 'Leichter als gestern, aber noch gemischt.',
      downToAmber: 'Nicht so glatt wie gestern, aber nur gemischt.',
      toRed: 'Heute braucht es mehr Achtsamkeit als gestern.',
    },
    ended: {
      toGreen: 'Ein Druck ist gewichen, und der Tag sieht günstig aus.',
      upToAmber: 'Ein Druck ist gewichen, doch der Tag bleibt gemischt.',
      downToAmber: 'Der Rückenwind von gestern lässt nach, der Tag ist gemischt.',
      toRed: 'Der Rückenwind von gestern lässt nach, also geh es ruhig an.',
    },
  },
  cancelled: {
    vedha: 'Ein Teil deines gewohnten Rückenwinds pausiert.',
    relief: 'Eine alte Schwierigkeit wiegt vorerst weniger.',
  },
  holds: {
    green: 'Weiterhin günstig, noch bis zum {date}.',
    amber: 'Weiterhin gemischt, bis zum {date}.',
    red: 'Geh es bis zum {date} ruhig an; dann wird es leichter.',
  },
  lastDay: {
    green: 'Noch bis heute Abend günstig.',
    amber: 'Noch bis heute Abend gemischt.',
    red: 'Noch ein Tag für leise Schritte; morgen sieht es leichter aus.',
  },
  sides: {
    helps: 'Das hilft dir: {text}',
    hinders: 'Achte darauf: {text}',
  },
  asides: {
    helps: 'Ein Lichtblick heute: {text}',
    hinders: 'Ein Vorbehalt heute: {text}',
  },
  notes: {
    whose: 'Das ist der Ausblick für {name}. Mit „du“ ist immer {name} gemeint.',
    unknownTime:
      'Die Geburtszeit ist unbekannt. Der Ausblick geht daher vom Mond um 12 Uhr aus, ohne Aszendent und Häuser.',
    uncertainSign:
      'Am Tag der Geburt wechselte der Mond das Zeichen. Der Ausblick rechnet mit dem Zeichen {sign}; eine genaue Uhrzeit könnte das ändern.',
    uncertainStar:
      'Am Tag der Geburt wechselte der Mond das Nakshatra. Der Ausblick rechnet mit {nakshatra}; Tageswechsel und Periodendaten sind daher ungefähr.',
  },
};
