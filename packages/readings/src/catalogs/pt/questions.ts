import type { Catalog } from '../en';

export const questions: Catalog['questions'] = {
  about: {
    career: {
      ask: 'Como está minha carreira hoje?',
      whether: 'É um bom momento para dar um passo à frente no trabalho?',
      how: 'Como posso fazer meu trabalho ser notado?',
      why: 'Por que o trabalho anda tão pesado?',
      when: 'Quando minha carreira vai voltar a andar?',
    },
    relationships: {
      ask: 'Como estão meus relacionamentos hoje?',
      whether: 'É um bom momento para aprofundar um relacionamento?',
      how: 'Como posso me aproximar de quem eu amo?',
      why: 'Por que meus relacionamentos andam exigindo mais?',
      when: 'Quando meus relacionamentos vão ficar mais leves?',
    },
    finance: {
      ask: 'Como estão minhas finanças hoje?',
      whether: 'É um bom momento para melhorar minhas finanças?',
      how: 'Como posso fazer meu dinheiro durar mais?',
      why: 'Por que o dinheiro não para na minha mão?',
      when: 'Quando o dinheiro vai ficar menos apertado?',
    },
    health: {
      ask: 'Como está minha saúde hoje?',
      whether: 'É um bom momento para começar um hábito saudável?',
      how: 'Como posso manter minha energia?',
      why: 'Por que ando com menos energia?',
      when: 'Quando minha energia vai voltar?',
    },
    family: {
      ask: 'Como está minha vida em família hoje?',
      whether: 'É um bom momento para reunir a família?',
      how: 'Como posso deixar meu lar mais feliz?',
      why: 'Por que o clima anda tenso em casa?',
      when: 'Quando a vida em família vai se acalmar?',
    },
    education: {
      ask: 'Como está o dia de hoje para os meus estudos?',
      whether: 'É um bom momento para aprender algo novo?',
      how: 'Como posso aproveitar melhor o que estudo?',
      why: 'Por que anda difícil me concentrar?',
      when: 'Quando vai ser mais fácil aprender?',
    },
    investment: {
      ask: 'Como está o dia de hoje para os meus investimentos?',
      whether: 'É um bom momento para planejar meus investimentos?',
      how: 'Como posso investir com mais critério?',
      why: 'Por que tenho tanta dúvida ao investir?',
      when: 'Quando as decisões de investimento vão ficar mais claras?',
    },
    sudden_events: {
      ask: 'Devo esperar algum imprevisto hoje?',
      whether: 'É um bom momento para acolher uma mudança repentina?',
      how: 'Como posso aproveitar as surpresas?',
      why: 'Por que os imprevistos atrapalham meus planos?',
      when: 'Quando vai haver menos surpresas?',
    },
  },
  elderCareer: {
    ask: 'Como está o dia de hoje para meu trabalho e meus projetos?',
    whether: 'É um bom momento para assumir um projeto?',
    how: 'Como posso usar minha experiência num projeto?',
    why: 'Por que meus projetos andam devagar?',
    when: 'Quando meus projetos vão voltar a andar?',
  },
  openings: {
    whether: {
      green: 'Sim, as próximas duas semanas parecem propícias.',
      amber: 'Pode ser, se você escolher bem os dias: as próximas duas semanas têm altos e baixos.',
      red: 'Melhor se preparar agora e agir depois: as próximas duas semanas pedem cuidado.',
    },
    how: 'Comece pelos dois passos abaixo enquanto conta com o apoio {planet:de}, até {date}.',
    why: 'Seu mapa aponta para {planet}, cuja pressão é passageira e dura até {date}.',
    when: 'Seu mapa mostra uma virada clara para melhor em {date}.',
    whenFar: 'A tendência é melhorar aos poucos, e não numa data só.',
  },
  lasts: 'Essa influência dura até {date}.',
  best: {
    now: 'As condições são favoráveis de hoje até {date}.',
    today: 'Hoje é um dia favorável para isso.',
    span: 'Seus próximos dias favoráveis vão de {fromDate} a {toDate}.',
    day: 'Seu próximo dia favorável é {date}.',
  },
  hardest: {
    span: 'Vá com calma de {fromDate} a {toDate}.',
    day: 'Vá com calma em {date}.',
  },
  noBest: 'Não há dias claramente favoráveis por perto, então dê passos pequenos.',
  steps: 'O que você pode fazer:',
};
