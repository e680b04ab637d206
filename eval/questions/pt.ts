import type { Questions } from './shape';

export const pt: Questions = {
  career: {
    should: 'Devo pedir demissão? | É um bom momento para abrir meu negócio?',
    when: 'Quando vou ser efetivada? | quando vou arrumar um emprego',
    why: 'Por que meu chefe me ignora?',
  },
  relationships: {
    will: 'Meu ex vai voltar? | Vou me casar algum dia?',
    when: 'Quando vou conhecer alguém especial? | Quando chega o meu grande amor?',
    should: 'Devo terminar meu namoro?',
  },
  finance: {
    when: 'Quando vou quitar minhas dívidas? | Quando vou ganhar mais?',
    should: 'Vale a pena fazer um empréstimo?',
    why: 'Por que nunca sobra grana?',
    outlook: 'Como fica minha vida financeira no mês que vem?',
  },
  health: {
    why: 'Por que ando tão cansada? | Por que durmo tão mal?',
    when: 'Quando essa dor nas costas vai passar?',
    should: 'Devo fazer a cirurgia amanhã?',
    what_to_do: 'O que faço para emagrecer?',
  },
  family: {
    when: 'Quando vou engravidar?',
    why: 'Por que brigo tanto com a minha mãe?',
    should: 'Devemos nos mudar em maio?',
    outlook: 'Como vai ser o Natal em família?',
    what_to_do: 'Como lidar com a minha sogra?',
  },
  education: {
    will: 'Vou passar no concurso? | Vou entrar na faculdade? | Será que vou bem no Enem?',
    should: 'Devo fazer uma pós?',
    when: 'Quando vou terminar o TCC?',
  },
  investment: {
    should: 'Devo comprar bitcoin? | Vale a pena entrar na bolsa? | Devemos comprar um apartamento?',
    when: 'Quando vender minhas ações?',
    outlook: 'Como vão ficar meus investimentos?',
  },
  sudden_events: {
    will: 'Vou ganhar na Mega-Sena? | Vou ganhar o processo? | Vai acontecer algo inesperado? | Vou receber uma herança?',
    worry: 'Corro risco de sofrer um acidente?',
  },
};
