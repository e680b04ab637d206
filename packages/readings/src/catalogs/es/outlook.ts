import type { Catalog } from '../en';

export const outlook: Catalog['outlook'] = {
  headlines: {
    quiet: [
      'Un día tranquilo, a tu medida',
      'Un día tranquilo para lo cotidiano',
      'Un día tranquilo y sin prisas',
    ],
    bright: ['Hoy tienes mucho a favor', 'Un día generoso: aprovéchalo', 'Un buen día para empezar algo'],
    gentle: ['Un día para ir con calma', 'Hoy haz menos, y con calma', 'Hoy, sencillez y amabilidad'],
    green: {
      career: [
        'Un día para mostrar lo que sabes',
        'Hoy tu esfuerzo rinde más',
        'Un buen día para terminar algo',
      ],
      relationships: [
        'Un buen día para acercarte a alguien',
        'La compañía es el regalo del día',
        'Un día cálido con quienes quieres',
      ],
      finance: [
        'Un día para valorar lo que tienes',
        'Un buen día para ahorrar un poco',
        'Un día para elegir con sensatez',
      ],
      health: ['Hoy la energía te acompaña', 'Un buen día para moverte', 'Un buen día para cuidarte'],
      family: [
        'Hoy, como en casa, en ningún lado',
        'Un día cálido en familia',
        'Hoy saca tiempo para tu familia',
      ],
      education: ['Hoy tienes la mente clara', 'Un buen día para aprender algo', 'Hoy sigue tu curiosidad'],
      investment: [
        'Un buen día para mirar lejos',
        'Hoy la paciencia está de tu lado',
        'Hoy los pequeños pasos suman',
      ],
      sudden_events: [
        'Deja lugar a una grata sorpresa',
        'Cambiar de plan puede venirte bien',
        'Un buen día para probar algo distinto',
      ],
    },
    red: {
      career: ['Hoy, una tarea a la vez', 'Hoy basta con ser constante', 'Hoy exígete un poco menos'],
      relationships: ['Hoy escucha un poco más', 'Un día para palabras suaves', 'Hoy dale tiempo a la gente'],
      finance: [
        'Lo que quieres puede esperar un día',
        'Hoy, solo lo necesario',
        'Hoy disfruta de lo que es gratis',
      ],
      health: [
        'Hoy saca tiempo para descansar',
        'Guarda algo de energía para ti',
        'Hoy baja un poco el ritmo',
      ],
      family: [
        'Hoy lleva paciencia a casa',
        'En casa cuentan los pequeños gestos',
        'En casa, mejor lo sencillo',
      ],
      education: [
        'Un día para repasar lo que sabes',
        'Hoy aprende paso a paso',
        'Hoy dale pausas a tu mente',
      ],
      investment: [
        'Las grandes decisiones pueden esperar',
        'Un día para observar y esperar',
        'Piénsalo un día más',
      ],
      sudden_events: [
        'Hoy date un margen de tiempo',
        'Hoy mantén tus planes flexibles',
        'Revisa dos veces y ve con calma',
      ],
    },
  },
  changed: {
    began: {
      toGreen: 'El panorama es mejor que ayer.',
      upToAmber: 'Más fácil que ayer, aunque con altibajos.',
      downToAmber: 'Menos fluido que ayer, pero solo son altibajos.',
      toRed: 'Hoy hace falta más cuidado que ayer.',
    },
    ended: {
      toGreen: 'Se ha ido una presión y el día se ve favorable.',
      upToAmber: 'Se ha ido una presión, aunque el día aún tiene altibajos.',
      downToAmber: 'Parte del apoyo de ayer ya pasó, y queda un día con altibajos.',
      toRed: 'Parte del apoyo de ayer ya pasó, así que ve con calma.',
    },
  },
  cancelled: {
    vedha: 'Parte de tu apoyo habitual está en pausa.',
    relief: 'Una dificultad de fondo pesa menos por ahora.',
  },
  holds: {
    green: 'Sigue favorable, y dura hasta el {date}.',
    amber: 'Siguen los altibajos, hasta el {date}.',
    red: 'Sigue con calma hasta el {date}; después mejora.',
  },
  lastDay: {
    green: 'Sigue favorable hasta que acabe el día.',
    amber: 'Siguen los altibajos hasta que acabe el día.',
    red: 'Un día más con calma; mañana se ve más fácil.',
  },
  sides: {
    helps: 'A tu favor: {text}',
    hinders: 'Ten en cuenta: {text}',
  },
  asides: {
    helps: 'Lo bueno de hoy: {text}',
    hinders: 'Una precaución para hoy: {text}',
  },
  notes: {
    whose: 'Este es el panorama de {name}. Aquí, «tú» es siempre {name}.',
    unknownTime:
      'Como se desconoce la hora de nacimiento, este panorama parte de la Luna al mediodía, sin ascendente ni casas.',
    uncertainSign:
      'La Luna cambió de signo el día del nacimiento. Este panorama usa {sign}; con la hora exacta podría variar.',
    uncertainStar:
      'La Luna cambió de nakshatra el día del nacimiento. Este panorama usa {nakshatra}, así que los cambios diarios y las fechas de los periodos son aproximados.',
  },
};
