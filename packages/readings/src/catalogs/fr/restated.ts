import type { Catalog } from '../en';

export const restated: Catalog['restated'] = {
  career: {
    helps: {
      saturn: 'On compte désormais sur votre rigueur.',
      sun: 'Vous êtes en bonne position pour mener.',
      mercury: 'Planifier et expliquer sont vos atouts du moment.',
    },
    hinders: {
      saturn: 'Les progrès sont plus modestes que vous ne le voudriez.',
      sun: 'Un bon travail peut passer inaperçu.',
      mercury: 'Il faudra peut-être répéter votre point de vue.',
    },
  },
  relationships: {
    helps: {
      venus: 'Les moments partagés sont légers et généreux.',
      jupiter: 'Vos proches vous prêtent les meilleures intentions.',
      mars: 'Bouger ensemble vous rapproche.',
    },
    hinders: {
      venus: 'L’affection ne prend pas toujours la forme espérée.',
      jupiter: 'Vous attendez peut-être plus que l’autre ne peut donner.',
      mars: 'L’agacement parle plus vite que la gentillesse.',
    },
  },
  finance: {
    helps: {
      jupiter: 'Votre budget laisse plus de marge pour prévoir.',
      venus: 'Vous en avez souvent pour votre argent.',
      mercury: 'Papiers et paiements se mettent facilement en ordre.',
    },
    hinders: {
      jupiter: 'On compte vite sur un argent pas encore arrivé.',
      venus: 'Les petits luxes s’additionnent plus vite que prévu.',
      mercury: 'Les détails d’un accord méritent une relecture.',
    },
  },
  health: {
    helps: {
      sun: 'Vous vous réveillez plutôt d’attaque.',
      mars: 'Bouger vous rend plus que cela ne coûte.',
      saturn: 'Vos petites habitudes vous font du bien.',
    },
    hinders: {
      sun: 'Les longues journées pèsent plus que d’ordinaire.',
      mars: 'L’agitation peut passer pour de l’énergie.',
      saturn: 'Votre corps met plus de temps à récupérer.',
    },
  },
  family: {
    helps: {
      moon: 'Vous sentez ce dont les vôtres ont besoin.',
      jupiter: 'Petits et grands ont beaucoup à s’apporter.',
      venus: 'Les petits plaisirs sont meilleurs en famille.',
    },
    hinders: {
      moon: 'Quelqu’un chez vous a peut-être besoin de réconfort.',
      jupiter: 'La famille peut donner plus de conseils que souhaité.',
      venus: 'À la maison, la gentillesse semble vite aller de soi.',
    },
  },
  education: {
    helps: {
      mercury: 'Vous voyez comment les idées se relient.',
      jupiter: 'Votre compréhension s’élargit et s’approfondit.',
      ketu: 'Les réponses viennent en réfléchissant au calme.',
    },
    hinders: {
      mercury: 'Certaines explications demandent à être répétées.',
      jupiter: 'On commence vite plus qu’on ne peut finir.',
      ketu: 'Le but d’une leçon peut vous échapper.',
    },
  },
  investment: {
    helps: {
      mercury: 'Comparer les options vous paraît simple.',
      rahu: 'De nouveaux secteurs méritent étude, sans hâte.',
      jupiter: 'Il est plus facile de penser en années qu’en jours.',
    },
    hinders: {
      mercury: 'Trop de chiffres brouillent un choix simple.',
      rahu: 'La peur de rater une occasion peut vous presser.',
      jupiter: 'Vous pourriez engager plus que de raison.',
    },
  },
  sudden_events: {
    helps: {
      mars: 'Vous avez le courage de faire face à tout.',
      rahu: 'L’inconnu vous intrigue plus qu’il ne vous trouble.',
      ketu: 'Vous lâchez sans peine un plan dépassé.',
    },
    hinders: {
      mars: 'Réagir trop vite peut grossir un petit problème.',
      rahu: 'Les apparences peuvent être trompeuses.',
      ketu: 'Un détail négligé peut défaire un arrangement.',
    },
  },
};
