import type { Catalog } from '../en';

export const notices: Catalog['notices'] = {
  codeMails: {
    signIn: {
      subject: '{code} es tu código de acceso a Astrology Guidance',
      opening: 'Escribe {code} en la app para iniciar sesión.',
    },
    alertAddress: {
      subject: '{code} confirma tu correo para las alertas de Astrology Guidance',
      opening: 'Escribe {code} en la app para recibir tus alertas en esta dirección.',
    },
    closing: 'El código sirve una sola vez, durante diez minutos. Si no lo pediste, ignora este correo.',
  },
  titles: {
    risk: 'Buen momento para un riesgo calculado',
    purchase: 'Buen momento para una compra importante',
    run: 'Una racha de días favorables',
    sphere: 'Días favorables para {sphere}',
  },
  oneDay: 'El momento es favorable el {date}.',
  days: 'El momento es favorable del {fromDate} al {toDate}.',
  advice: {
    risk: 'Tu carta apoya un paso meditado. Comprueba los datos y arriesga solo lo que puedas permitirte perder.',
    purchase: 'Los asuntos de dinero tienen buen apoyo. Compara precios y respeta tu presupuesto.',
    run: 'Casi todas las áreas de la vida tienen apoyo: es buen momento para impulsar un plan.',
    sphere: 'Tu carta apoya esta área de la vida, así que prepara tu próximo paso.',
    minor: 'Son buenos días para probar algo nuevo junto a un adulto de confianza.',
  },
  watching: 'Pediste un aviso para: «{wish}»',
  whose: 'Esta alerta lee la carta de {name}.',
  mailClosing:
    'Esto es una orientación, no asesoramiento profesional. Para dejar de recibir estos correos, cambia esta alerta en la app Astrology Guidance.',
};
