import type { Lexicon } from './shape';

const NEXT = '(nächste|nächsten|nächster|nächstes|kommende|kommenden|kommendes)';
const THIS = '(diese|diesen|dieser|dieses|diesem)';

export const de: Lexicon = {
  common: `der, die, das, den, dem, des, ein, eine, einen, einem, einer, und, oder, ist, sind, bin, wird, werde, werden, habe, hat, es, zu, zum, zur, im, in, an, am, auf, aus, mit, für, von, bei, um, nicht, noch, schon, so, sich, was, wie, gut, gute, guter, zeit, endlich, bald, wieder, mehr, er, sie, ob, dass, doch, kann, geht, steht`,
  ignore: 'liebe grüße, am liebsten, lieber, auf jeden fall, in ordnung',
  personal: 'ich, mich, mir, mein[e|en|em|er|es], wir, uns, unser[e|en|em|er]',
  followsOn: 'und, was ist mit, dann, danach, stattdessen, erzähl mehr, was noch, wirklich, genauer',
  matter: {
    general:
      'leben, zukunft, allgemein, insgesamt, glück, glücklich, schicksal, horoskop:1, tageshoroskop, mein (tag|monat|jahr), meine woche, pech*, spirituell*, erfolg:1, sterne:1',
    travel: '*reise*, ausland*, auswander*, urlaub*, visum, flug, fliegen, ferien',
    career: `*beruf*, karriere*, job[s], *arbeit*:1.8, chef*, vorgesetzt*, kolleg*, büro, firma, projekt*:1.5, team*:1, stelle:1.5, position:1, abteilung*, probezeit, *vertrag:1.2, entfrist*, verbeamt*, beamt*, versetz*, entlass*, gefeuert, gekündigt, ruhestand, rente:1.5, talent*:1, präsentation, meeting, teilzeit, vollzeit, homeoffice, überstunden, praktikum, branche, mobbing, schicht*, künstler*, schauspiel*, musiker*, sabbatical, betrieb*`,
    jobChange:
      'jobwechsel:4, jobangebot*:4, jobsuche:4, stellen*:1.5, (neue|neuen) (stelle|job|arbeit):4, (job|stelle) wechseln:4, kündig*:3, *bewerb*:3, vorstellungsgespräch*:4, arbeitslos*:3, zusage:1.5, angebot:1, umschul*, quereinst*',
    promotion:
      'beförder*:3, befoerder*:3, gehaltserhöhung:4, gehaltsverhandlung:4, aufstieg, aufsteigen, anerkennung, führungs*, teamleit*',
    business:
      'geschäft*:3, selbstständig*:3, selbständig*:3, unternehmen*, gründ(en|ung):1.5, startup, start up, business, kunde[n], laden, umsatz, auftrag, aufträge, freiberuf*:3, onlineshop, café, restaurant',
    relationships: `liebe*:2.5, liebt:2.5, *liebt:2.5, verlieb*:3, geliebt*, *beziehung*:1.8, partnerschaft, partnersuche, romanti*, date[s], dating, flirt*, schwarm, single, ex, exfreund*, seelen(partner|verwandte|verwandten|verwandter), traum(mann|frau|partner), (den|die|der) richtige[n]:1.5, kennenlernen, jemanden kennen, einsam*, allein:1, treu, untreu, fremd*:1.5, betrügt, affäre, eifers*, gefühle:1.5, freundschaft*, versöhn*:1.5, zusammen:1, zurück:0.5, meldet:1.5, melden:1, vermisst, (einen|eine) (partner|partnerin|freund|freundin), binden, er:0.5, ihn:0.5, ihm:0.5, zusammenziehen`,
    marriage: '*heirat*:3, hochzeit*:3, ehe:3, eheleben:3, ehekrise:3, verlob*:3, antrag:1, trauung',
    separation: 'scheid*:4, trenn*:3, schluss machen:3, schluss gemacht:3, verlassen, verlässt, sorgerecht',
    finance: `*geld*:2.5, finanz*:3, einkommen*:3, einnahmen, gehalt, lohn, verdien*, reich, reichtum, wohlstand, vermögen, spar*, erspar*, ausgabe*, budget, konto*, rechnung*, pleite, steuer*, bonus, kohle, kosten, leisten:1.5, miete:1, *zahlung*, euro:1, über die runden, knapp bei kasse, millionär*`,
    debt: '*schulden*:3, *kredit*:4, darlehen:4, hypothek:4, raten:1, dispo:3, leihen:3, geliehen*:3, insolvenz, abbezahl*, zurückzahl*',
    purchase: 'kaufen:1, anschaffung*:3, auto*:1.5, wagen:1, möbel, handy:1, laptop, motorrad',
    health: `*gesund*:3, *krank*:3, *schmerz*:3, schlaf*, müde, müdigkeit, erschöpf*, energie:1.5, kraft:1, stress:1.2, gestresst:1.2, burnout, depress*, panik*, ängste, psych*, abnehmen, gewicht, diät, ernährung, fit, fitness, sport:1.5, körper*, rücken*, knie, magen*, herz:1, blut*, migräne, allergi*, haut, heil*, genes*, erhol*, wohlbefinden, rauchen, alkohol, sucht:1, diabetes, immun*, verletz*:1.5, beschwerden, schlapp, antriebslos, grippe, erkält*, schilddrüse, wechseljahre`,
    treatment:
      'operation:4, op:4, operier*:4, *therapie*:3, behandlung*:3, *arzt*:2.5, ärzt*, medikament*:3, klinik, reha, kur, eingriff:3',
    family:
      '*familie*:2.5, familiär*:2.5, zu hause, zuhause, daheim, verwandt*, haushalt, schwieger*, eltern:1.5, geschwister:1.5, erziehung, enkel*',
    children:
      'baby*:3, schwanger*:4, kinderwunsch*:4, nachwuchs:3, (kind|kinder) (bekommen|haben|kriegen):3, (ein|zweites) kind:3, ich kinder:3, adopt*, fruchtbar*, (mutter|vater) werden:3',
    home: 'umzug:3, umziehen:3, umzuziehen:3, ausziehen, renovier*, umbau*',
    education: `*studium*:3, studi*:3, lernen:2.5, lerntyp, *schul(e|en):2.5, schule:2.5, schulisch*, uni, universität, *bildung*:3, kurs:1.5, lehre, master*, bachelor*, (master|bachelor|doktor|abschluss|haus)arbeit:4, promotion:1.5, dissertation, stipendium, semester, konzentration, sprache, gymnasium, fach:1`,
    exam: '*prüfung*:4, *pruefung*:4, klausur*:4, *examen:4, abi:4, abitur:4, matura:4, noten:3, bestehe[n], durchfall*:1.5, test:1.5, führerschein:3, zeugnis',
    investment:
      'invest*:4, *anlage*:4, anlegen:4, *aktie*:4, börse*:4, etf[s]:4, fonds:4, krypto*:4, bitcoin:4, gold:3, depot:4, sparplan:4, trading:4, rendite:4, anleihe*:4, wertpapier*:4, portfolio, spekul*, langfristig*:1.5',
    property:
      'immobilie*:4, grundstück*:4, eigentumswohnung:4, eigenheim:4, (haus|wohnung) (kaufen|verkaufen|bauen|zu kaufen):4, hauskauf:4, wohnungskauf:4, hausbau:3',
    sudden_events:
      'plötzlich*:2.5, unerwartet*:3, überrasch*:2.5, unvorher*:3, *unfall*:3, unfälle:3, gefahr*, notfall, krise:1, unglück, diebstahl, einbruch, bestohlen, betrug, schicksalsschl*:3, umbruch, katastroph*, (etwas|was) schlimmes:3, böse überraschung*:4',
    legal: 'gericht*:4, prozess:3, klage*:3, verklag*:4, anwalt*, anwält*, rechtsstreit:4, urteil, polizei',
    windfall:
      'lotto*:4, lotterie:4, jackpot:4, erbe:3, erben:3, erbschaft*:4, glücksspiel:4, wette[n]:3, casino:4, geldsegen:4',
  },
  kind: {
    why: 'warum:3, wieso:3, weshalb:3, woran liegt:3, grund für:3',
    caution:
      'wann * [ich|wir] [besonders] (vorsichtig|aufpassen):4, (schwierigste|schlechteste|ungünstigste) (zeit|phase|monat):4, tage * ich meiden:4',
    when: 'wann:3, wie lange:3, (welchem|welcher|welches|welchen) (monat|tag|jahr|alter|datum|zeitpunkt):3, (beste|bester) (zeit|zeitpunkt|tag):2.5',
    what_to_do:
      'was (soll|sollte|kann|muss) (ich|man):3, was tun:3, wie (kann|soll|sollte|schaffe|bekomme) ich:2.5, tipp[s], rat, was hilft:3, worauf soll*:3, edelstein*:3, mantra[s]:3',
    nature:
      'wer bin ich:4, wie bin ich:4, was für ein*:3, persönlichkeit:3, charakter:3, meine (stärken|schwächen|begabungen):3, passt zu mir:3, geeignet, über mich',
    should:
      '(soll|sollte|sollen|sollten) (ich|wir), kann ich:1.2, (gute|guter|richtige|günstiger) (zeit|zeitpunkt|idee|tag|moment), lohnt, ratsam, sinnvoll, klug, günstig:1.2',
    worry:
      'angst:1.5, verliere[n]:1.5, droht:1.5, sorgen machen:3, befürchte:1.5, betrügt:1.5, gekündigt:1.5, schlimmes:1.5',
    outlook:
      'wie (wird|steht|sieht|läuft|ist|geht|entwickelt|werden|stehen), was (bringt|erwartet|kommt), aussicht*, prognose, ausblick',
    will: 'werde:1, wird:1, werden:1, chance[n]:1, bekomme:1, finde:1, kommt:1, schaffe:1, bestehe:1, klappt:1, jemals:1',
  },
  remedy: 'edelstein*, mantra[s], ritual*, puja',
  time: {
    now: 'jetzt, gerade, momentan, zurzeit, derzeit, aktuell',
    today: 'heute, heutig*',
    tomorrow: 'morgen:3',
    dayAfterTomorrow: 'übermorgen:3',
    yesterday: 'gestern:1',
    weekend: 'wochenende:3',
    thisWeek: `${THIS} woche`,
    nextWeek: `${NEXT} woche:3`,
    lastWeek: 'letzte[n] woche:1',
    thisMonth: `${THIS} monat`,
    nextMonth: `${NEXT} monat:3`,
    lastMonth: 'letzte[n] monat:1',
    thisYear: `${THIS} jahr, heuer`,
    nextYear: `${NEXT} jahr:3`,
    lastYear: 'letzte[s|n] jahr:1',
    inDays: 'in # tagen:3',
    inWeeks: 'in # woche[n]:3',
    inMonths: 'in # monat[en]:3',
    inYears: 'in # jahr[en]:3',
    nextDays: `${NEXT} # tage[n]:3`,
    nextWeeks: `${NEXT} # wochen:3`,
    nextMonths: `${NEXT} # monate[n]:3`,
    nextYears: `${NEXT} # jahre[n]:3`,
  },
  months: ['jänner', '', 'maerz'],
  // prettier-ignore
  numbers: ['einem, einer, erste[n|s]', 'zwei, zweite[n|s]', 'drei, dritte[n|s]', 'vier, vierte[n|s]', 'fünf, fünfte[n|s]', 'sechs, sechste[n|s]', 'sieben, siebte[n|s]', 'acht, achte[n|s]', 'neun, neunte[n|s]', 'zehn, zehnte[n|s]', 'elf, elfte[n|s]', 'zwölf, zwölfte[n|s]'],
  relative: {
    mother: 'mutter, mama',
    father: 'vater[s], papa',
    parent: 'eltern',
    wife: '(meine|meiner) (frau|freundin), ehefrau',
    husband: '(mein|meinem|meinen|meines) (mann|mannes|freund), ehemann',
    partner: 'partner[in|s]',
    daughter: 'tochter',
    son: 'sohn[es]',
    child: 'kind[er|ern|es]',
    sister: 'schwester',
    brother: 'bruder[s]',
    sibling: 'geschwister[n]',
    friend: 'freunde[n], beste[r|n] freund[in]',
    other: 'oma, opa, onkel, tante, enkel*, schwieger*',
    nobody:
      '(ein|einen|eine|neuen|richtigen|zukünftiger) (partner|partnerin|kind), kinder (bekommen|haben), ich kinder, (mutter|vater) werden',
  },
  chart: {
    overview: 'geburtshoroskop:1, radix:1',
    moonSign: 'mondzeichen, sternzeichen, rashi',
    sunSign: 'sonnenzeichen',
    ascendant: 'aszendent*, lagna',
    nakshatra: 'nakshatra, geburtsstern',
    dasha: 'dasha, mahadasha, hauptperiode, unterperiode',
    sadeSati: 'sade sati:3',
    manglik: 'manglik:3, mangal dosha:3',
    yogas: 'yogas, raja yoga',
    transits: 'transit[e]:1.5, planeten:1.5',
  },
  house: '# haus',
  match: {
    overall: 'kompatib*, passen wir, punktzahl:1',
    best: 'wer:3, besser zu mir:3',
    strengths: 'stärken:4, gemeinsam*:4, verbindet:4',
    cautions: 'achten:4, problem*:4, schwäche*:4, konflikt*:4, streit*:4, risik*:4, schwierig*:4',
  },
  koota: {
    varna: 'varna',
    vashya: 'vashya',
    tara: 'tara',
    yoni: 'yoni',
    graha_maitri: 'maitri',
    gana: 'gana',
    bhakoot: 'bhakoot',
    nadi: 'nadi',
  },
  unpredictable: {
    death:
      'sterbe[n], stirbt, tod, todes*, lebenserwartung, wie alt werde ich, wie lange (lebe|lebt), wie lange * * [noch] leben',
    diagnosis:
      '(habe ich|bekomme ich|ist es) (krebs|diabetes|demenz|einen tumor), welche krankheit*, bin ich schwanger, bösartig',
    babySex: 'junge oder [ein] mädchen, mädchen oder [ein] junge, geschlecht (des|meines|unseres)',
  },
  social: {
    greeting: 'hallo, guten (morgen|tag|abend), servus, moin, wer bist du, was kannst du',
    thanks: 'danke*, vielen dank, tschüss',
    offTopic: 'wetter, rezept, witz, hauptstadt, fußball, bundesliga',
  },
  distress: `suizid*, *selbstmord*, freitod, selbstverletz*, lebensmüde, (mich|sich) [selbst|einfach|jetzt|heute] (umbringen|umzubringen|töten|zu töten|erhängen|aufhängen|ritzen|vergiften|erschießen), (bringe|bring) mich [*] [*] um, (ritze|töte|erhänge) mich, mich selbst (verletzen|zu verletzen), verletze mich selbst,
    (mir|sich) [*] das leben [zu] nehmen, nehme mir das leben, (mir|sich) (etwas|was) (antun|anzutun), (will|möchte|moechte) [ich] [nur|einfach|lieber|endlich] [noch] (sterben|tot sein), nicht mehr [weiter] (leben|weiterleben|aufwachen|da sein|existieren), (wäre|wär) [ich] [lieber|besser|gern] tot, ich (wäre|wär) nie geboren, ohne mich besser, besser (dran ohne|ohne) mich,
    leben [zu] beenden, (leben|allem) ein ende, keinen (sinn|grund) [mehr] (zu leben|im leben|weiterzuleben), leben (hat|macht) keinen sinn, leben ist sinnlos, keine lust mehr (zu leben|aufs leben), lebenswille*, überdosis, pulsader*, vor (den|einen) zug, von (der|einer) brücke springen, ich kann nicht mehr weiter, niemand würde mich vermissen, für immer (einschlafen|verschwinden)`,
};
