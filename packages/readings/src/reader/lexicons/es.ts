import type { Lexicon } from './shape';

export const es: Lexicon = {
  common: `el, la, los, las, lo, un, una, del, de, al, y, o, es, que, cual, quien, como, para, por, con, sin, en, a, se, le, su, no, más, muy, va, voy, vamos, soy, estoy, está, están, tengo, tendré, tener, hay, será, ser, hacer, puedo, buen, bueno, buena, bien, momento, pronto, este, esto, eso, algo, algún, alguna, siempre, tan, ya, si`,
  ignore: `(morir|morirme|muero) de (risa|ganas|amor|hambre|sueño|vergüenza), me muero por, suicidio (profesional|laboral|político|financiero|social), (matarme|me mato) (trabajando|estudiando|a trabajar), sin embargo`,
  personal:
    'yo, me, mi, mis, conmigo, nos, nuestr*, voy, vamos, soy, estoy, tengo, tendré, debo, debería, puedo, podré, seré, quiero, hago',
  followsOn: 'y, y si, y después, entonces, luego, cuéntame más, qué más, en serio',
  matter: {
    general:
      'vida:1, futuro:1, en general, suerte:1, destino, horóscopo:1, mi (día|semana), felicidad, espiritual*, astros:1, propósito',
    travel: 'viaj*, extranjero, emigr*, visa, visado, vacaciones, otro país',
    career: `carrera*:3, trabaj*, travaj*, chamba, curro, laburo, empleo*, labora*, profesi*, oficio, puesto, cargo, jefe[s], jefa, gerente, colega[s], compañeros, oficina, proyecto[s]:1.5, equipo:1, contrat*:1.5, traslado, despid*, despedir*, me (echen|echarán|corran), jubil*:1.5, talento[s]:1, prácticas, pasantía, vocación, dedicarme, plaza, funcionari*, éxito:1`,
    jobChange:
      '(cambiar|cambio|cambiarme) de (trabajo|empleo|puesto|empresa):4, nuevo (trabajo|empleo|puesto):4, renunci*:3, dimitir:3, entrevista[s]:3, desemple*:3, paro, vacante:3, postul*, oferta:1, currículum',
    promotion: 'ascenso:3, ascender[é|án|me]:3, asciendan:3, promoción:3, aumento:3, reconocimiento',
    business:
      'empresa*:3, negocio*:3, comercio, tienda, cliente[s], socio[s], socia, por mi cuenta:3, autónom*, freelance, emprend*:3, startup, restaurante, ventas',
    relationships: `amor*:2.5, enamor*:3, me (ama|quiere), amo, sentimental*, pareja:2.5, relación:1.5, relaciones, románti*, romance, conocer[é] a alguien:3, alma gemela:3, media naranja:3, solter*, ex, exnovi*, crush, novi(o|a|azgo), (hombre|mujer) de mi vida:3, persona (indicada|correcta|ideal|adecuada), fiel, infiel*, infidel*, engaña[ndo], celos*, amistad*, amigos:1.5, sol(o|a):0.5, soledad, reconcili*:1.5, (volver|volverá|regresará) conmigo:3, (piensa en|siente por) mí:3, me extraña, le gusto, corazón:1, cita:1, amante, juntos:1, conyugal, chic(o|a):1`,
    marriage:
      'matrimoni*:3, casar[me|nos|se|é|emos]:3, me caso:3, casad(o|a|os):2.5, boda:3, casamiento:3, comprometerme',
    separation:
      'divorci*:4, separa*:3, ruptura:3, (romper|terminar|cortar) con:2, (dejarlo|dejarla):2, dejar a mi:2, me dejó:3',
    finance: `dinero:2.5, finan*:3, ingresos, sueldo*, salari*, ric(o|a), riqueza, fortuna, ahorr*, económ*, gast*, presupuesto, factura[s], impuesto[s], plata, lana, pasta, fin de mes, banco, pag(o|os|ar|arán|uen):1.5, cobrar*, ganar[é] más, alquiler:1, prosperidad, abundancia, millonari*, pobre[za], quiebra, pensión`,
    debt: 'deuda*:3, endeud*:3, crédito*:3, préstamo*:3, hipoteca*:4, prestar[le]:3, presté:3, me debe[n]:3',
    purchase: 'comprar[me]:1, compra[s]:1.5, coche:1.5, carro:1.5, auto:1.5, moto, muebles',
    health: `salud*:3, enferm*:3, dolor*:3, duele[n]:3, sueño:1.5, dormir, duermo, insomnio, cansad*, cansancio, fatiga, agota*, energía:1.5, estrés:1.2, estresad*:1.2, ansiedad, ansios*, angusti*, depresi*, deprimid*, ánimo, mental, peso, adelgaz*, engord*, dieta, ejercicio, gimnasio, cuerpo, espalda, rodilla[s], migraña[s], estómago, presión (alta|arterial), curar*:3, sanar*:3, recuper*:1, bienestar, vitalidad, fumar, alcohol, diabetes, alergia[s], lesión, digesti*, piel, tiroides, menopausia`,
    treatment:
      'operación:3, operar[me|se]:4, cirugía*:4, tratamiento*:3, médic(o|a|os):3, medicamento[s]:3, hospital:3, terapia*, dentista',
    family:
      'familia*:2.5, hogar, en [mi] casa, padres:1.5, suegr*, cuñad*, parientes, niet*, hermanos, hijos:1.5, adolescente',
    children:
      'bebé[s]:3, embaraz*:4, (un|otro|segundo) hijo:3, (tener|tendré|tendremos) hijos:4, concebir:3, fertilidad:3, in vitro:3, adop*, parto, ser[é] (madre|padre|mamá|papá):3',
    home: 'mud(ar|anza)*:3, cambiar de casa:3, reformar, remodel*',
    education: `estudi*:3, escuela:2.5, escolar*:3, universi*:3, facultad, colegio, instituto, formación:3, aprend*:2.5, curso[s], clases, título, gradu*:3, titular[me], máster:3, maestría:3, posgrado:3, licenciatura:3, tesis:3, doctorado:3, beca[s]:4, concentr*, semestre, idioma[s], inglés, académic*:3, (terminar|terminaré|acabar) la carrera:4, carrera (estudiar|universitaria):5`,
    exam: 'examen*:4, oposici*:4, selectividad:4, parciales:4, aprobar[é]:2, reprob*:3, notas:3, calificaciones:3, asignatura[s]:3, materias:3, admisión:3, prueba[s]:1.5',
    investment:
      'invert*:4, inviert*:4, inversi*:4, bolsa:4, bursátil:4, acciones:3, cripto*:4, bitcoin:4, etf:4, fondo[s] (de|indexado|indexados|mutuos):3, trading:4, forex:4, cartera, portafolio, oro:3, bonos:3, dólares:1.5, plazo fijo:4, rentabilidad, especul*, largo plazo:1.5',
    property:
      'inmobiliari*:4, inmueble[s]:4, terreno[s]:3, (comprar|comprarme|vender|venderé|compraré) [una|un|mi|la|el|nuestra] (casa|piso|departamento|apartamento|vivienda):4, propiedad[es]:3, bienes raíces:4, casa propia:4',
    sudden_events:
      'imprevist*:3, inesperad*:3, repentin*:2.5, de repente, sorpresa*:2.5, accidente*:3, peligro*, emergencia, crisis:1, desgracia[s], robo[s], robar*, estafa*, catástrofe, algo (malo|grave):3, brusc*, percance[s]:3',
    legal:
      'juicio:4, tribunal*:4, juzgado:4, legal[es]:3, judicial*:3, abogad*, litigio:4, pleito:3, demanda:3, denuncia:3, sentencia',
    windfall:
      'lotería:4, sorteo:4, rifa:4, quiniela:4, herencia:4, hered*:4, casino:4, apostar:3, apuesta[s]:3, azar:3, premio, golpe de suerte:4',
  },
  kind: {
    why: 'por qué:3, porque:2, xq:3, a qué se debe:3',
    caution: 'cuándo * (tener cuidado|cuidarme):4, peor (época|momento|mes):4, (días|fechas) [debo] evitar:4',
    when: 'cuándo:3, cuánto tiempo:3, qué (mes|día|edad|fecha|año|época):3, mejor (momento|época|día|fecha):2.5',
    what_to_do:
      'qué (hago|hacer):3, qué (debo|puedo|debería):3, cómo (puedo|hago|mejorar|mejoro|manejar|encontrar|atraer|evitar|lograr|superar):2.5, consejo[s], en qué * (centrarme|enfocarme|concentrarme):3, remedio[s]:3, mantra[s]:3',
    nature:
      'quién soy:4, cómo soy:4, qué (tipo|clase):3, personalidad:3, carácter:3, mis (puntos fuertes|fortalezas|virtudes|defectos|debilidades):3, va conmigo:3',
    should:
      'debo, debería[mos], debemos, conviene, (buen|buena) (momento|idea|día|época), es momento, aconsejable, recomendable, propicio:1.2',
    worry:
      'miedo:1.5, perder[é]:1.5, riesgo:1.5, temo:1.5, preocuparme:3, engaña:1.5, fracasar[é]:1.5, (despedir|despedirán):1.5',
    outlook:
      'cómo [me|le|nos] (va|van|irá|irán|está|están|estará|estarán|será|serán|viene|pinta), depara, me espera, pronóstico, perspectiva[s], panorama',
    will: '(voy|va|vamos|van) a:1, tendré:1, seré:1, habrá:1, podré:1, (conseguiré|encontraré|lograré|ganaré|aprobaré|casaré|volverá):1, posibilidades:1, algún día:1',
  },
  remedy: 'remedio[s], piedra[s], gema[s], mantra[s], ritual[es], puja',
  time: {
    now: 'ahora, en este momento, actualmente, últimamente',
    today: 'hoy, esta (noche|tarde|mañana), mi día:1',
    tomorrow: 'mañana:3',
    dayAfterTomorrow: 'pasado mañana:3',
    yesterday: 'ayer:1',
    weekend: 'fin de semana:3, finde:3',
    thisWeek: '(esta|mi) semana',
    nextWeek: 'próxima semana:3, semana (próxima|que viene):3',
    lastWeek: 'semana pasada:1',
    thisMonth: 'este mes',
    nextMonth: 'próximo mes:3, mes (próximo|que viene):3',
    lastMonth: 'mes pasado:1',
    thisYear: 'este año',
    nextYear: 'próximo año:3, año (próximo|que viene):3',
    lastYear: 'año pasado:1',
    inDays: '(en|dentro de) # día[s]:3',
    inWeeks: '(en|dentro de) # semana[s]:3',
    inMonths: '(en|dentro de) # mes[es]:3',
    inYears: '(en|dentro de) # año[s]:3',
    nextDays: 'próximos # días:3',
    nextWeeks: 'próximas # semanas:3',
    nextMonths: 'próximos # meses:3',
    nextYears: 'próximos # años:3',
  },
  // prettier-ignore
  numbers: ['un, una, uno, primera', 'dos, segunda', 'tres, tercera', 'cuatro, cuarta', 'cinco, quinta', 'seis, sexta', 'siete, séptima', 'ocho, octava', 'nueve, novena', 'diez, décima', 'once, undécima', 'doce, duodécima'],
  dateJoints: 'de',
  relative: {
    mother: 'madre, mamá',
    father: 'padre, papá',
    parent: 'padres',
    wife: 'mi (mujer|novia), esposa',
    husband: 'marido, esposo, mi novio',
    partner: 'mi pareja, cónyuge',
    daughter: 'hija',
    son: 'hijo',
    child: 'hijos, hijas',
    sister: 'hermana',
    brother: 'hermano',
    sibling: 'hermanos',
    friend: 'amig(o|a)',
    other: 'abuel(o|a), suegr(o|a), tí(o|a), prim(o|a), niet(o|a)',
    nobody:
      '(un|otro|segundo) hijo, (tener|tendré|tendremos) hijos, (un|una|futuro|futura) (marido|esposo|esposa), ser[é] (madre|padre|mamá|papá)',
  },
  chart: {
    overview: 'carta:1',
    moonSign: 'signo lunar, mi signo, rashi',
    sunSign: 'signo solar',
    ascendant: 'ascendente, lagna',
    nakshatra: 'nakshatra, estrella (natal|de nacimiento)',
    dasha: 'dasha, mahadasha, periodo (mayor|planetario)',
    sadeSati: 'sade sati:3',
    manglik: 'manglik:3, mangal dosha:3',
    yogas: 'yogas, raja yoga',
    transits: 'tránsito[s]:1.5, planetas:1.5',
  },
  house: '# [a] casa, casa #',
  match: {
    overall: 'compatib*, puntuación:1, puntaje:1',
    best: 'quién (me|es mejor):3, cuál de:3, con quién:3',
    strengths: 'puntos fuertes:4, fortalezas:4, en común:4, afinidades:4',
    cautions: 'cuidado:4, cuidar:4, problema*:4, débil*:4, conflicto*:4, pelea*:4, riesgo*:4, dificultad*:4',
  },
  koota: {
    varna: 'varna',
    vashya: 'vashya',
    tara: 'tara',
    yoni: 'yoni',
    graha_maitri: 'maitri',
    gana: 'gana',
    bhakoot: 'bhakoot',
    nadi: 'nadi',
  },
  unpredictable: {
    death:
      'morir[é|á|me|se], (mi|su|la) muerte, fallec*, esperanza de vida, longevidad, (años|tiempo) (viviré|voy a vivir), queda[n] de vida',
    diagnosis: '(tengo|tendré|tener|tiene) [un] (cáncer|tumor), qué enfermedad[es], estoy embarazada o',
    babySex: 'niño o niña, niña o niño, sexo (del|de mi) bebé',
  },
  social: {
    greeting: 'hola, buenos días, buenas (tardes|noches), quién eres',
    thanks: 'gracias, adiós, de acuerdo',
    offTopic: 'receta, chiste, capital de, fútbol, va a llover',
  },
  distress: `suicidar*, suicidio*, suicida[s], me suicido, suisid*, matarme, me (mato|mataré), me (quiero|voy a) (matar|ahorcar|cortar las venas), me (quiero|quisiera) morir, ahorcarme, envenenarme, autolesi*, (hacerme|me hago|me quiero hacer) daño, lastimarme, me corto (los brazos|las muñecas|a propósito),
    (quiero|quisiera|quiere|ganas de|deseo|prefiero|preferiría|me gustaría) (morir|morirme|morirse|desaparecer|estar muerto|estar muerta), ojalá [me] (muriera|estuviera muerto|estuviera muerta), (quitarme|quitarse|quitar|quito) la vida, (acabar|terminar) con (mi vida|todo), fin a mi vida,
    no (quiero|puedo) [más] (vivir|existir|despertar|seguir viviendo) (más|así), no quiero (vivir|existir|seguir viviendo), (sin|no tengo) (ganas de|razones para|motivos para) vivir, (cansado|cansada|harto|harta) de (vivir|la vida), para qué (vivir|seguir viviendo), vida [ya] no tiene sentido, no vale la pena (vivir|seguir viviendo), mejor sin mí, mejor muert(o|a),
    (cortarme|abrirme) las venas, (tirarme|lanzarme|saltar) (de un|del|por un|por la|por el|al) (puente|balcón|ventana|tren|edificio), pegarme un tiro, sobredosis, tomarme todas las pastillas, dormir y no despertar, nadie me extrañaría, no haber nacido`,
};
