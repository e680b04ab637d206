import type { Catalog } from '../en';

export const findings: Catalog['findings'] = {
  dated: {
    running: '{text} Até {date}.',
    span: '{text} De {fromDate} a {toDate}.',
    day: '{text} Em {date}.',
  },
  gochara: {
    helps: '{planet} ajuda em {sign}, a {house} a partir da sua Lua.',
    hinders: '{planet} pressiona em {sign}, a {house} a partir da sua Lua.',
  },
  overMoon: {
    helps: '{planet} ajuda em {sign}, seu signo lunar.',
    hinders: '{planet} pressiona em {sign}, seu signo lunar.',
  },
  vedha: '{planet} tem boa posição em {sign}, mas {otherPlanet} bloqueia essa ajuda (vedha).',
  relief: '{planet} tem posição difícil em {sign}, mas {otherPlanet} alivia a pressão.',
  occupation: {
    helps: '{planet} ajuda ao passar por {sign}, sua {house}.',
    hinders: '{planet} pressiona ao passar por {sign}, sua {house}.',
  },
  aspect: {
    helps: 'De {sign}, {planet} lança um aspecto favorável sobre a sua {house}.',
    hinders: 'De {sign}, {planet} lança um aspecto exigente sobre a sua {house}.',
  },
  points: 'A pontuação de ashtakavarga ali é {points} de 8.',
  period: {
    major: {
      helps: 'Seu período maior {planet:de} dá apoio.',
      hinders: 'Seu período maior {planet:de} pede paciência.',
    },
    sub: {
      helps: 'Seu subperíodo {planet:de} dá apoio.',
      hinders: 'Seu subperíodo {planet:de} pede paciência.',
    },
    subSub: {
      helps: 'Seu período curto {planet:de} dá apoio.',
      hinders: 'Seu período curto {planet:de} pede paciência.',
    },
  },
  tie: {
    rules: 'Esse planeta rege a sua {house}.',
    occupies: 'No seu nascimento, esse planeta estava na sua {house}.',
    signifies: 'Esse planeta é significador natural (karaka) desta área da vida.',
  },
  tara: {
    '1': 'A Lua está em {nakshatra}, uma estrela sensível para você (Janma tara).',
    '2': 'A Lua está em {nakshatra}, sua estrela da fartura (Sampat tara).',
    '3': 'A Lua está em {nakshatra}, sua estrela dos pequenos tropeços (Vipat tara).',
    '4': 'A Lua está em {nakshatra}, sua estrela do bem-estar (Kshema tara).',
    '5': 'A Lua está em {nakshatra}, sua estrela dos obstáculos (Pratyari tara).',
    '6': 'A Lua está em {nakshatra}, sua estrela da realização (Sadhana tara).',
    '7': 'A Lua está em {nakshatra}, sua estrela da pausa (Naidhana tara).',
    '8': 'A Lua está em {nakshatra}, sua estrela amiga (Mitra tara).',
    '9': 'A Lua está em {nakshatra}, sua estrela mais amiga (Parama Mitra tara).',
  },
  chandra: {
    '1': 'A Lua está de volta em {sign}, seu signo lunar, e isso dá firmeza.',
    '2': 'A Lua está em {sign}, a casa 2 a partir do seu signo lunar, e apoia pouco.',
    '3': 'A Lua está em {sign}, a casa 3 a partir do seu signo lunar, e dá coragem.',
    '4': 'A Lua está em {sign}, a casa 4 a partir do seu signo lunar, e mexe com o humor.',
    '5': 'A Lua está em {sign}, a casa 5 a partir do seu signo lunar, e dispersa a atenção.',
    '6': 'A Lua está em {sign}, a casa 6 a partir do seu signo lunar, e ajuda a resolver problemas.',
    '7': 'A Lua está em {sign}, a casa 7 a partir do seu signo lunar, e traz boa vontade.',
    '8': 'A Lua está em {sign}, a casa 8 a partir do seu signo lunar: é a pausa do mês (chandrashtama).',
    '9': 'A Lua está em {sign}, a casa 9 a partir do seu signo lunar, e atrasa os resultados.',
    '10': 'A Lua está em {sign}, a casa 10 a partir do seu signo lunar, e ajuda a concluir tarefas.',
    '11': 'A Lua está em {sign}, a casa 11 a partir do seu signo lunar, o lugar mais generoso dela.',
    '12': 'A Lua está em {sign}, a casa 12 a partir do seu signo lunar, e baixa a energia.',
  },
  ended: {
    transit: {
      helps: '{planet} em {sign} deixou de ajudar.',
      hinders: '{planet} em {sign} deixou de pressionar.',
    },
    vedha: '{otherPlanet} não bloqueia mais {planet}.',
    relief: '{otherPlanet} não alivia mais a pressão {planet:de}.',
    period: {
      helps: 'Terminou um período propício {planet:de}.',
      hinders: 'Terminou um período exigente {planet:de}.',
    },
    tara: {
      helps: 'A Lua saiu de {nakshatra}, uma estrela favorável para você.',
      hinders: 'A Lua saiu de {nakshatra}, uma estrela exigente para você.',
    },
  },
};
