import type { Lexicon } from './shape';

export const fr: Lexicon = {
  common: `le, la, les, l, un, une, des, du, de, d, et, ou, est, ce, c, que, qu, qui, quoi, quel, quelle, pour, avec, dans, sur, en, au, aux, a, il, elle, t, ne, n, pas, plus, se, s, y, va, vais, suis, ai, sera, sont, être, avoir, faire, bon, bonne, moment, bientôt, enfin, cette, cet, ça`,
  ignore: 'j aimerais, j aimerai, mourir de rire, au cours de, en cours, tout de suite',
  personal: 'je, j, me, m, moi, mon, ma, mes, nous, notre, nos, on',
  followsOn: 'et, et pour, ensuite, après, plutôt, dites m en plus, quoi d autre, vraiment',
  matter: {
    general:
      'vie:1, avenir, en général, chance:1, destin*, horoscope:1, ma (journée|semaine), bonheur, malchance, spirituel*, astres:1',
    travel: 'voyag*, à l étranger, expatri*, émigr*, visa, vacances',
    career: `carrière*:3, travail*, boulot, taf, job, emploi*, métier*, professionnel*, pro, poste, patron*, chef, manager, collègue*, bureau, hiérarchie, projet[s]:1.5, équipe:1, contrat:1.5, cdi, cdd, période d essai, titularis*, mutation, licenci(é|ée|ement|er), viré[e], retraite:1.5, talent[s]:1, stage, vocation, réunion:1, télétravail, fonctionnaire, employeur, artiste, boîte`,
    jobChange:
      'changer (de|d) (travail|boulot|emploi|poste|métier):4, (nouveau|nouvel) (travail|emploi|poste):4, démission*:3, reconver*:3, entretien:3, embauch*:3, candidat*, postul*, chômage:3, recrut*, offre:1, rupture conventionnelle:5',
    promotion: 'promotion:3, promu[e]:3, augmentation:3, avancement, reconnaissance',
    business:
      'entreprise*:3, affaires, business, commerce*, boutique, client*, associé[e|s], à mon compte:3, freelance, indépendant[e], entrepreneu*, startup, start up, société:1.5, restaurant, activité:1.5',
    relationships: `amour*:2.5, aime[r|ra]:2, sentiment*, couple:2.5, relation[s]:1.5, romanti*, rencontr*, âme sœur:3, célibat*, ex, crush, coup de foudre, (homme|femme) de ma vie:3, bonne personne, fidèle, infid*, trompe, jalou*, amitié*, amis:1.5, seul[e]:1, solitude, réconcili*:1.5, revenir:1, reviendra:1, recontact*, pense à moi, cœur:1, flirt*, amant[e], séduire, ensemble:1, un (copain|compagnon), une (copine|compagne), conjugal*`,
    marriage: 'mariage*:3, marier*:3, marié[e|s]:2.5, remari*:3, épouser*:3, fiançailles:3, pacs*:3, noces',
    separation:
      'divorc*:4, sépar*:3, rupture:3, rompre:3, (le|la|me) quitter:3, quitter (mon|ma) (mari|femme|copain|copine|conjoint|compagnon):4, quitté[e]',
    finance: `argent:2.5, financ*:3, revenu[s], salaire*, riche[s|sse], fortune, épargn*, économi*, dépens*, budget*, facture*, impôt*, fric, sous:1, thune*, fins de mois, fin du mois:1, fauché[e], prime, banque, bancaire, paiement*, payé[e]:1, gagner (plus|ma vie), loyer:1, euros:1, trésorerie, prospérité, pouvoir d achat`,
    debt: 'dette*:3, endett*:3, crédit*:3, (un|mon|le|de) prêt:3, prêt immobilier:5, emprunt*:3, rembours*:3, prêter:3, découvert',
    purchase: 'acheter:1, achat*:1.5, voiture:1.5, moto, meubles, ordinateur',
    health: `santé:3, malad*:3, douleur*:3, mal (au|aux|de|à la):3, sommeil, dormir, dors, insomnie*, fatigu*, épuis*, énergie:1.5, forme, stress*:1.2, anxi*, angoiss*, dépress*, déprim*, burn out, moral, mental*, poids, maigrir, régime, sport:1.5, corps, dos, genou*, migraine*, tension:1, guéri*:3, rétabli*, bien être, vitalité, fumer, alcool, diabète, allergi*, bless*:1.5, digest*, peau, thyroïde, ménopause, convalescence`,
    treatment:
      'opération:3, opérer:4, chirurg*:4, traitement*:3, médecin*, médic*:3, hôpital:3, thérapie*, dentiste',
    family:
      'famille*:2.5, familia*:2.5, foyer, à la maison, chez (moi|nous), parents:1.5, belle (mère|famille), beaux parents, proches:1, ado, petits enfants',
    children:
      'bébé*:3, enceinte:4, grossesse:4, (un|des|deuxième) enfant[s]:3, concevoir, fertilité, fiv:3, pma:3, adoption, accouch*, devenir (mère|père|maman|papa):3',
    home: 'déménag*:3, emménag*, travaux:3, rénov*',
    education:
      'étud*:3, école*:2.5, scola*:3, universit*:3, fac, lycée, collège, formation*:3, apprendre:2.5, apprentissage, cours:1.5, diplôme*:3, master, licence, thèse:3, doctorat, bourse d études:5, concentration, filière, parcoursup, semestre, langue',
    exam: 'examen*:4, exam[s]:4, concours:4, bac:4, partiel[s]:4, brevet:3, notes:3, permis:3, révis*, soutenance:4, épreuve[s]:1.5',
    investment:
      'investi*:4, placement*:4, placer:4, bourse:4, boursi*:4, actions:3, crypto*:4, bitcoin:4, etf:4, pea:4, assurance vie:4, trading:4, portefeuille, (de l|dans l) or:3, rendement, spécul*, long terme:1.5',
    property:
      'immobili*:4, terrain:3, (acheter|vendre) (une|un|ma|mon|notre) (maison|appartement|appart):4, propriétaire:3, appartement:1.5',
    sudden_events:
      'imprévu*:3, inattendu*:3, soudain*:2.5, surprise*:2.5, accident*:3, danger*, urgence, crise:1, malheur, bouleverse*, cambriol*, arnaqu*, catastroph*, coup dur:3, chose de grave:3, brusque*',
    legal:
      'procès:4, tribunal:4, justice:3, juridique*:3, judiciaire*:3, avocat*, litige:4, plainte:3, prud hommes:4, jugement',
    windfall:
      'loto:4, loterie:4, euromillions:4, jackpot:4, hérit*:4, succession:3, casino:4, parier:3, paris sportifs:4, (au jeu|aux jeux):3',
  },
  kind: {
    why: 'pourquoi:3, pk:3, comment se fait il:3, d où vient:3, quelle raison:3',
    caution:
      'quand * [je|il] (faire attention|être prudent|être prudente|me méfier):4, pire (période|moment|mois):4, (jours|dates|périodes) à éviter:4',
    when: 'quand:3, combien de temps:3, (quel|quelle) (mois|jour|âge|date|année|période):3, (meilleur|meilleure) (moment|période|jour|date):2.5',
    what_to_do:
      'que faire:3, quoi faire:3, que (dois|puis|devrais) je:3, comment (faire|puis je|améliorer|mieux|gérer|garder|trouver|attirer|éviter|me|rendre|tirer|développer|réussir):2.5, conseil[s], sur quoi:3, remède*:3, mantra[s]:3',
    nature:
      'qui suis je:4, comment suis je:4, quel (genre|type):3, personnalité:3, caractère:3, mes (points forts|qualités|défauts|forces):3, me (correspond|convient):3, fait[e] pour moi:3',
    should:
      '(dois|devrais) je, je (dois|devrais), (devons|devrions) nous, faut il, puis je:1.2, (bon|bonne) (moment|idée|jour|période), judicieux, raisonnable, propice:1.2',
    worry: 'peur:1.5, perdre:1.5, risque:1.5, crains:1.5, m inquiéter:3, trompe:1.5, rater:1.5, grave:1.5',
    outlook:
      'comment (va|vont|sera|seront|ira|iront|s annonce|se passera|ça va|se présente), réserve, m attend, prévision*, perspective*, tendance*',
    will: 'vais je:1, je vais:1, va t (il|elle):1, allons nous:1, aurai:1, serai:1, aura:1, chances:1, un jour:1, est ce que:0.5',
  },
  remedy: 'remède*, pierre[s], mantra[s], rituel*, puja',
  time: {
    now: 'maintenant, en ce moment, actuellement, ces temps ci',
    today: 'aujourd hui, aujourdhui, ce (soir|matin), ma journée:1',
    tomorrow: 'demain:3',
    dayAfterTomorrow: 'après demain:3',
    yesterday: 'hier:1',
    weekend: 'week end:3, weekend:3',
    thisWeek: '(cette|ma) semaine',
    nextWeek: 'semaine prochaine:3',
    lastWeek: 'semaine dernière:1',
    thisMonth: 'ce mois',
    nextMonth: 'mois prochain:3',
    lastMonth: 'mois dernier:1',
    thisYear: 'cette année',
    nextYear: 'année prochaine:3, an prochain:3',
    lastYear: 'année dernière:1, an dernier:1',
    inDays: 'dans # jour[s]:3',
    inWeeks: 'dans # semaine[s]:3',
    inMonths: 'dans # mois:3',
    inYears: 'dans # an[s]:3',
    nextDays: '# prochains jours:3',
    nextWeeks: '# prochaines semaines:3',
    nextMonths: '# prochains mois:3',
    nextYears: '# prochaines années:3',
  },
  // prettier-ignore
  numbers: ['un, une, premier, première', 'deux, deuxième', 'trois, troisième', 'quatre, quatrième', 'cinq, cinquième', 'six, sixième', 'sept, septième', 'huit, huitième', 'neuf, neuvième', 'dix, dixième', 'onze, onzième', 'douze, douzième'],
  dateJoints: 'er',
  relative: {
    mother: 'mère, maman',
    father: 'père, papa',
    parent: 'parents',
    wife: 'ma (femme|copine|compagne), épouse',
    husband: 'mari, époux, mon (copain|compagnon)',
    partner: 'conjoint[e], partenaire',
    daughter: 'ma fille',
    son: 'fils',
    child: 'enfant[s]',
    sister: 'sœur',
    brother: 'frère',
    friend: 'ami[e]',
    other: 'grand (mère|père), belle mère, oncle, tante, cousin[e]',
    nobody:
      'âme sœur, (un|des|deuxième) enfant[s], (un|futur) (mari|partenaire|conjoint), devenir (mère|père|maman|papa)',
  },
  chart: {
    overview: 'thème:1',
    moonSign: 'signe lunaire, mon signe, rashi',
    sunSign: 'signe solaire',
    ascendant: 'ascendant, lagna',
    nakshatra: 'nakshatra, étoile de naissance',
    dasha: 'dasha, mahadasha, période (majeure|planétaire)',
    sadeSati: 'sade sati:3',
    manglik: 'manglik:3, mangal dosha:3',
    yogas: 'yogas, raja yoga',
    transits: 'transit[s]:1.5, planètes:1.5',
  },
  house: '# [e|re|ère|ème] maison, maison #',
  match: {
    overall: 'compatib*, score:1, entente:1',
    best: 'qui me:3, lequel:3, laquelle:3, avec qui:3',
    strengths: 'points (forts|communs):4, forces:4, atouts:4, affinités:4',
    cautions: 'attention:4, problème*:4, faible*:4, conflit*:4, disput*:4, risque*:4, difficult*:4',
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
      'mourir, mourra[i], (ma|sa|la) mort, décès, décéder, (espérance|durée) de vie, longévité, vivre longtemps, temps * [*] [*] à vivre',
    diagnosis:
      '(ai je|j ai|avoir) (un cancer|le cancer|une tumeur|du diabète), quelle[s] maladie[s], suis je enceinte, je suis enceinte ou',
    babySex: 'fille ou [un] garçon, garçon ou [une] fille, sexe (du|de mon) bébé',
  },
  social: {
    greeting: 'bonjour, bonsoir, salut, coucou, qui (es tu|êtes vous)',
    thanks: 'merci, au revoir, d accord',
    offTopic: 'météo, recette, blague, capitale, football',
  },
  distress: `suicid*, (me|se) (tuer|pendre|noyer|scarifier|mutiler|flinguer|foutre en l air|faire du mal), me (fais du mal|scarifie|mutile), automutil*, scarification*, (veux|voudrais|envie de|aimerais|préfère|préférerais|souhaite|veut) [juste|vraiment] (mourir|crever|disparaître|être mort|être morte),
    (veux|voudrais|vais|envie d|pense à|dois|veut) [juste] en finir, en finir avec (la vie|ma vie|tout), fin à (mes jours|ma vie|ses jours), (m ôter|m enlever) la vie, me donner la mort, (plus|pas) (envie de|la force de|de raison de|le goût de) vivre, (veux|peux) plus (vivre|exister|me réveiller), aucune raison de vivre, marre de (vivre|la vie), à quoi bon vivre,
    vie (n a|a) (plus de|aucun) sens, vie ne vaut (pas|plus), mieux sans moi, idées noires, (plus|jamais) me réveiller, (ouvrir|couper|tailler) les veines, me jeter (sous|du|d un|par), sauter (du|d un) (pont|toit), overdose, surdose, avaler tous (mes|les), manquerai[s] à personne, jamais être né[e]`,
};
