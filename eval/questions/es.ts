import type { Questions } from './shape';

export const es: Questions = {
  career: {
    should: '¿Acepto la oferta que me hicieron? | es buen momento para abrir mi propio local',
    when: '¿Cuándo me van a ascender? | cuando saldre del paro',
    why: '¿Por qué mi jefa no me valora?',
  },
  relationships: {
    when: '¿Cuándo me voy a casar? | cuando conocere a alguien especial',
    will: '¿Mi ex va a volver? | ¿Voy a quedarme sola?',
    should: '¿Debería perdonar a mi novio?',
  },
  finance: {
    when: '¿Cuándo saldré de deudas? | cuando me pagaran lo que me deben',
    why: '¿Por qué nunca me alcanza?',
    outlook: '¿Cómo estará mi economía este año?',
    should: '¿Me conviene pedir un préstamo?',
  },
  health: {
    outlook: '¿Cómo estará mi salud en marzo?',
    why: 'por que estoy siempre tan cansada',
    will: '¿Saldrá bien mi operación?',
    what_to_do: '¿Qué hago para dormir mejor? | como puedo bajar de peso',
  },
  family: {
    when: '¿Cuándo quedaré embarazada?',
    why: '¿Por qué discuto tanto con mi madre?',
    what_to_do: '¿Cómo puedo llevarme mejor con mis suegros?',
    outlook: 'como estaran las cosas en casa',
    will: '¿Voy a tener hijos?',
  },
  education: {
    will: '¿Aprobaré las oposiciones? | me van a dar la beca',
    should: '¿Debo hacer un máster? | me conviene estudiar medicina',
    when: '¿Cuándo terminaré la tesis?',
  },
  investment: {
    should:
      '¿Es buen momento para comprar bitcoin? | debo vender mis acciones | ¿Me conviene comprar un terreno?',
    when: '¿Cuándo invierto mis ahorros?',
    outlook: '¿Cómo me irá en la bolsa?',
  },
  sudden_events: {
    will: '¿Voy a ganar la lotería? | ganare el juicio | ¿Habrá alguna sorpresa este mes?',
    worry: 'Tengo miedo de tener un accidente | ¿Me va a pasar algo malo?',
  },
  general: { outlook: '¿Qué me depara el año que viene? | como sera mi semana', nature: '¿Cómo soy?' },
};
