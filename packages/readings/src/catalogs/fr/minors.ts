import type { Catalog } from '../en';

export const minors: Catalog['minors'] = {
  career: {
    reasons: {
      helps: [
        'Vos talents se remarquent facilement.',
        'Vous avez envie de faire les choses par vous-même.',
        'À l’école comme au jeu, vos efforts se voient.',
        'Les encouragements d’un adulte vous portent loin.',
        'Vous pourriez vous découvrir un don.',
      ],
      hinders: [
        'Les tâches peuvent sembler plus grandes qu’elles ne sont.',
        'Il vous faut peut-être plus d’encouragements.',
        'Les règles et les consignes peuvent agacer.',
        'Il est tentant de vous comparer aux autres.',
      ],
    },
    actions: {
      helps: [
        'Montrez une chose que vous avez fabriquée.',
        'Essayez un peu plus difficile que la dernière fois.',
        'Passez du temps sur ce que vous faites le mieux.',
        'Proposez votre aide pour une vraie tâche.',
        'Participez à une activité de groupe.',
      ],
      hinders: [
        'Faites une petite chose à la fois.',
        'Dites à un adulte ce qui est difficile.',
        'Faites une pause, puis réessayez.',
        'Citez une chose qui s’est bien passée.',
        'Faites quelque chose juste pour le plaisir.',
      ],
    },
    questions: {
      ask: 'Comment s’annonce la journée pour mes talents ?',
      whether: 'Est-ce le bon moment pour montrer mes talents ?',
      how: 'Comment développer mes talents ?',
      why: 'Pourquoi mes talents passent-ils inaperçus ?',
      when: 'Quand pourrai-je mieux utiliser mes talents ?',
    },
  },
  relationships: {
    reasons: {
      helps: [
        'Se faire des amis est plus facile.',
        'Vos amis aiment votre compagnie.',
        'Partager et attendre son tour vient tout seul.',
        'Une dispute entre amis s’oublie vite.',
        'Il y a de quoi rire entre amis.',
      ],
      hinders: [
        'Les petites disputes démarrent plus vite.',
        'Vous pouvez vous sentir timide en groupe.',
        'Vos amis ont peut-être d’autres envies.',
        'Les mots d’un ami peuvent blesser sans le vouloir.',
      ],
    },
    actions: {
      helps: [
        'Invitez un ami à vous rejoindre.',
        'Dites un mot gentil à un ami.',
        'Faites une place à quelqu’un qui est seul.',
        'Apprenez à un ami un jeu que vous aimez.',
        'Fabriquez quelque chose avec un ami.',
      ],
      hinders: [
        'Choisissez à tour de rôle.',
        'Si quelque chose vous blesse, dites-le à un adulte de confiance.',
        'Passez du temps avec un bon ami.',
        'Éloignez-vous un instant quand la colère monte.',
        'Demandez pardon, ou acceptez des excuses.',
      ],
    },
    questions: {
      ask: 'Comment vont mes amitiés aujourd’hui ?',
      whether: 'Est-ce le bon moment pour de nouvelles amitiés ?',
      how: 'Comment renforcer mes amitiés ?',
      why: 'Pourquoi mes amitiés sont-elles plus difficiles en ce moment ?',
      when: 'Quand mes amitiés seront-elles plus simples ?',
    },
  },
  finance: {
    reasons: {
      helps: [
        'Il est facile d’apprécier ce que vous avez déjà.',
        'Vous prenez bien soin de vos affaires.',
        'Garder quelque chose pour plus tard fait plaisir.',
        'Donner réjouit autant que recevoir.',
        'Vous savez bien choisir entre deux choses.',
      ],
      hinders: [
        'Les nouveautés sont très tentantes.',
        'Les affaires se perdent plus facilement.',
        'Ce qu’ont les autres peut sembler mieux.',
        'Entendre « pas maintenant » est plus dur que d’habitude.',
      ],
    },
    actions: {
      helps: [
        'Gardez un petit quelque chose pour plus tard.',
        'Partagez ce que vous avez en quantité.',
        'Aidez à choisir un article de la liste de courses.',
        'Dites merci pour un cadeau qui vous plaît encore.',
        'Trouvez un nouvel usage à un vieil objet.',
      ],
      hinders: [
        'Notez un souhait sur une liste, et attendez.',
        'Rangez vos objets préférés au même endroit.',
        'Demandez à un adulte avant d’acheter ou d’échanger.',
        'Redécouvrez une chose que vous avez déjà.',
        'Choisissez un seul petit plaisir.',
      ],
    },
    questions: {
      ask: 'Comment s’annonce la journée pour mon argent de poche ?',
      whether: 'Est-ce le bon moment pour économiser mon argent de poche ?',
      how: 'Comment bien gérer mon argent ?',
      why: 'Pourquoi est-il si dur d’économiser ?',
      when: 'Quand sera-t-il plus facile d’économiser ?',
    },
  },
  investment: {
    reasons: {
      helps: [
        'Les petits efforts de chaque jour s’additionnent.',
        'Vous avez de la patience pour ce qui pousse lentement.',
        'Un loisir peut devenir une vraie passion.',
        'C’est amusant d’imaginer ce que vous pourriez construire.',
        'Ce que vous avez commencé prend forme.',
      ],
      hinders: [
        'Attendre les résultats est difficile.',
        'Il est tentant de s’arrêter en route.',
        'Un grand objectif peut sembler loin.',
        'De nouvelles idées vous détournent de ce qui est commencé.',
      ],
    },
    actions: {
      helps: [
        'Ajoutez une pièce à ce que vous construisez.',
        'Plantez quelque chose, ou arrosez ce qui pousse.',
        'Choisissez un petit objectif pour la semaine.',
        'Parlez de ce que vous aimeriez faire un jour.',
        'Accordez plus de temps à votre loisir préféré.',
      ],
      hinders: [
        'Choisissez un but à atteindre avant ce soir.',
        'Cochez chaque petite étape sur un tableau.',
        'Finissez une chose avant d’en commencer une autre.',
        'Demandez à quelqu’un de rester pendant que vous essayez.',
        'Rangez bien un projet pour un autre jour.',
      ],
    },
    questions: {
      ask: 'Comment s’annonce la journée pour mes objectifs à long terme ?',
      whether: 'Est-ce le bon moment pour fixer un objectif à long terme ?',
      how: 'Comment me rapprocher d’un objectif à long terme ?',
      why: 'Pourquoi mes objectifs à long terme semblent-ils si loin ?',
      when: 'Quand sera-t-il plus facile de tenir un objectif à long terme ?',
    },
  },
};
