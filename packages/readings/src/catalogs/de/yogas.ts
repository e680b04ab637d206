import type { Catalog } from '../en';

export const yogas: Catalog['yogas'] = {
  hamsa: {
    name: 'Hamsa-Yoga',
    description:
      'Urteilskraft und Güte wecken oft Vertrauen in dich, denn Jupiter steht stark in einem deiner vier Haupthäuser.',
  },
  malavya: {
    name: 'Malavya-Yoga',
    description:
      'Charme, Schönheitssinn und ein behagliches Zuhause liegen dir oft, denn Venus steht stark in einem deiner vier Haupthäuser.',
  },
  ruchaka: {
    name: 'Ruchaka-Yoga',
    description:
      'Du hast oft den Mut voranzugehen und die Kraft zum Abschluss, denn Mars steht stark in einem deiner vier Haupthäuser.',
  },
  bhadra: {
    name: 'Bhadra-Yoga',
    description:
      'Du lernst meist schnell und erklärst klar, denn Merkur steht stark in einem deiner vier Haupthäuser.',
  },
  shasha: {
    name: 'Shasha-Yoga',
    description:
      'Geduld und Fleiß können dir bleibende Achtung bringen, denn Saturn steht stark in einem deiner vier Haupthäuser.',
  },
  dharma_karmadhipati: {
    name: 'Dharma-Karmadhipati-Yoga',
    description:
      'Wo du überzeugt bist, gibst du oft dein Bestes und findest Anerkennung, denn die Herrscher von Glück und Berufung sind verbunden.',
  },
  lakshmi: {
    name: 'Lakshmi-Yoga',
    description:
      'Wohlstand, Glück und Großmut können gemeinsam wachsen, denn der Herrscher deines Glücks steht stark in einem Haupthaus.',
  },
  gajakesari: {
    name: 'Gajakesari-Yoga',
    description:
      'Innere Ruhe und ein guter Ruf können dich durch Rückschläge tragen, denn Jupiter steht bei deinem Mond oder im Winkel dazu.',
  },
  raja: {
    name: 'Raja-Yoga',
    description:
      'Dein Einsatz trifft oft auf die rechte Gelegenheit, und andere folgen dir gern, denn die Herrscher von Tatkraft und Glück sind verbunden.',
  },
  yogakaraka: {
    name: 'Yogakaraka-Yoga',
    description:
      'Fortschritt kann leichter fallen, vor allem in den Perioden dieses Planeten, denn er steht gut und regiert Tatkraft und Glück zugleich.',
  },
  saraswati: {
    name: 'Saraswati-Yoga',
    description:
      'Du hast vielleicht eine Gabe für Wissen, Sprache oder Musik, denn Merkur, Jupiter und Venus stehen in förderlichen Häusern.',
  },
  adhi: {
    name: 'Adhi-Yoga',
    description:
      'Treue Verbündete und ruhige Führung können dir den Weg ebnen, denn Merkur, Jupiter und Venus sammeln sich gegenüber deinem Mond.',
  },
  maha_parivartana: {
    name: 'Maha-Parivartana-Yoga',
    description:
      'Erfolg in einem Bereich beflügelt oft einen anderen, denn Herrscher günstiger Häuser haben ihre Zeichen getauscht.',
  },
  dhana: {
    name: 'Dhana-Yoga',
    description:
      'Mit der Zeit kannst du gut Mittel aufbauen und bewahren, denn die Herrscher deiner Wohlstandshäuser sind verbunden.',
  },
  neecha_bhanga: {
    name: 'Neecha-Bhanga-Raja-Yoga',
    description:
      'Was anfangs schwerfällt, kann zur Stärke werden, denn ein Planet in seinem schwächsten Zeichen wird von einem anderen gestützt.',
  },
  chamara: {
    name: 'Chamara-Yoga',
    description:
      'Man hört dir meist zu und schätzt dein Wissen, denn sanfte Planeten stützen ein wichtiges Haus.',
  },
  kalanidhi: {
    name: 'Kalanidhi-Yoga',
    description:
      'Können in Kunst oder Wissen kann dir Wertschätzung bringen, denn Merkur und Venus stützen Jupiter in einem Haus des Lernens.',
  },
  parvata: {
    name: 'Parvata-Yoga',
    description:
      'Das Leben kann dir festen Boden und genug zum Teilen geben, denn in deinen Haupthäusern stehen nur sanfte Planeten.',
  },
  shankha: {
    name: 'Shankha-Yoga',
    description:
      'Fairness und Lernfreude können dich zufrieden machen, denn dein Geburtsherrscher ist stark, und die Herrscher von Talent und Einsatz wirken zusammen.',
  },
  lagnadhi: {
    name: 'Lagnadhi-Yoga',
    description:
      'Gute Gesellschaft und Besonnenheit geben dir meist Ruhe, denn sanfte Planeten stehen ungestört in deinem 7. und 8. Haus.',
  },
  amala: {
    name: 'Amala-Yoga',
    description:
      'Man kennt dich meist als ehrlich und anständig, denn in deinem 10. Haus stehen nur sanfte Planeten.',
  },
  vasumati: {
    name: 'Vasumati-Yoga',
    description:
      'Was du hast, wächst meist durch eigenen Einsatz, denn Merkur, Jupiter und Venus stehen vom Mond aus in Häusern des Wachstums.',
  },
  chandra_mangala: {
    name: 'Chandra-Mangala-Yoga',
    description:
      'Du bist meist findig und setzt Gefühle rasch in Taten um, denn Mond und Mars teilen sich ein Zeichen.',
  },
  budha_aditya: {
    name: 'Budha-Aditya-Yoga',
    description:
      'Ein wacher Geist lässt dich schnell Neues lernen, denn Merkur teilt das Zeichen der Sonne, ohne überstrahlt zu werden.',
  },
  guru_mangala: {
    name: 'Guru-Mangala-Yoga',
    description:
      'Du setzt dich oft für gute Ziele ein und reißt andere mit, denn Jupiter und Mars stehen zusammen oder einander gegenüber.',
  },
  shubha_kartari: {
    name: 'Shubha-Kartari-Yoga',
    description:
      'Hilfe kommt oft zur rechten Zeit, denn sanfte Planeten stehen zu beiden Seiten deines Aszendenten.',
  },
  harsha: {
    name: 'Harsha-Yoga',
    description:
      'Von Schwierigkeiten erholst du dich meist guten Mutes, denn der Herrscher der Hindernisse steht so, dass er dir nützt.',
  },
  sarala: {
    name: 'Sarala-Yoga',
    description:
      'Bei plötzlichem Wandel kannst du mutig und klar bleiben, denn der Herrscher der Umbrüche steht so, dass er dir nützt.',
  },
  vimala: {
    name: 'Vimala-Yoga',
    description:
      'Du bist meist unabhängig und sorgsam mit dem, was du hast, denn der Herrscher der Verluste steht so, dass er dir nützt.',
  },
  durudhara: {
    name: 'Durudhara-Yoga',
    description:
      'Du fühlst dich meist getragen und gibst gern zurück, denn zu beiden Seiten deines Mondes stehen Planeten.',
  },
  sunapha: {
    name: 'Sunapha-Yoga',
    description:
      'Du kommst meist aus eigener Kraft voran, denn das Zeichen nach deinem Mond trägt einen stützenden Planeten.',
  },
  anapha: {
    name: 'Anapha-Yoga',
    description:
      'Mit deiner gelassenen Art bist du gern gesehen und auch allein zufrieden, denn das Zeichen vor deinem Mond trägt einen stützenden Planeten.',
  },
  ubhayachari: {
    name: 'Ubhayachari-Yoga',
    description:
      'Ruhiges Selbstvertrauen hilft dir im Umgang mit allen, denn zu beiden Seiten deiner Sonne stehen Planeten.',
  },
  vesi: {
    name: 'Vesi-Yoga',
    description:
      'Du bist meist aufrichtig und gerecht und gewinnst so Vertrauen, denn das Zeichen nach deiner Sonne trägt einen stützenden Planeten.',
  },
  vasi: {
    name: 'Vasi-Yoga',
    description:
      'Du bist meist tüchtig und großzügig und merkst dir viel, denn das Zeichen vor deiner Sonne trägt einen stützenden Planeten.',
  },
};
