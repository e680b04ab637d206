import type { Catalog } from '../en';

export const minors: Catalog['minors'] = {
  career: {
    reasons: {
      helps: [
        'Tus talentos se notan con facilidad.',
        'Tienes ganas de hacer las cosas por tu cuenta.',
        'El esfuerzo en la escuela o el juego da avances visibles.',
        'El ánimo de un adulto te ayuda mucho.',
        'Puedes descubrir algo que haces muy bien.',
      ],
      hinders: [
        'Las tareas pueden parecer más grandes de lo que son.',
        'Quizá necesites más ánimo que de costumbre.',
        'Las normas y las instrucciones pueden frustrarte.',
        'Es tentador compararte con los demás.',
      ],
    },
    actions: {
      helps: [
        'Muéstrale a alguien algo que hiciste.',
        'Intenta algo un poco más difícil que la última vez.',
        'Dedica tiempo a lo que mejor haces.',
        'Ofrécete a ayudar en una tarea de verdad.',
        'Únete a una actividad en grupo.',
      ],
      hinders: [
        'Haz una cosa pequeña a la vez.',
        'Dile a un adulto qué parte te cuesta.',
        'Descansa y vuelve a intentarlo.',
        'Nombra una cosa que salió bien.',
        'Haz algo solo por diversión.',
      ],
    },
    questions: {
      ask: '¿Cómo viene el día de hoy para mis talentos?',
      whether: '¿Es buen momento para mostrar mis talentos?',
      how: '¿Cómo puedo desarrollar mis talentos?',
      why: '¿Por qué nadie nota mis talentos?',
      when: '¿Cuándo será más fácil usar mis talentos?',
    },
  },
  relationships: {
    reasons: {
      helps: [
        'Hacer amigos resulta más fácil.',
        'A tus amigos les gusta estar contigo.',
        'Compartir y turnarse sale con naturalidad.',
        'Una pelea entre amigos se olvida pronto.',
        'Hay mucho de qué reír con los amigos.',
      ],
      hinders: [
        'Las pequeñas peleas entre amigos surgen más fácilmente.',
        'Puedes sentir timidez en un grupo.',
        'Tus amigos quizá quieran hacer otras cosas.',
        'Las palabras de un amigo pueden doler sin querer.',
      ],
    },
    actions: {
      helps: [
        'Invita a un amigo a acompañarte.',
        'Dile algo bonito a un amigo.',
        'Incluye a alguien que esté sin compañía.',
        'Enséñale a un amigo un juego que te guste.',
        'Crea algo junto con un amigo.',
      ],
      hinders: [
        'Propón elegir por turnos qué hacer.',
        'Si algo te duele, cuéntaselo a un adulto de confianza.',
        'Pasa un rato con un buen amigo.',
        'Aléjate un momento cuando te enojes.',
        'Pide perdón o acepta una disculpa.',
      ],
    },
    questions: {
      ask: '¿Cómo están hoy mis amistades?',
      whether: '¿Es buen momento para hacer nuevas amistades?',
      how: '¿Cómo puedo acercarme más a mis amigos?',
      why: '¿Por qué últimamente me cuestan más las amistades?',
      when: '¿Cuándo mejorarán las cosas con mis amigos?',
    },
  },
  finance: {
    reasons: {
      helps: [
        'Es fácil disfrutar de lo que ya tienes.',
        'Cuidas bien tus cosas.',
        'Guardar algo para después da gusto.',
        'Dar alegra tanto como recibir.',
        'Sabes elegir entre una cosa y otra.',
      ],
      hinders: [
        'Las cosas nuevas tientan mucho.',
        'Es más fácil perder tus cosas.',
        'Lo de los demás puede parecer mejor que lo tuyo.',
        'Oír «ahora no» cuesta más de lo normal.',
      ],
    },
    actions: {
      helps: [
        'Guarda un poco de algo para después.',
        'Comparte algo que te sobre.',
        'Ayuda a elegir algo de la lista de compras.',
        'Agradece un regalo que aún disfrutas.',
        'Dale un uso nuevo a algo viejo.',
      ],
      hinders: [
        'Apunta un deseo en una lista y espera.',
        'Guarda tus cosas favoritas en un mismo lugar.',
        'Pregunta a un adulto antes de comprar o cambiar algo.',
        'Redescubre algo que ya tienes.',
        'Elige un solo capricho en vez de varios.',
      ],
    },
    questions: {
      ask: '¿Cómo viene el día de hoy para mis ahorros?',
      whether: '¿Es buen momento para empezar a ahorrar?',
      how: '¿Cómo puedo aprender buenos hábitos con el dinero?',
      why: '¿Por qué últimamente me cuesta tanto ahorrar?',
      when: '¿Cuándo será más fácil ahorrar?',
    },
  },
  investment: {
    reasons: {
      helps: [
        'Los pequeños esfuerzos diarios van sumando.',
        'Tienes paciencia para lo que crece despacio.',
        'Un pasatiempo puede volverse un interés duradero.',
        'Es divertido imaginar lo que podrías construir.',
        'Algo que empezaste va tomando forma.',
      ],
      hinders: [
        'Cuesta esperar los resultados.',
        'Es tentador dejarlo a medias.',
        'Una meta grande puede parecer lejana.',
        'Las ideas nuevas te apartan de lo que empezaste.',
      ],
    },
    actions: {
      helps: [
        'Añade una pieza a algo que estés construyendo.',
        'Planta algo o riega lo que ya crece.',
        'Elige una pequeña meta para la semana.',
        'Habla de algo que sueñas con hacer.',
        'Dedica más tiempo a tu pasatiempo favorito.',
      ],
      hinders: [
        'Elige una meta que puedas lograr antes de dormir.',
        'Marca cada pequeño paso en una tabla.',
        'Termina una cosa antes de empezar otra.',
        'Pide a alguien que te acompañe mientras lo intentas.',
        'Guarda bien un proyecto para otro día.',
      ],
    },
    questions: {
      ask: '¿Cómo viene el día de hoy para mis metas a largo plazo?',
      whether: '¿Es buen momento para ponerme una meta a largo plazo?',
      how: '¿Cómo puedo acercarme a una meta a largo plazo?',
      why: '¿Por qué veo tan lejos mis metas a largo plazo?',
      when: '¿Cuándo será más fácil mantener una meta a largo plazo?',
    },
  },
};
