import type { Catalog } from '../en';

export const match: Catalog['match'] = {
  factors: {
    varna: {
      name: 'Varna',
      plainName: 'Valores',
      meaning: 'Cómo encara cada cual el deber y el trabajo. Describe signos lunares, nunca castas.',
    },
    vashya: {
      name: 'Vashya',
      plainName: 'Dar y recibir',
      meaning: 'Con qué facilidad responde una persona a la otra.',
    },
    tara: {
      name: 'Tara',
      plainName: 'Fortuna',
      meaning: 'Si las dos estrellas natales se apoyan.',
    },
    yoni: {
      name: 'Yoni',
      plainName: 'Instinto',
      meaning: 'Con qué naturalidad encajan instintos y costumbres.',
    },
    graha_maitri: {
      name: 'Graha Maitri',
      plainName: 'Amistad',
      meaning: 'Cuánto se entienden las dos mentes.',
    },
    gana: {
      name: 'Gana',
      plainName: 'Temperamento',
      meaning: 'Cuánto se parecen en el día a día.',
    },
    bhakoot: {
      name: 'Bhakoot',
      plainName: 'Vida en común',
      meaning: 'Cómo armonizan los sentimientos y los planes de futuro.',
    },
    nadi: {
      name: 'Nadi',
      plainName: 'Vitalidad',
      meaning: 'Si las dos energías se equilibran.',
    },
  },
  verdicts: {
    low: 'Naturalezas distintas que piden cuidado',
    fair: 'Una compatibilidad aceptable',
    good: 'Una buena compatibilidad',
    excellent: 'Una compatibilidad excelente',
  },
  cancelled: '{factor} puntúa bajo, pero aquí la tradición cancela este dosha.',
  cancellations: {
    friendly_lords: 'Los dos signos lunares comparten regente o tienen regentes amigos.',
    friendly_navamsa_lords: 'En el navamsa, los regentes de las dos Lunas se llevan bien.',
    opposite_signs: 'Las dos Lunas se miran desde signos opuestos.',
    distinct_moons: 'Las dos Lunas están cerca, pero difieren en signo, estrella o pada.',
  },
  manglikShared: 'Ambas cartas son Manglik, así que se equilibran y el dosha se cancela.',
  manglikEased: 'La carta de {name} es Manglik, pero otras posiciones calman a Marte y cancelan el dosha.',
  contacts: {
    conjunct: '{planet} de {name} comparte signo con {otherPlanet} de {otherName}.',
    in_house: '{planet} de {name} cae en la {house} de {otherName}.',
    mutual_aspect: '{planet} de {name} y {otherPlanet} de {otherName} se aspectan mutuamente.',
    aspect: '{planet} de {name} lanza un aspecto amable {otherPlanet:a} de {otherName}.',
    trine: '{planet} de {name} y {otherPlanet} de {otherName} están en signos del mismo elemento.',
    navamsa:
      'En el navamsa, la carta de la naturaleza interior, {planet} de {name} se encuentra con {otherPlanet} de {otherName}.',
  },
  gifts: {
    sun: 'Esto aporta respeto y un rumbo común.',
    moon: 'Así es fácil sentirse en casa en compañía.',
    mars: 'Esto añade chispa y atracción.',
    mercury: 'Esto ayuda a que fluya la conversación.',
    jupiter: 'Esto aporta confianza, generosidad y perdón.',
    venus: 'Esto aporta cariño y placeres compartidos.',
  },
  doshas: {
    nadi: 'Las dos Lunas tienen el mismo nadi (Nadi dosha). Pueden cansarse de forma parecida, así que conviene reservar tiempo para descansar. No es un diagnóstico médico.',
    bhakoot:
      'Los signos lunares forman un ángulo incómodo (Bhakoot dosha). Las prioridades pueden diferir: conviene hablar de los planes pronto y a menudo.',
    gana: 'Los temperamentos difieren (Gana dosha). Conviene respetar el ritmo y las reacciones de cada cual.',
    graha_maitri:
      'Los regentes de los signos lunares no son amigos (Graha Maitri). Antes de ofenderse, conviene preguntar qué se quiso decir.',
  },
  manglik:
    'Contando desde {references}, la carta de {name} es Manglik y la de {otherName} no la equilibra. Es algo común, y pide paciencia en los desacuerdos.',
  references: {
    ascendant: 'el ascendente',
    moon: 'la Luna',
    venus: 'Venus',
  },
  uncertainSign:
    'Se desconoce la hora de nacimiento de {name}, y ese día la Luna pasó por {signs}, así que varios factores son inciertos.',
  uncertainStar:
    'Se desconoce la hora de nacimiento de {name}, y ese día la Luna pasó por {nakshatras}, así que algunos factores son inciertos.',
  onMoon: {
    saturn:
      'Saturno de {name} cae sobre la Luna de {otherName}. Da estabilidad, pero puede sentirse como crítica: conviene decir en voz alta lo bueno.',
    mars: 'Marte de {name} cae sobre la Luna de {otherName}. Los ánimos pueden encenderse rápido: conviene respirar antes de contestar.',
    rahu: 'Rahu de {name} cae sobre la Luna de {otherName}. Las emociones pueden desbordarse: conviene tener expectativas realistas.',
  },
  notes: {
    averaged:
      'Por tradición, Varna y Gana dependen de roles de género. Los géneros indicados no los definen, así que se promedian ambos sentidos.',
    noon: 'Sin hora de nacimiento, la carta de {name} se calcula para el mediodía y sin casas.',
    range: 'Según la hora de nacimiento, el total podría ir de {lowest} a {highest} sobre 36.',
    minor:
      'En esta comparación hay una persona menor de edad, así que solo describe cómo se llevan dos formas de ser.',
  },
};
