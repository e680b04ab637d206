import type { Catalog } from '../en';

export const questions: Catalog['questions'] = {
  about: {
    career: {
      ask: 'Comment s’annonce ma carrière aujourd’hui ?',
      whether: 'Est-ce le bon moment pour avancer au travail ?',
      how: 'Comment faire remarquer mon travail ?',
      why: 'Pourquoi mon travail me demande-t-il tant d’efforts ?',
      when: 'Quand ma carrière va-t-elle repartir ?',
    },
    relationships: {
      ask: 'Comment vont mes relations aujourd’hui ?',
      whether: 'Est-ce le bon moment pour approfondir une relation ?',
      how: 'Comment me rapprocher de quelqu’un que j’aime ?',
      why: 'Pourquoi mes relations demandent-elles plus d’efforts ?',
      when: 'Quand mes relations seront-elles plus simples ?',
    },
    finance: {
      ask: 'Comment vont mes finances aujourd’hui ?',
      whether: 'Est-ce le bon moment pour améliorer mes finances ?',
      how: 'Comment mieux utiliser mon argent ?',
      why: 'Pourquoi l’argent me file-t-il entre les doigts ?',
      when: 'Quand mon budget sera-t-il moins serré ?',
    },
    health: {
      ask: 'Comment va ma santé aujourd’hui ?',
      whether: 'Est-ce le bon moment pour une bonne habitude de santé ?',
      how: 'Comment garder mon énergie ?',
      why: 'Pourquoi ai-je moins d’énergie ces temps-ci ?',
      when: 'Quand mon énergie va-t-elle revenir ?',
    },
    family: {
      ask: 'Comment va ma vie de famille aujourd’hui ?',
      whether: 'Est-ce le bon moment pour réunir la famille ?',
      how: 'Comment rendre mon foyer plus heureux ?',
      why: 'Pourquoi est-ce tendu à la maison ?',
      when: 'Quand la vie de famille va-t-elle s’apaiser ?',
    },
    education: {
      ask: 'Comment s’annonce la journée pour mes études ?',
      whether: 'Est-ce le bon moment pour apprendre du nouveau ?',
      how: 'Comment tirer plus de mes études ?',
      why: 'Pourquoi ma concentration baisse-t-elle ces temps-ci ?',
      when: 'Quand sera-t-il plus facile d’apprendre ?',
    },
    investment: {
      ask: 'Comment s’annonce la journée pour mes placements ?',
      whether: 'Est-ce le bon moment pour planifier mes placements ?',
      how: 'Comment investir avec plus de recul ?',
      why: 'Pourquoi est-ce que j’hésite à investir ?',
      when: 'Quand y verrai-je plus clair dans mes placements ?',
    },
    sudden_events: {
      ask: 'Dois-je m’attendre à des imprévus aujourd’hui ?',
      whether: 'Est-ce le bon moment pour accueillir un changement soudain ?',
      how: 'Comment tirer parti des surprises ?',
      why: 'Pourquoi des imprévus bousculent-ils mes plans ?',
      when: 'Quand y aura-t-il moins de surprises ?',
    },
  },
  elderCareer: {
    ask: 'Comment s’annonce la journée pour mon travail et mes projets ?',
    whether: 'Est-ce le bon moment pour lancer un projet ?',
    how: 'Comment mettre mon expérience au service d’un projet ?',
    why: 'Pourquoi mes projets avancent-ils si lentement ?',
    when: 'Quand mes projets vont-ils repartir ?',
  },
  openings: {
    whether: {
      green: 'Oui, les deux prochaines semaines s’annoncent porteuses.',
      amber: 'Oui, si vous choisissez vos jours : les deux prochaines semaines sont mitigées.',
      red: 'Mieux vaut préparer maintenant et agir plus tard : les deux prochaines semaines invitent à la prudence.',
    },
    how: 'Commencez par les deux gestes ci-dessous, tant que vous avez l’appui {planet:of}, jusqu’au {date:day}.',
    why: 'Votre thème désigne {planet}, dont la pression est passagère et dure jusqu’au {date:day}.',
    when: 'Votre thème montre une nette embellie le {date:day}.',
    whenFar: 'Attendez-vous à un mieux progressif, plutôt qu’à une date précise.',
  },
  lasts: 'Cette influence dure jusqu’au {date:day}.',
  best: {
    now: 'Le climat est favorable dès aujourd’hui et jusqu’au {date:day}.',
    today: 'La journée s’y prête bien.',
    span: 'Vos prochains jours favorables vont du {fromDate:day} au {toDate:day}.',
    day: 'Votre prochain jour favorable est le {date:day}.',
  },
  hardest: {
    span: 'Allez-y doucement du {fromDate:day} au {toDate:day}.',
    day: 'Allez-y doucement le {date:day}.',
  },
  noBest: 'Aucun jour nettement favorable n’est proche : avancez à petits pas.',
  steps: 'Ce que vous pouvez faire :',
};
