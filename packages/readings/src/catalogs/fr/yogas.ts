import type { Catalog } from '../en';

export const yogas: Catalog['yogas'] = {
  hamsa: {
    name: 'Hamsa Yoga',
    description:
      'Votre jugement et votre bonté inspirent souvent confiance, car Jupiter est fort dans l’une de vos quatre maisons principales.',
  },
  malavya: {
    name: 'Malavya Yoga',
    description:
      'Le charme, le sens du beau et un foyer agréable peuvent vous être naturels, car Vénus est forte dans l’une de vos quatre maisons principales.',
  },
  ruchaka: {
    name: 'Ruchaka Yoga',
    description:
      'Vous avez souvent le courage de commencer et l’énergie de finir, car Mars est fort dans l’une de vos quatre maisons principales.',
  },
  bhadra: {
    name: 'Bhadra Yoga',
    description:
      'Vous apprenez souvent vite et expliquez clairement, car Mercure est fort dans l’une de vos quatre maisons principales.',
  },
  shasha: {
    name: 'Shasha Yoga',
    description:
      'Patience et constance peuvent vous valoir un respect durable, car Saturne est fort dans l’une de vos quatre maisons principales.',
  },
  dharma_karmadhipati: {
    name: 'Dharma Karmadhipati Yoga',
    description:
      'Vous donnez souvent le meilleur, et on le reconnaît, là où vous y croyez, car les maîtres de votre chance et de votre vocation sont liés.',
  },
  lakshmi: {
    name: 'Lakshmi Yoga',
    description:
      'Aisance, chance et générosité peuvent grandir ensemble, car le maître de votre chance est fort dans une maison principale.',
  },
  gajakesari: {
    name: 'Gajakesari Yoga',
    description:
      'Un esprit stable et une bonne réputation peuvent vous porter dans les revers, car Jupiter est avec votre Lune ou en angle avec elle.',
  },
  raja: {
    name: 'Raja Yoga',
    description:
      'Vos efforts rencontrent souvent la bonne occasion, et l’on vous suit volontiers, car les maîtres de l’action et de la chance sont liés.',
  },
  yogakaraka: {
    name: 'Yogakaraka Yoga',
    description:
      'Progresser peut être plus facile, surtout dans les périodes de cette planète, car, bien placée, elle gouverne à la fois l’action et la chance.',
  },
  saraswati: {
    name: 'Saraswati Yoga',
    description:
      'Vous avez peut-être un don pour le savoir, les mots ou la musique, car Mercure, Jupiter et Vénus sont dans des maisons porteuses.',
  },
  adhi: {
    name: 'Adhi Yoga',
    description:
      'Des alliés sûrs et une autorité calme peuvent aplanir votre route, car Mercure, Jupiter et Vénus se groupent face à votre Lune.',
  },
  maha_parivartana: {
    name: 'Maha Parivartana Yoga',
    description:
      'Une réussite en entraîne souvent une autre, car des maîtres de maisons favorables ont échangé leurs signes.',
  },
  dhana: {
    name: 'Dhana Yoga',
    description:
      'Avec le temps, vous pouvez bâtir et garder des ressources, car les maîtres de vos maisons de prospérité sont liés.',
  },
  neecha_bhanga: {
    name: 'Neecha Bhanga Raja Yoga',
    description:
      'Une difficulté de départ peut devenir une force, car une planète dans son signe le plus faible reçoit l’appui d’une autre.',
  },
  chamara: {
    name: 'Chamara Yoga',
    description:
      'On vous écoute souvent et l’on estime votre savoir, car des planètes douces soutiennent une maison clé.',
  },
  kalanidhi: {
    name: 'Kalanidhi Yoga',
    description:
      'Un talent artistique ou intellectuel peut vous valoir de l’estime, car Mercure et Vénus soutiennent Jupiter dans une maison du savoir.',
  },
  parvata: {
    name: 'Parvata Yoga',
    description:
      'La vie peut vous offrir des bases solides et de quoi partager, car seules des planètes douces occupent vos maisons principales.',
  },
  shankha: {
    name: 'Shankha Yoga',
    description:
      'L’équité et le goût d’apprendre peuvent vous combler, car votre planète maîtresse est forte et les maîtres du talent et de l’effort coopèrent.',
  },
  lagnadhi: {
    name: 'Lagnadhi Yoga',
    description:
      'Un bon entourage et une nature réfléchie vous apaisent souvent, car des planètes douces occupent sans trouble vos 7e et 8e maisons.',
  },
  amala: {
    name: 'Amala Yoga',
    description:
      'On vous connaît souvent pour votre honnêteté et votre droiture, car votre 10e maison n’abrite que des planètes douces.',
  },
  vasumati: {
    name: 'Vasumati Yoga',
    description:
      'Vos biens grandissent souvent par vos efforts, car Mercure, Jupiter et Vénus sont dans des maisons de croissance depuis votre Lune.',
  },
  chandra_mangala: {
    name: 'Chandra Mangala Yoga',
    description:
      'Vous avez souvent de la ressource et passez vite de l’émotion à l’acte, car la Lune et Mars partagent un signe.',
  },
  budha_aditya: {
    name: 'Budha Aditya Yoga',
    description:
      'Un esprit vif et curieux peut vous faire apprendre vite, car Mercure partage le signe du Soleil sans se perdre dans son éclat.',
  },
  guru_mangala: {
    name: 'Guru Mangala Yoga',
    description:
      'Vous mettez souvent votre énergie au service de belles causes et entraînez les autres, car Jupiter et Mars s’unissent ou se font face.',
  },
  shubha_kartari: {
    name: 'Shubha Kartari Yoga',
    description: 'L’aide arrive souvent à point nommé, car des planètes douces encadrent votre ascendant.',
  },
  harsha: {
    name: 'Harsha Yoga',
    description:
      'Vous rebondissez souvent avec bonne humeur, car le maître des obstacles occupe une maison qui le tourne à votre avantage.',
  },
  sarala: {
    name: 'Sarala Yoga',
    description:
      'Vous pouvez garder courage et lucidité dans l’imprévu, car le maître des bouleversements occupe une maison qui le tourne à votre avantage.',
  },
  vimala: {
    name: 'Vimala Yoga',
    description:
      'Vous êtes souvent autonome et économe, car le maître des pertes occupe une maison qui le tourne à votre avantage.',
  },
  durudhara: {
    name: 'Durudhara Yoga',
    description:
      'Vous trouvez souvent du soutien et le rendez volontiers, car des planètes encadrent votre Lune.',
  },
  sunapha: {
    name: 'Sunapha Yoga',
    description:
      'Vous avancez souvent par vos propres moyens, car le signe qui suit votre Lune abrite une planète de soutien.',
  },
  anapha: {
    name: 'Anapha Yoga',
    description:
      'Votre calme aimable vous rend agréable aux autres et à l’aise dans la solitude, car le signe qui précède votre Lune abrite une planète de soutien.',
  },
  ubhayachari: {
    name: 'Ubhayachari Yoga',
    description:
      'Une assurance équilibrée peut vous aider à vous entendre avec tous, car des planètes encadrent votre Soleil.',
  },
  vesi: {
    name: 'Vesi Yoga',
    description:
      'Votre franchise et votre équité inspirent souvent confiance, car le signe qui suit votre Soleil abrite une planète de soutien.',
  },
  vasi: {
    name: 'Vasi Yoga',
    description:
      'Vous alliez souvent compétence, générosité et mémoire, car le signe qui précède votre Soleil abrite une planète de soutien.',
  },
};
