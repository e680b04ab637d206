import type { Catalog } from '../en';

export const restated: Catalog['restated'] = {
  career: {
    helps: {
      saturn: 'La gente ya cuenta con tu esmero.',
      sun: 'Estás en buena posición para tomar las riendas.',
      mercury: 'Planear y explicar son ahora tus puntos fuertes.',
    },
    hinders: {
      saturn: 'Avanzas a pasos más cortos de lo que quisieras.',
      sun: 'Un buen trabajo puede pasar inadvertido.',
      mercury: 'Quizá tengas que explicar tu idea más de una vez.',
    },
  },
  relationships: {
    helps: {
      venus: 'El tiempo compartido se siente ligero y generoso.',
      jupiter: 'Tu gente cercana piensa lo mejor de ti.',
      mars: 'Hacer algo activo en compañía une más.',
    },
    hinders: {
      venus: 'El cariño quizá no llegue como esperas.',
      jupiter: 'Quizá esperes más de lo que alguien puede dar.',
      mars: 'La irritación habla antes que la amabilidad.',
    },
  },
  finance: {
    helps: {
      jupiter: 'Tu presupuesto deja más margen para planear.',
      venus: 'Sueles sacarle buen partido a lo que gastas.',
      mercury: 'Es fácil poner en orden papeles y pagos.',
    },
    hinders: {
      jupiter: 'Es fácil contar con un dinero que aún no llega.',
      venus: 'Los pequeños lujos suman más rápido de lo que crees.',
      mercury: 'Los detalles de un trato merecen otra lectura.',
    },
  },
  health: {
    helps: {
      sun: 'Sueles despertar con ganas de empezar el día.',
      mars: 'Moverte te da más de lo que te quita.',
      saturn: 'Los pequeños hábitos diarios te hacen bien.',
    },
    hinders: {
      sun: 'Los días largos te agotan más de lo normal.',
      mars: 'La inquietud puede confundirse con energía.',
      saturn: 'Tu cuerpo tarda más en reponerse.',
    },
  },
  family: {
    helps: {
      moon: 'Es fácil intuir qué necesitan en casa.',
      jupiter: 'Mayores y jóvenes tienen mucho que darse.',
      venus: 'Los pequeños placeres saben mejor en familia.',
    },
    hinders: {
      moon: 'Alguien en casa puede necesitar más apoyo.',
      jupiter: 'Tu familia quizá te aconseje más de lo que quieres.',
      venus: 'En casa, los buenos gestos pueden darse por sentados.',
    },
  },
  education: {
    helps: {
      mercury: 'Ves cómo una idea se enlaza con otra.',
      jupiter: 'Tu comprensión se amplía y se ahonda.',
      ketu: 'Las respuestas llegan cuando piensas a solas.',
    },
    hinders: {
      mercury: 'Quizá necesites que te repitan una explicación.',
      jupiter: 'Es fácil empezar más de lo que puedes terminar.',
      ketu: 'Puede costar verle el sentido a una lección.',
    },
  },
  investment: {
    helps: {
      mercury: 'Comparar opciones resulta sencillo.',
      rahu: 'Vale la pena estudiar campos nuevos, sin prisa.',
      jupiter: 'Es más fácil pensar en años que en días.',
    },
    hinders: {
      mercury: 'Demasiadas cifras pueden enturbiar una elección simple.',
      rahu: 'El miedo a perder una ocasión puede precipitarte.',
      jupiter: 'Podrías comprometer más de lo prudente.',
    },
  },
  sudden_events: {
    helps: {
      mars: 'Tienes valor para afrontar lo que surja.',
      rahu: 'Lo desconocido tiende a interesarte más que a inquietarte.',
      ketu: 'Es fácil soltar un plan que ya no encaja.',
    },
    hinders: {
      mars: 'Una reacción rápida puede agrandar un problema pequeño.',
      rahu: 'Las cosas quizá no sean lo que parecen.',
      ketu: 'Un cabo suelto puede trastocar un plan.',
    },
  },
};
