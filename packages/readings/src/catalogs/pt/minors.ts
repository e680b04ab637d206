import type { Catalog } from '../en';

export const minors: Catalog['minors'] = {
  career: {
    reasons: {
      helps: [
        'Seus talentos aparecem com facilidade.',
        'Você tem vontade de fazer as coisas por conta própria.',
        'O esforço na escola ou na brincadeira traz avanços visíveis.',
        'O incentivo de um adulto ajuda muito.',
        'Você pode descobrir algo que faz muito bem.',
      ],
      hinders: [
        'As tarefas podem parecer maiores do que são.',
        'Você pode precisar de mais incentivo que o normal.',
        'Regras e instruções podem frustrar.',
        'Dá vontade de se comparar com os outros.',
      ],
    },
    actions: {
      helps: [
        'Mostre a alguém uma coisa que você fez.',
        'Tente algo um pouco mais difícil que da última vez.',
        'Dedique tempo ao que você faz melhor.',
        'Ofereça ajuda numa tarefa de verdade.',
        'Participe de uma atividade em grupo.',
      ],
      hinders: [
        'Faça uma coisinha de cada vez.',
        'Conte a um adulto qual parte está difícil.',
        'Descanse e tente de novo.',
        'Diga uma coisa que deu certo.',
        'Faça algo só por diversão.',
      ],
    },
    questions: {
      ask: 'Como está o dia de hoje para os meus talentos?',
      whether: 'É um bom momento para mostrar meus talentos?',
      how: 'Como posso desenvolver meus talentos?',
      why: 'Por que ninguém nota meus talentos?',
      when: 'Quando vai ser mais fácil usar meus talentos?',
    },
  },
  relationships: {
    reasons: {
      helps: [
        'Fazer amigos fica mais fácil.',
        'Seus amigos gostam de ter você por perto.',
        'Dividir e esperar a vez sai com naturalidade.',
        'Uma briga entre amigos logo é esquecida.',
        'Há muito do que rir com os amigos.',
      ],
      hinders: [
        'Briguinhas com amigos começam mais fácil.',
        'Você pode sentir timidez em grupo.',
        'Os amigos podem querer fazer outras coisas.',
        'As palavras de um amigo podem magoar sem querer.',
      ],
    },
    actions: {
      helps: [
        'Chame um amigo para ir com você.',
        'Diga algo gentil a um amigo.',
        'Inclua alguém que está sem companhia.',
        'Ensine a um amigo um jogo de que você gosta.',
        'Crie algo junto com um amigo.',
      ],
      hinders: [
        'Combine de cada um escolher uma vez.',
        'Se algo magoar, conte a um adulto de confiança.',
        'Passe um tempo com um bom amigo.',
        'Afaste-se um pouco quando sentir raiva.',
        'Peça desculpas ou aceite um pedido de desculpas.',
      ],
    },
    questions: {
      ask: 'Como estão minhas amizades hoje?',
      whether: 'É um bom momento para fazer novas amizades?',
      how: 'Como posso me aproximar dos meus amigos?',
      why: 'Por que as amizades andam mais difíceis?',
      when: 'Quando as coisas vão melhorar com meus amigos?',
    },
  },
  finance: {
    reasons: {
      helps: [
        'É fácil curtir o que você já tem.',
        'Você cuida bem das suas coisas.',
        'Guardar algo para depois dá gosto.',
        'Dar alegra tanto quanto ganhar.',
        'Você sabe escolher entre uma coisa e outra.',
      ],
      hinders: [
        'Coisas novas dão muita vontade.',
        'É mais fácil perder suas coisas.',
        'O que é dos outros pode parecer melhor que o seu.',
        'Ouvir “agora não” está mais difícil.',
      ],
    },
    actions: {
      helps: [
        'Guarde um pouco de algo para depois.',
        'Divida algo que você tem de sobra.',
        'Ajude a escolher algo da lista de compras.',
        'Agradeça um presente de que ainda gosta.',
        'Dê um uso novo a algo velho.',
      ],
      hinders: [
        'Anote um desejo numa lista e espere.',
        'Guarde suas coisas favoritas num só lugar.',
        'Pergunte a um adulto antes de comprar ou trocar.',
        'Redescubra algo que você já tem.',
        'Escolha um agrado só, em vez de vários.',
      ],
    },
    questions: {
      ask: 'Como está o dia de hoje para a minha mesada?',
      whether: 'É um bom momento para começar a guardar a mesada?',
      how: 'Como posso aprender bons hábitos com dinheiro?',
      why: 'Por que anda tão difícil economizar?',
      when: 'Quando vai ser mais fácil economizar?',
    },
  },
  investment: {
    reasons: {
      helps: [
        'Os pequenos esforços de cada dia vão somando.',
        'Você tem paciência com o que cresce devagar.',
        'Um passatempo pode virar um interesse duradouro.',
        'É divertido imaginar o que você pode construir.',
        'Algo que você começou está ganhando forma.',
      ],
      hinders: [
        'Esperar pelos resultados é difícil.',
        'Dá vontade de parar no meio.',
        'Uma meta grande pode parecer distante.',
        'Ideias novas afastam você do que começou.',
      ],
    },
    actions: {
      helps: [
        'Acrescente uma peça a algo que está montando.',
        'Plante algo ou regue o que já cresce.',
        'Escolha uma pequena meta para a semana.',
        'Fale de algo que sonha fazer um dia.',
        'Dê mais tempo ao seu passatempo favorito.',
      ],
      hinders: [
        'Escolha uma meta que dê para cumprir antes de dormir.',
        'Marque cada pequeno passo num quadro.',
        'Termine uma coisa antes de começar outra.',
        'Peça companhia a alguém enquanto tenta.',
        'Guarde bem um projeto para outro dia.',
      ],
    },
    questions: {
      ask: 'Como está o dia de hoje para as minhas metas de longo prazo?',
      whether: 'É um bom momento para definir uma meta de longo prazo?',
      how: 'Como posso chegar mais perto de uma meta de longo prazo?',
      why: 'Por que as metas de longo prazo parecem tão distantes?',
      when: 'Quando vai ser mais fácil manter uma meta de longo prazo?',
    },
  },
};
