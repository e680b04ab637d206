import type { Catalog } from '../en';

export const match: Catalog['match'] = {
  factors: {
    varna: {
      name: 'Varna',
      plainName: 'Valores',
      meaning: 'Como cada pessoa encara o dever e o trabalho. Descreve signos lunares, nunca castas.',
    },
    vashya: {
      name: 'Vashya',
      plainName: 'Dar e receber',
      meaning: 'Com que facilidade uma pessoa responde à outra.',
    },
    tara: {
      name: 'Tara',
      plainName: 'Sorte',
      meaning: 'Se as duas estrelas natais se apoiam.',
    },
    yoni: {
      name: 'Yoni',
      plainName: 'Instinto',
      meaning: 'Com que naturalidade instintos e hábitos se encaixam.',
    },
    graha_maitri: {
      name: 'Graha Maitri',
      plainName: 'Amizade',
      meaning: 'O quanto as duas mentes se entendem.',
    },
    gana: {
      name: 'Gana',
      plainName: 'Temperamento',
      meaning: 'O quanto as duas pessoas se parecem no dia a dia.',
    },
    bhakoot: {
      name: 'Bhakoot',
      plainName: 'Vida em comum',
      meaning: 'Como sentimentos e planos de futuro andam juntos.',
    },
    nadi: {
      name: 'Nadi',
      plainName: 'Vitalidade',
      meaning: 'Se as duas energias se equilibram.',
    },
  },
  verdicts: {
    low: 'Naturezas diferentes, que pedem cuidado',
    fair: 'Uma combinação viável',
    good: 'Uma boa combinação',
    excellent: 'Uma combinação excelente',
  },
  cancelled: '{factor} pontua pouco, mas aqui a tradição cancela esse dosha.',
  cancellations: {
    friendly_lords: 'Os dois signos lunares têm o mesmo regente, ou regentes amigos.',
    friendly_navamsa_lords: 'No navamsa, os regentes das duas Luas se dão bem.',
    opposite_signs: 'As duas Luas se olham de signos opostos.',
    distinct_moons: 'As duas Luas estão próximas, mas diferem em signo, estrela ou pada.',
  },
  manglikShared: 'Os dois mapas são Manglik, então se equilibram e o dosha é cancelado.',
  manglikEased: 'O mapa de {name} é Manglik, mas outras posições acalmam Marte e cancelam o dosha.',
  contacts: {
    conjunct: '{planet} de {name} divide o signo com {otherPlanet} de {otherName}.',
    in_house: '{planet} de {name} cai na {house} de {otherName}.',
    mutual_aspect: '{planet} de {name} e {otherPlanet} de {otherName} se aspectam mutuamente.',
    aspect: '{planet} de {name} lança um aspecto gentil sobre {otherPlanet} de {otherName}.',
    trine: '{planet} de {name} e {otherPlanet} de {otherName} estão em signos do mesmo elemento.',
    navamsa:
      'No navamsa, o mapa da natureza interior, {planet} de {name} encontra {otherPlanet} de {otherName}.',
  },
  gifts: {
    sun: 'Isso traz respeito e um rumo em comum.',
    moon: 'Assim é fácil se sentir em casa a dois.',
    mars: 'Isso acrescenta faísca e atração.',
    mercury: 'Isso ajuda a conversa a fluir.',
    jupiter: 'Isso traz confiança, generosidade e perdão.',
    venus: 'Isso traz carinho e prazeres em comum.',
  },
  doshas: {
    nadi: 'As duas Luas têm o mesmo nadi (Nadi dosha). O cansaço pode vir do mesmo jeito, então vale abrir espaço para o descanso. Não é um diagnóstico médico.',
    bhakoot:
      'Os signos lunares formam um ângulo incômodo (Bhakoot dosha). As prioridades podem diferir, então vale falar dos planos cedo e sempre.',
    gana: 'Os temperamentos diferem (Gana dosha). Vale respeitar o ritmo e as reações de cada pessoa.',
    graha_maitri:
      'Os regentes dos signos lunares não são amigos (Graha Maitri). Antes de se ofender, vale perguntar o que se quis dizer.',
  },
  manglik:
    'Tomando como referência {references}, o mapa de {name} é Manglik, e o de {otherName} não o equilibra. Isso é comum e pede paciência nas divergências.',
  references: {
    ascendant: 'o ascendente',
    moon: 'a Lua',
    venus: 'Vênus',
  },
  uncertainSign:
    'A hora de nascimento de {name} é desconhecida, e naquele dia a Lua passou por {signs}, então vários fatores são incertos.',
  uncertainStar:
    'A hora de nascimento de {name} é desconhecida, e naquele dia a Lua passou por {nakshatras}, então alguns fatores são incertos.',
  onMoon: {
    saturn:
      'Saturno de {name} cai sobre a Lua de {otherName}. Dá estabilidade, mas pode soar como crítica: vale dizer as coisas boas em voz alta.',
    mars: 'Marte de {name} cai sobre a Lua de {otherName}. Os ânimos podem esquentar rápido: vale respirar antes de responder.',
    rahu: 'Rahu de {name} cai sobre a Lua de {otherName}. As emoções podem transbordar: vale manter expectativas realistas.',
  },
  notes: {
    averaged:
      'Pela tradição, Varna e Gana dependem de papéis de gênero. Os gêneros informados não os definem, então vale a média dos dois sentidos.',
    noon: 'Sem hora de nascimento, o mapa de {name} é calculado para o meio-dia e sem casas.',
    range: 'Conforme a hora de nascimento, o total pode ir de {lowest} a {highest}, em 36.',
    minor:
      'Há uma pessoa menor de idade nesta comparação, então ela só descreve como dois jeitos de ser se dão.',
  },
};
