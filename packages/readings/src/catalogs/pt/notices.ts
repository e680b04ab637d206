import type { Catalog } from '../en';

export const notices: Catalog['notices'] = {
  codeMails: {
    signIn: {
      subject: '{code} é seu código de acesso ao Astrology Guidance',
      opening: 'Digite {code} no app para entrar.',
    },
    alertAddress: {
      subject: '{code} confirma seu e-mail para os alertas do Astrology Guidance',
      opening: 'Digite {code} no app para receber seus alertas neste endereço.',
    },
    closing: 'O código vale uma vez, por dez minutos. Se você não o pediu, ignore este e-mail.',
  },
  titles: {
    risk: 'Bom momento para um risco calculado',
    purchase: 'Bom momento para uma compra grande',
    run: 'Uma sequência de dias favoráveis',
    sphere: 'Dias favoráveis para {sphere}',
  },
  oneDay: 'O momento é favorável em {date}.',
  days: 'O momento é favorável de {fromDate} a {toDate}.',
  advice: {
    risk: 'Seu mapa apoia um passo bem pensado. Confira os fatos e arrisque só o que você pode perder.',
    purchase: 'As questões de dinheiro têm bom apoio. Compare preços e respeite seu orçamento.',
    run: 'Quase todas as áreas da vida têm apoio: é um bom momento para tocar um plano.',
    sphere: 'Seu mapa apoia esta área da vida, então prepare o próximo passo.',
    minor: 'São bons dias para tentar algo novo junto com um adulto de confiança.',
  },
  watching: 'Você pediu um aviso para: “{wish}”',
  whose: 'Este alerta lê o mapa de {name}.',
  mailClosing:
    'Isto é uma orientação, não aconselhamento profissional. Para parar de receber estes e-mails, altere este alerta no app Astrology Guidance.',
};
