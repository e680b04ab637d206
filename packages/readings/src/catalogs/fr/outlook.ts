import type { Catalog } from '../en';

export const outlook: Catalog['outlook'] = {
  headlines: {
    quiet: [
      'Un jour calme, à votre façon',
      'Un jour calme pour les choses simples',
      'Un jour calme, sans rien presser',
    ],
    bright: ['Bien des choses vous sourient', 'Un jour généreux : profitez-en', 'Un bon jour pour commencer'],
    gentle: [
      'Une journée tout en douceur',
      'Faites moins, et faites-le calmement',
      'Place à la simplicité et à la douceur',
    ],
    green: {
      career: [
        'Montrez ce que vous savez faire',
        'Vos efforts comptent davantage',
        'Un bon jour pour conclure',
      ],
      relationships: [
        'Un bon jour pour aller vers l’autre',
        'Une journée en bonne compagnie',
        'Un jour tendre avec vos proches',
      ],
      finance: [
        'Appréciez ce que vous avez',
        'Un bon jour pour mettre de côté',
        'Un jour pour des choix sensés',
      ],
      health: ['L’énergie est avec vous', 'Un bon jour pour bouger', 'Un bon jour pour prendre soin de vous'],
      family: [
        'On est bien chez soi aujourd’hui',
        'Un jour chaleureux en famille',
        'Prenez du temps pour les vôtres',
      ],
      education: ['Vous avez l’esprit clair', 'Un bon jour pour apprendre', 'Suivez votre curiosité'],
      investment: [
        'Un bon jour pour voir loin',
        'La patience joue pour vous',
        'Les petits pas s’additionnent',
      ],
      sudden_events: [
        'Laissez place à une bonne surprise',
        'Un changement peut vous réussir',
        'Un bon jour pour essayer autre chose',
      ],
    },
    red: {
      career: ['Une chose à la fois aujourd’hui', 'Un effort régulier suffit', 'Exigez un peu moins de vous'],
      relationships: [
        'Écoutez un peu plus longtemps',
        'Un jour pour les mots doux',
        'Laissez du temps aux autres',
      ],
      finance: [
        'Vos envies peuvent attendre demain',
        'Tenez-vous-en au nécessaire',
        'Savourez ce qui ne coûte rien',
      ],
      health: [
        'Prenez le temps de vous reposer',
        'Gardez de l’énergie pour vous',
        'Ralentissez le pas aujourd’hui',
      ],
      family: [
        'Un peu de patience à la maison',
        'Les petites attentions comptent',
        'Faites simple à la maison',
      ],
      education: ['Un jour pour réviser', 'Apprenez à petits pas', 'Offrez des pauses à votre esprit'],
      investment: [
        'Les grandes décisions attendront',
        'Un jour pour observer',
        'Réfléchissez un jour de plus',
      ],
      sudden_events: [
        'Prévoyez un peu de marge',
        'Gardez des plans souples',
        'Vérifiez, puis avancez sereinement',
      ],
    },
  },
  changed: {
    began: {
      toGreen: 'Le ciel est plus clair qu’hier.',
      upToAmber: 'C’est plus facile qu’hier, mais encore mitigé.',
      downToAmber: 'C’est moins fluide qu’hier, sans être difficile.',
      toRed: 'La journée demande plus d’attention qu’hier.',
    },
    ended: {
      toGreen: 'Une pression s’est levée, et la journée s’annonce favorable.',
      upToAmber: 'Une pression s’est levée, mais la journée reste mitigée.',
      downToAmber: 'Un appui d’hier s’est retiré, et la journée est mitigée.',
      toRed: 'Un appui d’hier s’est retiré : allez-y doucement.',
    },
  },
  cancelled: {
    vedha: 'Une partie de vos appuis habituels est en pause.',
    relief: 'Une difficulté installée pèse moins pour l’instant.',
  },
  holds: {
    green: 'Toujours favorable, jusqu’au {date:day}.',
    amber: 'Toujours mitigé, jusqu’au {date:day}.',
    red: 'Allez-y doucement jusqu’au {date:day} ; ensuite, cela s’allège.',
  },
  lastDay: {
    green: 'Encore favorable, jusqu’à ce soir.',
    amber: 'Encore mitigé, jusqu’à ce soir.',
    red: 'Encore un jour en douceur ; demain s’annonce plus facile.',
  },
  sides: {
    helps: 'Un atout : {text}',
    hinders: 'À surveiller : {text}',
  },
  asides: {
    helps: 'Une éclaircie aujourd’hui : {text}',
    hinders: 'Un bémol aujourd’hui : {text}',
  },
  notes: {
    whose: 'Voici les tendances pour {name}. « Vous » désigne partout {name}.',
    unknownTime:
      'L’heure de naissance étant inconnue, ces tendances partent de la Lune à midi, sans ascendant ni maisons.',
    uncertainSign:
      'La Lune a changé de signe le jour de la naissance. Nous retenons le signe {sign} ; une heure exacte pourrait le modifier.',
    uncertainStar:
      'La Lune a changé de nakshatra le jour de la naissance. Nous retenons {nakshatra} : les variations du jour et les dates des périodes sont approximatives.',
  },
};
