import type { Catalog } from '../en';

export const outlook: Catalog['outlook'] = {
  headlines: {
    quiet: [
      'Um dia tranquilo, do seu jeito',
      'Um dia tranquilo para o cotidiano',
      'Um dia tranquilo e sem pressa',
    ],
    bright: [
      'Hoje muita coisa está a seu favor',
      'Um dia generoso: aproveite',
      'Um bom dia para começar algo',
    ],
    gentle: ['Um dia para ir com calma', 'Hoje, faça menos e com calma', 'Hoje, simplicidade e gentileza'],
    green: {
      career: [
        'Um dia para mostrar o que você sabe',
        'Hoje seu esforço rende mais',
        'Um bom dia para concluir algo',
      ],
      relationships: [
        'Um bom dia para procurar alguém',
        'Boa companhia é o presente do dia',
        'Um dia de afeto com quem você gosta',
      ],
      finance: [
        'Um dia para valorizar o que tem',
        'Um bom dia para guardar um pouco',
        'Um dia de escolhas sensatas',
      ],
      health: ['Hoje a energia está com você', 'Um bom dia para se mexer', 'Um bom dia para se cuidar'],
      family: [
        'Hoje, o melhor lugar é em casa',
        'Um dia de aconchego em família',
        'Hoje, tire um tempo para a família',
      ],
      education: [
        'Hoje sua mente está clara',
        'Um bom dia para aprender algo',
        'Hoje, siga a sua curiosidade',
      ],
      investment: [
        'Um bom dia para pensar longe',
        'Hoje a paciência está do seu lado',
        'Hoje os pequenos passos somam',
      ],
      sudden_events: [
        'Deixe espaço para uma boa surpresa',
        'Mudar de planos pode cair bem hoje',
        'Um bom dia para tentar algo diferente',
      ],
    },
    red: {
      career: ['Hoje, uma tarefa de cada vez', 'Hoje, constância já basta', 'Hoje, cobre-se um pouco menos'],
      relationships: [
        'Hoje, escute um pouco mais',
        'Um dia para palavras suaves',
        'Hoje, dê tempo às pessoas',
      ],
      finance: [
        'O que você quer pode esperar um dia',
        'Hoje, só o necessário',
        'Hoje, aproveite o que é de graça',
      ],
      health: [
        'Hoje, tire um tempo para descansar',
        'Guarde um pouco de energia para você',
        'Hoje, diminua o ritmo',
      ],
      family: [
        'Hoje, leve paciência para casa',
        'Em casa, pequenos gestos contam',
        'Em casa, prefira o simples',
      ],
      education: [
        'Um dia para revisar o que já sabe',
        'Hoje, aprenda aos poucos',
        'Hoje, dê pausas à sua mente',
      ],
      investment: [
        'Grandes decisões podem esperar',
        'Um dia para observar e esperar',
        'Pense por mais um dia',
      ],
      sudden_events: [
        'Hoje, deixe uma folga no horário',
        'Hoje, mantenha os planos flexíveis',
        'Confira duas vezes e vá com calma',
      ],
    },
  },
  changed: {
    began: {
      toGreen: 'O panorama está melhor que ontem.',
      upToAmber: 'Mais fácil que ontem, mas ainda com altos e baixos.',
      downToAmber: 'Menos fluido que ontem, mas são só altos e baixos.',
      toRed: 'Hoje pede mais cuidado que ontem.',
    },
    ended: {
      toGreen: 'Uma pressão passou, e o dia parece favorável.',
      upToAmber: 'Uma pressão passou, mas o dia ainda tem altos e baixos.',
      downToAmber: 'Parte do apoio de ontem passou, e o dia fica com altos e baixos.',
      toRed: 'Parte do apoio de ontem passou, então vá com calma.',
    },
  },
  cancelled: {
    vedha: 'Parte do seu apoio de sempre está em pausa.',
    relief: 'Uma dificuldade antiga pesa menos por enquanto.',
  },
  holds: {
    green: 'Segue favorável, e dura até {date}.',
    amber: 'Seguem os altos e baixos, até {date}.',
    red: 'Siga com calma até {date}; depois alivia.',
  },
  lastDay: {
    green: 'Segue favorável até o fim do dia.',
    amber: 'Seguem os altos e baixos até o fim do dia.',
    red: 'Só mais um dia de calma; amanhã parece mais leve.',
  },
  sides: {
    helps: 'A seu favor: {text}',
    hinders: 'Atenção: {text}',
  },
  asides: {
    helps: 'O lado bom de hoje: {text}',
    hinders: 'Um cuidado para hoje: {text}',
  },
  notes: {
    whose: 'Este é o panorama de {name}. Aqui, “você” é sempre {name}.',
    unknownTime:
      'Como a hora de nascimento é desconhecida, este panorama parte da Lua ao meio-dia, sem ascendente nem casas.',
    uncertainSign:
      'A Lua mudou de signo no dia do nascimento. Este panorama usa {sign}; com a hora exata, pode mudar.',
    uncertainStar:
      'A Lua mudou de nakshatra no dia do nascimento. Este panorama usa {nakshatra}, então as mudanças diárias e as datas dos períodos são aproximadas.',
  },
};
