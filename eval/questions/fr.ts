import type { Questions } from './shape';

export const fr: Questions = {
  career: {
    should: 'Dois-je démissionner ? | Est-ce le bon moment pour monter ma boîte ?',
    when: 'Quand aurai-je un CDI ? | quand vais je trouver du boulot',
    why: 'Pourquoi mon patron m’ignore ?',
  },
  relationships: {
    will: 'Mon ex va-t-il revenir ? | Vais-je me marier un jour ?',
    when: 'Quand vais-je rencontrer quelqu’un ? | C’est pour quand le grand amour ?',
    should: 'Dois-je le quitter ?',
  },
  finance: {
    when: 'Quand serai-je libre de mes dettes ? | Quand vais-je gagner plus ?',
    should: 'Faut-il prendre un crédit ?',
    why: 'Pourquoi je suis toujours à découvert ?',
    outlook: 'Comment seront mes finances le mois prochain ?',
  },
  health: {
    why: 'Pourquoi suis-je si fatiguée ? | Pourquoi je dors mal ?',
    when: 'Quand mon mal de dos va-t-il passer ?',
    should: 'Dois-je me faire opérer demain ?',
    what_to_do: 'Comment faire pour maigrir ?',
  },
  family: {
    when: 'Quand vais-je tomber enceinte ?',
    why: 'Pourquoi je me dispute avec ma mère ?',
    should: 'Devons-nous déménager en mai ?',
    outlook: 'Comment se passera Noël en famille ?',
    what_to_do: 'Que faire avec mes beaux-parents ?',
  },
  education: {
    will: 'Vais-je réussir mes partiels ? | Serai-je admise à la fac ? | Vais-je avoir mon bac ?',
    should: 'Dois-je suivre une formation ?',
    when: 'Quand vais-je finir ma thèse ?',
  },
  investment: {
    should: 'Dois-je acheter du bitcoin ? | Faut-il ouvrir un PEA ? | Devons-nous acheter un appartement ?',
    when: 'Quand vendre mes actions ?',
    outlook: 'Comment vont évoluer mes placements ?',
  },
  sudden_events: {
    will: 'Vais-je gagner au loto ? | Vais-je gagner mon procès ? | Y aura-t-il un événement inattendu ? | Vais-je toucher un héritage ?',
    worry: 'Est-ce que je risque un accident ?',
  },
};
