import type { Catalog } from '../en';

export const match: Catalog['match'] = {
  factors: {
    varna: {
      name: 'Varna',
      plainName: 'Valeurs',
      meaning: 'La façon d’aborder le devoir et le travail. Il s’agit de signes lunaires, jamais de caste.',
    },
    vashya: {
      name: 'Vashya',
      plainName: 'Réciprocité',
      meaning: 'La facilité à se répondre l’un à l’autre.',
    },
    tara: {
      name: 'Tara',
      plainName: 'Chance',
      meaning: 'Le soutien que s’apportent les deux étoiles de naissance.',
    },
    yoni: {
      name: 'Yoni',
      plainName: 'Instinct',
      meaning: 'L’accord naturel des instincts et des habitudes.',
    },
    graha_maitri: {
      name: 'Graha Maitri',
      plainName: 'Amitié',
      meaning: 'La façon dont les deux esprits se comprennent.',
    },
    gana: {
      name: 'Gana',
      plainName: 'Tempérament',
      meaning: 'La ressemblance des caractères au quotidien.',
    },
    bhakoot: {
      name: 'Bhakoot',
      plainName: 'Vie commune',
      meaning: 'L’accord des sentiments et des projets d’avenir.',
    },
    nadi: {
      name: 'Nadi',
      plainName: 'Vitalité',
      meaning: 'L’équilibre entre les deux énergies.',
    },
  },
  verdicts: {
    low: 'Des natures différentes, à ménager',
    fair: 'Une entente possible',
    good: 'Une bonne entente',
    excellent: 'Une excellente entente',
  },
  cancelled: 'Le score de {factor} est bas, mais la tradition annule ici ce dosha.',
  cancellations: {
    friendly_lords: 'Les deux signes lunaires ont le même maître, ou des maîtres amis.',
    friendly_navamsa_lords: 'Dans le navamsa, les maîtres des deux Lunes s’entendent bien.',
    opposite_signs: 'Les deux Lunes se font face, en signes opposés.',
    distinct_moons: 'Les deux Lunes sont proches, mais diffèrent par le signe, l’étoile ou le quart.',
  },
  manglikShared: 'Les deux thèmes sont Manglik : ils s’équilibrent, et le dosha est annulé.',
  manglikEased:
    'Chez {name}, le thème est Manglik, mais d’autres positions apaisent Mars et annulent le dosha.',
  contacts: {
    conjunct: '{planet} chez {name} et {otherPlanet} chez {otherName} partagent un même signe.',
    in_house: 'Chez {name}, {planet} touche ce qui est, pour {otherName}, la {house}.',
    mutual_aspect: '{planet} chez {name} et {otherPlanet} chez {otherName} s’aspectent mutuellement.',
    aspect: '{planet} chez {name} aspecte avec bienveillance {otherPlanet} chez {otherName}.',
    trine: '{planet} chez {name} et {otherPlanet} chez {otherName} sont dans des signes de même élément.',
    navamsa:
      'Dans le navamsa, thème de la nature profonde, {planet} chez {name} rejoint {otherPlanet} chez {otherName}.',
  },
  gifts: {
    sun: 'Cela apporte du respect et un cap commun.',
    moon: 'On se sent ainsi vite chez soi ensemble.',
    mars: 'Cela ajoute de l’étincelle et de l’attirance.',
    mercury: 'Cela rend le dialogue fluide.',
    jupiter: 'Cela apporte confiance, générosité et indulgence.',
    venus: 'Cela apporte de la tendresse et des plaisirs partagés.',
  },
  doshas: {
    nadi: 'Les deux Lunes ont la même nadi (Nadi dosha). La fatigue peut venir de la même façon : ménagez-vous du repos. Ce n’est pas un constat médical.',
    bhakoot:
      'Les signes lunaires forment un angle délicat (Bhakoot dosha). Les priorités peuvent différer : parlez tôt et souvent de vos projets.',
    gana: 'Les tempéraments diffèrent (Gana dosha). Acceptez le rythme et les réactions de l’autre.',
    graha_maitri:
      'Les maîtres des signes lunaires ne sont pas amis (Graha Maitri). Demandez ce que l’autre voulait dire avant de vous vexer.',
  },
  manglik:
    'En comptant depuis {references}, le thème est Manglik chez {name}, et rien ne l’équilibre chez {otherName}. C’est courant, et cela demande de la patience dans les désaccords.',
  references: {
    ascendant: 'l’ascendant',
    moon: 'la Lune',
    venus: 'Vénus',
  },
  uncertainSign:
    'Pour {name}, l’heure de naissance est inconnue, et ce jour-là couvre deux signes lunaires, {signs} : plusieurs facteurs sont incertains.',
  uncertainStar:
    'Pour {name}, l’heure de naissance est inconnue, et la Lune a traversé {nakshatras} ce jour-là : certains facteurs sont incertains.',
  onMoon: {
    saturn:
      'Saturne chez {name} touche la Lune chez {otherName}. Cela stabilise, mais peut sembler sévère : dites aussi les mots tendres.',
    mars: 'Mars chez {name} touche la Lune chez {otherName}. Le ton peut vite monter : respirez avant de répondre.',
    rahu: 'Rahu chez {name} touche la Lune chez {otherName}. Les émotions peuvent s’emballer : gardez des attentes réalistes.',
  },
  notes: {
    averaged:
      'Varna et Gana dépendent traditionnellement des rôles de genre. Les genres indiqués ne les fixant pas, on fait la moyenne des deux sens.',
    noon: 'Pour {name}, faute d’heure de naissance, le thème est dressé pour midi, sans les maisons.',
    range: 'Selon l’heure de naissance, le total peut aller de {lowest} à {highest} sur 36.',
    minor: 'Un enfant figure dans cette comparaison : elle décrit seulement l’entente entre deux natures.',
  },
};
