import type { Catalog } from '../en';

export const restated: Catalog['restated'] = {
  career: {
    helps: {
      saturn: 'As pessoas já contam com o seu capricho.',
      sun: 'Você está em boa posição para tomar a frente.',
      mercury: 'Planejar e explicar são seus pontos fortes agora.',
    },
    hinders: {
      saturn: 'O progresso vem em passos menores do que você gostaria.',
      sun: 'Um bom trabalho pode passar despercebido.',
      mercury: 'Talvez seja preciso explicar sua ideia mais de uma vez.',
    },
  },
  relationships: {
    helps: {
      venus: 'O tempo em companhia é leve e generoso.',
      jupiter: 'Quem é próximo pensa o melhor de você.',
      mars: 'Fazer algo ativo em companhia aproxima.',
    },
    hinders: {
      venus: 'O carinho pode não vir do jeito que você espera.',
      jupiter: 'Você pode esperar mais do que alguém consegue dar.',
      mars: 'A irritação fala antes da gentileza.',
    },
  },
  finance: {
    helps: {
      jupiter: 'Há mais folga no orçamento para planejar.',
      venus: 'Você tende a fazer valer o que gasta.',
      mercury: 'É fácil pôr papéis e pagamentos em ordem.',
    },
    hinders: {
      jupiter: 'É fácil contar com um dinheiro que ainda não chegou.',
      venus: 'Pequenos luxos somam mais rápido do que parece.',
      mercury: 'Os detalhes de um acordo merecem uma segunda leitura.',
    },
  },
  health: {
    helps: {
      sun: 'Você tende a acordar com disposição.',
      mars: 'Movimentar-se dá mais do que tira.',
      saturn: 'Pequenos hábitos diários estão fazendo bem.',
    },
    hinders: {
      sun: 'Dias longos cansam mais que o normal.',
      mars: 'A agitação pode ser confundida com energia.',
      saturn: 'Seu corpo leva mais tempo para se refazer.',
    },
  },
  family: {
    helps: {
      moon: 'É fácil perceber do que as pessoas de casa precisam.',
      jupiter: 'Os mais velhos e os mais novos têm muito a trocar.',
      venus: 'Pequenos prazeres ficam melhores em família.',
    },
    hinders: {
      moon: 'Alguém em casa pode precisar de mais acolhimento.',
      jupiter: 'Os parentes podem dar mais conselhos do que você quer.',
      venus: 'Em casa, a gentileza pode passar sem agradecimento.',
    },
  },
  education: {
    helps: {
      mercury: 'Você vê como uma ideia se liga a outra.',
      jupiter: 'Sua compreensão fica mais ampla e mais funda.',
      ketu: 'As respostas vêm quando você pensa a sós.',
    },
    hinders: {
      mercury: 'Talvez seja preciso ouvir uma explicação de novo.',
      jupiter: 'É fácil começar mais do que dá para terminar.',
      ketu: 'Pode ser difícil ver o sentido de uma lição.',
    },
  },
  investment: {
    helps: {
      mercury: 'Comparar opções fica simples.',
      rahu: 'Vale estudar áreas novas, sem pressa.',
      jupiter: 'É mais fácil pensar em anos do que em dias.',
    },
    hinders: {
      mercury: 'Números demais podem embaçar uma escolha simples.',
      rahu: 'O medo de perder a chance pode apressar sua decisão.',
      jupiter: 'Você pode querer comprometer mais do que é prudente.',
    },
  },
  sudden_events: {
    helps: {
      mars: 'Você tem coragem para lidar com o que surgir.',
      rahu: 'O desconhecido tende mais a interessar do que a assustar.',
      ketu: 'É fácil largar um plano que já não serve.',
    },
    hinders: {
      mars: 'Reações rápidas podem aumentar um problema pequeno.',
      rahu: 'As coisas podem não ser bem o que parecem.',
      ketu: 'Uma ponta solta pode atrapalhar um combinado.',
    },
  },
};
