import type { Catalog } from '../en';

export const yogas: Catalog['yogas'] = {
  hamsa: {
    name: 'Hamsa Yoga',
    description:
      'Tu buen juicio y tu bondad suelen inspirar confianza, porque Júpiter está fuerte en una de tus cuatro casas principales.',
  },
  malavya: {
    name: 'Malavya Yoga',
    description:
      'El encanto, el ojo para la belleza y un hogar cómodo pueden dársete con naturalidad, porque Venus está fuerte en una de tus cuatro casas principales.',
  },
  ruchaka: {
    name: 'Ruchaka Yoga',
    description:
      'Sueles tener valor para empezar y energía para terminar, porque Marte está fuerte en una de tus cuatro casas principales.',
  },
  bhadra: {
    name: 'Bhadra Yoga',
    description:
      'Sueles aprender rápido y explicar con claridad, porque Mercurio está fuerte en una de tus cuatro casas principales.',
  },
  shasha: {
    name: 'Shasha Yoga',
    description:
      'La paciencia y la constancia pueden ganarte respeto y responsabilidad, porque Saturno está fuerte en una de tus cuatro casas principales.',
  },
  dharma_karmadhipati: {
    name: 'Dharma Karmadhipati Yoga',
    description:
      'Sueles dar lo mejor de ti, y recibir reconocimiento, en aquello en lo que crees, porque los regentes de tu fortuna y tu vocación están unidos.',
  },
  lakshmi: {
    name: 'Lakshmi Yoga',
    description:
      'El bienestar, la buena fortuna y la generosidad pueden crecer a la par, porque el regente de tu fortuna está fuerte en una casa principal.',
  },
  gajakesari: {
    name: 'Gajakesari Yoga',
    description:
      'Una mente serena y un buen nombre pueden sostenerte en los reveses, porque Júpiter está con tu Luna o en ángulo con ella.',
  },
  raja: {
    name: 'Raja Yoga',
    description:
      'Tu esfuerzo suele encontrar su oportunidad, y otros pueden buscar tu guía, porque los regentes de la acción y la suerte están unidos.',
  },
  yogakaraka: {
    name: 'Yogakaraka Yoga',
    description:
      'Avanzar puede serte más fácil, sobre todo en los periodos de este planeta, porque está bien situado y rige a la vez la acción y la suerte.',
  },
  saraswati: {
    name: 'Saraswati Yoga',
    description:
      'Puedes tener un don para el estudio, las palabras o la música, porque Mercurio, Júpiter y Venus están en casas propicias.',
  },
  adhi: {
    name: 'Adhi Yoga',
    description:
      'Los aliados fieles y un liderazgo sereno pueden allanarte el camino, porque Mercurio, Júpiter y Venus se reúnen frente a tu Luna.',
  },
  maha_parivartana: {
    name: 'Maha Parivartana Yoga',
    description:
      'El éxito en un área de tu vida suele impulsar otra, porque dos regentes de casas favorables intercambian sus signos.',
  },
  dhana: {
    name: 'Dhana Yoga',
    description:
      'Con el tiempo puedes saber reunir recursos y conservarlos, porque los regentes de tus casas de prosperidad están unidos.',
  },
  neecha_bhanga: {
    name: 'Neecha Bhanga Raja Yoga',
    description:
      'Algo que al principio cuesta puede volverse tu fortaleza, porque un planeta en su signo más débil recibe el firme apoyo de otro.',
  },
  chamara: {
    name: 'Chamara Yoga',
    description:
      'La gente suele escucharte y valorar lo que sabes, porque planetas benéficos apoyan una casa clave de tu carta.',
  },
  kalanidhi: {
    name: 'Kalanidhi Yoga',
    description:
      'Tu destreza en las artes o el estudio puede ganarte aprecio, porque Mercurio y Venus apoyan a Júpiter en una casa del saber.',
  },
  parvata: {
    name: 'Parvata Yoga',
    description:
      'La vida puede darte suelo firme y algo que compartir, porque tus casas principales tienen planetas benéficos y ninguno adverso.',
  },
  shankha: {
    name: 'Shankha Yoga',
    description:
      'La rectitud y el amor al saber pueden darte una vida plena, porque tu regente está fuerte y los del talento y el esfuerzo cooperan.',
  },
  lagnadhi: {
    name: 'Lagnadhi Yoga',
    description:
      'La buena compañía y un carácter reflexivo suelen darte paz, porque hay planetas benéficos sin estorbo en tus casas 7 y 8.',
  },
  amala: {
    name: 'Amala Yoga',
    description:
      'Suelen conocerte por tu honradez y tu buen trato, porque tu casa 10 tiene planetas benéficos y ninguno adverso.',
  },
  vasumati: {
    name: 'Vasumati Yoga',
    description:
      'Lo que tienes suele crecer por tu propio esfuerzo, porque Mercurio, Júpiter y Venus están en casas de crecimiento desde tu Luna.',
  },
  chandra_mangala: {
    name: 'Chandra Mangala Yoga',
    description:
      'Sueles tener recursos y pasar rápido del sentir al hacer, porque la Luna y Marte comparten signo.',
  },
  budha_aditya: {
    name: 'Budha Aditya Yoga',
    description:
      'Una mente despierta y curiosa puede ayudarte a aprender rápido, porque Mercurio comparte signo con el Sol sin perderse en su brillo.',
  },
  guru_mangala: {
    name: 'Guru Mangala Yoga',
    description:
      'Sueles poner tu energía en causas valiosas e inspirar a otros, porque Júpiter y Marte están juntos o frente a frente.',
  },
  shubha_kartari: {
    name: 'Shubha Kartari Yoga',
    description:
      'La ayuda suele llegar a tiempo y la gente tiende a cuidarte, porque hay planetas benéficos a ambos lados de tu ascendente.',
  },
  harsha: {
    name: 'Harsha Yoga',
    description:
      'Sueles reponerte de las dificultades con buen ánimo, porque el regente de los obstáculos está en una casa que lo pone a tu favor.',
  },
  sarala: {
    name: 'Sarala Yoga',
    description:
      'Puedes mantener el valor y la lucidez ante cambios bruscos, porque el regente de las crisis está en una casa que lo pone a tu favor.',
  },
  vimala: {
    name: 'Vimala Yoga',
    description:
      'Sueles ser independiente y cuidar lo que tienes, porque el regente de las pérdidas está en una casa que lo pone a tu favor.',
  },
  durudhara: {
    name: 'Durudhara Yoga',
    description:
      'Sueles sentir respaldo y corresponder con generosidad, porque hay planetas a ambos lados de tu Luna.',
  },
  sunapha: {
    name: 'Sunapha Yoga',
    description:
      'Sueles salir adelante con tu ingenio y tu esfuerzo, porque el signo que sigue a tu Luna tiene un planeta de apoyo.',
  },
  anapha: {
    name: 'Anapha Yoga',
    description:
      'Tu trato sereno te hace buena compañía y te deja estar bien a solas, porque el signo anterior a tu Luna tiene un planeta de apoyo.',
  },
  ubhayachari: {
    name: 'Ubhayachari Yoga',
    description:
      'Una confianza equilibrada puede ayudarte a tratar con todo tipo de gente, porque hay planetas a ambos lados de tu Sol.',
  },
  vesi: {
    name: 'Vesi Yoga',
    description:
      'Tu sinceridad y tu ecuanimidad suelen inspirar confianza, porque el signo que sigue a tu Sol tiene un planeta de apoyo.',
  },
  vasi: {
    name: 'Vasi Yoga',
    description:
      'Sueles tener capacidad, generosidad y buena memoria, porque el signo anterior a tu Sol tiene un planeta de apoyo.',
  },
};
