import type { Catalog } from '../en';

export const questions: Catalog['questions'] = {
  about: {
    career: {
      ask: '¿Cómo está hoy mi carrera profesional?',
      whether: '¿Es buen momento para dar un paso adelante en el trabajo?',
      how: '¿Cómo puedo lograr que valoren mi trabajo?',
      why: '¿Por qué el trabajo me cuesta tanto?',
      when: '¿Cuándo volverá a avanzar mi carrera?',
    },
    relationships: {
      ask: '¿Cómo están hoy mis relaciones?',
      whether: '¿Es buen momento para profundizar en una relación?',
      how: '¿Cómo puedo acercarme más a quien amo?',
      why: '¿Por qué últimamente me cuestan más mis relaciones?',
      when: '¿Cuándo serán más fáciles mis relaciones?',
    },
    finance: {
      ask: '¿Cómo están hoy mis finanzas?',
      whether: '¿Es buen momento para mejorar mis finanzas?',
      how: '¿Cómo puedo hacer que mi dinero rinda más?',
      why: '¿Por qué se me va el dinero?',
      when: '¿Cuándo tendré más holgura con el dinero?',
    },
    health: {
      ask: '¿Cómo está hoy mi salud?',
      whether: '¿Es buen momento para empezar un hábito saludable?',
      how: '¿Cómo puedo mantener mi energía?',
      why: '¿Por qué últimamente tengo menos energía?',
      when: '¿Cuándo recuperaré la energía?',
    },
    family: {
      ask: '¿Cómo está hoy mi vida familiar?',
      whether: '¿Es buen momento para reunir a la familia?',
      how: '¿Cómo puedo hacer más feliz mi hogar?',
      why: '¿Por qué hay tensión en casa?',
      when: '¿Cuándo se calmará la vida familiar?',
    },
    education: {
      ask: '¿Cómo viene el día de hoy para mis estudios?',
      whether: '¿Es buen momento para aprender algo nuevo?',
      how: '¿Cómo puedo aprovechar más lo que estudio?',
      why: '¿Por qué últimamente me cuesta concentrarme?',
      when: '¿Cuándo me será más fácil aprender?',
    },
    investment: {
      ask: '¿Cómo viene el día de hoy para mis inversiones?',
      whether: '¿Es buen momento para planear mis inversiones?',
      how: '¿Cómo puedo invertir con más criterio?',
      why: '¿Por qué dudo tanto al invertir?',
      when: '¿Cuándo veré más claras mis decisiones de inversión?',
    },
    sudden_events: {
      ask: '¿Debo esperar algún imprevisto hoy?',
      whether: '¿Es buen momento para abrirme a un cambio repentino?',
      how: '¿Cómo puedo aprovechar las sorpresas?',
      why: '¿Por qué los imprevistos me trastocan los planes?',
      when: '¿Cuándo habrá menos sorpresas?',
    },
  },
  elderCareer: {
    ask: '¿Cómo viene el día de hoy para mi trabajo y mis proyectos?',
    whether: '¿Es buen momento para asumir un proyecto?',
    how: '¿Cómo puedo volcar mi experiencia en un proyecto?',
    why: '¿Por qué mis proyectos van lentos?',
    when: '¿Cuándo volverán a avanzar mis proyectos?',
  },
  openings: {
    whether: {
      green: 'Sí, las próximas dos semanas se ven propicias.',
      amber: 'Puede serlo, si eliges bien los días: las próximas dos semanas traen altibajos.',
      red: 'Mejor prepararte ahora y actuar después: las próximas dos semanas piden cuidado.',
    },
    how: 'Empieza por los dos pasos de abajo mientras cuentas con el apoyo {planet:de}, hasta el {date}.',
    why: 'Tu carta señala {planet:a}, cuya presión es pasajera y dura hasta el {date}.',
    when: 'Tu carta muestra una clara mejoría el {date}.',
    whenFar: 'Lo esperable es que mejore poco a poco, más que en una fecha concreta.',
  },
  lasts: 'Esta influencia dura hasta el {date}.',
  best: {
    now: 'Las condiciones son favorables desde hoy hasta el {date}.',
    today: 'Hoy es un día favorable para ello.',
    span: 'Tus próximos días favorables van del {fromDate} al {toDate}.',
    day: 'Tu próximo día favorable es el {date}.',
  },
  hardest: {
    span: 'Ve con calma del {fromDate} al {toDate}.',
    day: 'Ve con calma el {date}.',
  },
  noBest: 'No hay cerca días claramente favorables, así que da pasos pequeños.',
  steps: 'Lo que puedes hacer:',
};
