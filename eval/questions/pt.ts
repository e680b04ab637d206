import type { Questions } from './shape';

export const pt: Questions = {
  career: {
    should: 'Devo aceitar a proposta? | vale a pena abrir uma padaria',
    when: 'Quando vou ser promovida? | quando arrumo um serviço',
    why: 'Por que meu chefe não me valoriza?',
  },
  relationships: {
    when: 'Quando vou casar? | quando vou conhecer alguém especial',
    will: 'Meu ex vai voltar? | será que ele gosta de mim',
    should: 'Devo perdoar meu namorado?',
  },
  finance: {
    when: 'Quando vou sair das dívidas? | quando vou limpar meu nome',
    why: 'pq a grana nunca sobra',
    outlook: 'Como fica minha vida financeira este ano?',
    should: 'Vale a pena pegar um empréstimo?',
  },
  health: {
    outlook: 'Como estará minha saúde em março?',
    why: 'por que ando tão cansada',
    will: 'Minha cirurgia vai dar certo?',
    what_to_do: 'O que faço para dormir melhor? | como posso emagrecer',
  },
  family: {
    when: 'Quando vou engravidar?',
    why: 'Por que brigo tanto com minha mãe?',
    what_to_do: 'Como lidar com a minha sogra?',
    outlook: 'como ficam as coisas lá em casa',
    will: 'Vou ter filhos?',
  },
  education: {
    will: 'Vou passar no Enem? | vou conseguir a bolsa do mestrado',
    should: 'Devo trancar a faculdade? | vale a pena fazer uma pós',
    when: 'Quando vou me formar?',
  },
  investment: {
    should:
      'É um bom momento para comprar bitcoin? | devo vender minhas ações | Compensa comprar um terreno?',
    when: 'Quando devo aplicar meu dinheiro?',
    outlook: 'Como vão meus investimentos?',
  },
  sudden_events: {
    will: 'Vou ganhar na Mega-Sena? | vou ganhar o processo | Vai ter alguma surpresa este mês?',
    worry: 'Tenho medo de sofrer um acidente | Vai acontecer algo ruim comigo?',
  },
  general: { outlook: 'O que me espera no ano que vem? | como vai ser minha semana', nature: 'Como eu sou?' },
};
