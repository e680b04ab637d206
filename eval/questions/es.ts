import type { Questions } from './shape';

export const es: Questions = {
  career: {
    should: '¿Debo renunciar? | ¿Es buen momento para abrir mi propio negocio?',
    when: '¿Cuándo me harán fijo? | cuando voy a conseguir chamba',
    why: '¿Por qué mi jefa me ignora?',
  },
  relationships: {
    will: '¿Mi ex va a volver? | ¿Me casaré algún día?',
    when: '¿Cuándo conoceré a alguien especial? | ¿Cuándo llegará el amor?',
    should: '¿Debería terminar con mi novio?',
  },
  finance: {
    when: '¿Cuándo saldré de deudas? | ¿Cuándo voy a ganar más?',
    should: '¿Me conviene pedir un préstamo?',
    why: '¿Por qué nunca me alcanza la plata?',
    outlook: '¿Cómo estará mi economía el mes que viene?',
  },
  health: {
    why: '¿Por qué estoy tan cansada? | ¿Por qué duermo mal?',
    when: '¿Cuándo se me quitará el dolor de espalda?',
    should: '¿Debo operarme mañana?',
    what_to_do: '¿Qué hago para bajar de peso?',
  },
  family: {
    when: '¿Cuándo quedaré embarazada?',
    why: '¿Por qué discuto tanto con mi mamá?',
    should: '¿Deberíamos mudarnos en mayo?',
    outlook: '¿Cómo será la Navidad en familia?',
    what_to_do: '¿Qué hago con mis suegros?',
  },
  education: {
    will: '¿Aprobaré las oposiciones? | ¿Voy a entrar a la universidad? | ¿Me van a dar la beca?',
    should: '¿Debería hacer una maestría?',
    when: '¿Cuándo terminaré la tesis?',
  },
  investment: {
    should: '¿Debo comprar bitcoin? | ¿Conviene entrar en la bolsa? | ¿Deberíamos comprar un piso?',
    when: '¿Cuándo vendo mis acciones?',
    outlook: '¿Cómo irán mis inversiones?',
  },
  sudden_events: {
    will: '¿Me va a tocar la lotería? | ¿Ganaré el juicio? | ¿Habrá algo inesperado? | ¿Voy a recibir una herencia?',
    worry: '¿Corro riesgo de un accidente?',
  },
};
