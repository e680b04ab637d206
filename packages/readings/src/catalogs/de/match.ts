import type { Catalog } from '../en';

export const match: Catalog['match'] = {
  factors: {
    varna: {
      name: 'Varna',
      plainName: 'Werte',
      meaning: 'Wie beide an Pflicht und Arbeit herangehen. Gemeint sind Mondzeichen, nie Kasten.',
    },
    vashya: {
      name: 'Vashya',
      plainName: 'Geben und Nehmen',
      meaning: 'Wie leicht beide aufeinander eingehen.',
    },
    tara: {
      name: 'Tara',
      plainName: 'Glück',
      meaning: 'Ob sich die beiden Geburtssterne unterstützen.',
    },
    yoni: {
      name: 'Yoni',
      plainName: 'Instinkt',
      meaning: 'Wie natürlich Instinkte und Gewohnheiten zusammenpassen.',
    },
    graha_maitri: {
      name: 'Graha Maitri',
      plainName: 'Freundschaft',
      meaning: 'Wie gut sich beide gedanklich verstehen.',
    },
    gana: {
      name: 'Gana',
      plainName: 'Temperament',
      meaning: 'Wie ähnlich sich beide im Alltag sind.',
    },
    bhakoot: {
      name: 'Bhakoot',
      plainName: 'Gemeinsames Leben',
      meaning: 'Wie gut Gefühle und Zukunftspläne zusammengehen.',
    },
    nadi: {
      name: 'Nadi',
      plainName: 'Lebenskraft',
      meaning: 'Ob sich die beiden Energien ausgleichen.',
    },
  },
  verdicts: {
    low: 'Verschiedene Naturen, die Achtsamkeit brauchen',
    fair: 'Eine tragfähige Verbindung',
    good: 'Eine gute Verbindung',
    excellent: 'Eine hervorragende Verbindung',
  },
  cancelled: '{factor} erhält wenige Punkte, doch traditionell ist dieses Dosha hier aufgehoben.',
  cancellations: {
    friendly_lords: 'Die beiden Mondzeichen haben denselben Herrscher oder befreundete Herrscher.',
    friendly_navamsa_lords: 'Im Navamsa verstehen sich die Herrscher der beiden Monde gut.',
    opposite_signs: 'Die beiden Monde stehen sich gegenüber.',
    distinct_moons:
      'Die beiden Monde stehen nah beieinander, unterscheiden sich aber in Zeichen, Stern oder Viertel.',
  },
  manglikShared: 'Beide Horoskope sind Manglik. Das gleicht sich aus, und das Dosha ist aufgehoben.',
  manglikEased:
    'Das Horoskop von {name} ist Manglik, doch andere Stellungen besänftigen Mars und heben das Dosha auf.',
  contacts: {
    conjunct: '{planet} von {name} und {otherPlanet} von {otherName} teilen sich ein Zeichen.',
    in_house: '{planet} von {name} fällt bei {otherName} auf das {house}.',
    mutual_aspect: '{planet} von {name} und {otherPlanet} von {otherName} aspektieren einander.',
    aspect: '{planet} von {name} aspektiert wohlwollend {otherPlanet:acc} von {otherName}.',
    trine: '{planet} von {name} und {otherPlanet} von {otherName} stehen in Zeichen desselben Elements.',
    navamsa:
      'Im Navamsa, dem Horoskop des inneren Wesens, trifft {planet} von {name} auf {otherPlanet:acc} von {otherName}.',
  },
  gifts: {
    sun: 'Das bringt Respekt und eine gemeinsame Richtung.',
    moon: 'So fühlt man sich miteinander leicht zu Hause.',
    mars: 'Das sorgt für Funken und Anziehung.',
    mercury: 'Das lässt Gespräche fließen.',
    jupiter: 'Das bringt Vertrauen, Großmut und Nachsicht.',
    venus: 'Das bringt Zuneigung und gemeinsame Freuden.',
  },
  doshas: {
    nadi: 'Beide Monde haben dieselbe Nadi (Nadi-Dosha). Beide ermüden womöglich auf ähnliche Weise, also lasst Raum für Erholung. Das ist kein medizinischer Befund.',
    bhakoot:
      'Die Mondzeichen stehen in einem heiklen Winkel (Bhakoot-Dosha). Die Prioritäten können abweichen, also sprecht früh und oft über Pläne.',
    gana: 'Die Temperamente sind verschieden (Gana-Dosha). Lasst einander das eigene Tempo und die eigene Art.',
    graha_maitri:
      'Die Herrscher der Mondzeichen sind nicht befreundet (Graha Maitri). Fragt nach, wie etwas gemeint war, bevor ihr es übel nehmt.',
  },
  manglik:
    'Bezogen auf {references} ist das Horoskop von {name} Manglik, und das von {otherName} gleicht es nicht aus. Das ist häufig und verlangt Geduld bei Streit.',
  references: {
    ascendant: 'den Aszendenten',
    moon: 'den Mond',
    venus: 'die Venus',
  },
  uncertainSign:
    'Die Geburtszeit von {name} ist unbekannt, und an jenem Tag kommen {signs} als Mondzeichen infrage. Mehrere Faktoren sind daher unsicher.',
  uncertainStar:
    'Die Geburtszeit von {name} ist unbekannt, und der Mond durchlief an jenem Tag {nakshatras}. Einige Faktoren sind daher unsicher.',
  onMoon: {
    saturn:
      'Saturn von {name} fällt auf den Mond von {otherName}. Das gibt Halt, kann aber streng wirken, also sprecht auch das Liebe aus.',
    mars: 'Mars von {name} fällt auf den Mond von {otherName}. Es kann schnell hitzig werden, also haltet vor dem Antworten inne.',
    rahu: 'Rahu von {name} fällt auf den Mond von {otherName}. Gefühle können hochschlagen, also bleibt realistisch.',
  },
  notes: {
    averaged:
      'Varna und Gana hängen traditionell von Geschlechterrollen ab. Die Angaben legen diese nicht fest, daher zählt das Mittel beider Richtungen.',
    noon: 'Ohne Geburtszeit wird das Horoskop von {name} für 12 Uhr und ohne Häuser berechnet.',
    range: 'Je nach Geburtszeit liegt die Summe zwischen {lowest} und {highest} von 36.',
    minor:
      'An diesem Vergleich ist ein Kind beteiligt. Er beschreibt daher nur, wie zwei Naturen miteinander auskommen.',
  },
};
