import type { Catalog } from '../en';

export const yogas: Catalog['yogas'] = {
  hamsa: {
    name: 'Hamsa Yoga',
    description:
      'Seu bom senso e sua bondade tendem a inspirar confiança, porque Júpiter está forte numa das suas quatro casas principais.',
  },
  malavya: {
    name: 'Malavya Yoga',
    description:
      'Charme, olho para a beleza e um lar confortável podem vir com naturalidade, porque Vênus está forte numa das suas quatro casas principais.',
  },
  ruchaka: {
    name: 'Ruchaka Yoga',
    description:
      'Você tende a ter coragem para começar e energia para terminar, porque Marte está forte numa das suas quatro casas principais.',
  },
  bhadra: {
    name: 'Bhadra Yoga',
    description:
      'Você tende a aprender rápido e explicar com clareza, porque Mercúrio está forte numa das suas quatro casas principais.',
  },
  shasha: {
    name: 'Shasha Yoga',
    description:
      'Paciência e constância podem render respeito e responsabilidade, porque Saturno está forte numa das suas quatro casas principais.',
  },
  dharma_karmadhipati: {
    name: 'Dharma Karmadhipati Yoga',
    description:
      'Você tende a dar o seu melhor, e a ter reconhecimento, naquilo em que acredita, porque os regentes da sua sorte e da sua vocação estão ligados.',
  },
  lakshmi: {
    name: 'Lakshmi Yoga',
    description:
      'Conforto, boa sorte e generosidade podem crescer juntos na sua vida, porque o regente da sua sorte está forte numa casa principal.',
  },
  gajakesari: {
    name: 'Gajakesari Yoga',
    description:
      'Mente firme e bom nome podem sustentar você nos reveses, porque Júpiter está com a sua Lua ou em ângulo com ela.',
  },
  raja: {
    name: 'Raja Yoga',
    description:
      'Seu esforço tende a encontrar a oportunidade certa, e outros podem buscar sua liderança, porque os regentes da ação e da sorte estão ligados.',
  },
  yogakaraka: {
    name: 'Yogakaraka Yoga',
    description:
      'O progresso pode vir mais fácil, sobretudo nos períodos deste planeta, porque ele está bem posicionado e rege tanto a ação quanto a sorte.',
  },
  saraswati: {
    name: 'Saraswati Yoga',
    description:
      'Você pode ter dom para o estudo, as palavras ou a música, porque Mercúrio, Júpiter e Vênus estão em casas propícias.',
  },
  adhi: {
    name: 'Adhi Yoga',
    description:
      'Aliados fiéis e uma liderança serena podem facilitar seu caminho, porque Mercúrio, Júpiter e Vênus se reúnem diante da sua Lua.',
  },
  maha_parivartana: {
    name: 'Maha Parivartana Yoga',
    description:
      'O sucesso numa área da vida tende a puxar outra, porque dois regentes de casas favoráveis trocam de signo entre si.',
  },
  dhana: {
    name: 'Dhana Yoga',
    description:
      'Com o tempo, você pode saber juntar recursos e conservá-los, porque os regentes das suas casas de prosperidade estão ligados.',
  },
  neecha_bhanga: {
    name: 'Neecha Bhanga Raja Yoga',
    description:
      'Algo difícil no começo pode virar um ponto forte, porque um planeta no seu signo mais fraco recebe apoio firme de outro.',
  },
  chamara: {
    name: 'Chamara Yoga',
    description:
      'As pessoas tendem a ouvir você e a valorizar o que sabe, porque planetas benéficos apoiam uma casa-chave do seu mapa.',
  },
  kalanidhi: {
    name: 'Kalanidhi Yoga',
    description:
      'Seu talento nas artes ou no estudo pode render admiração, porque Mercúrio e Vênus apoiam Júpiter numa casa do saber.',
  },
  parvata: {
    name: 'Parvata Yoga',
    description:
      'A vida pode dar chão firme e o bastante para dividir, porque suas casas principais têm planetas benéficos e nenhum adverso.',
  },
  shankha: {
    name: 'Shankha Yoga',
    description:
      'Retidão e amor ao saber podem trazer uma vida plena, porque seu regente está forte e os do talento e do esforço cooperam.',
  },
  lagnadhi: {
    name: 'Lagnadhi Yoga',
    description:
      'Boa companhia e um jeito ponderado tendem a trazer paz, porque há planetas benéficos sem estorvo nas suas casas 7 e 8.',
  },
  amala: {
    name: 'Amala Yoga',
    description:
      'Você tende a ter fama de honestidade e de agir bem, porque sua casa 10 tem planetas benéficos e nenhum adverso.',
  },
  vasumati: {
    name: 'Vasumati Yoga',
    description:
      'O que você tem tende a crescer pelo próprio esforço, porque Mercúrio, Júpiter e Vênus estão em casas de crescimento a partir da sua Lua.',
  },
  chandra_mangala: {
    name: 'Chandra Mangala Yoga',
    description:
      'Você tende a ter iniciativa e a passar logo do sentir ao fazer, porque a Lua e Marte dividem um signo.',
  },
  budha_aditya: {
    name: 'Budha Aditya Yoga',
    description:
      'Uma mente viva e curiosa pode ajudar você a aprender rápido, porque Mercúrio divide o signo com o Sol sem se perder no brilho dele.',
  },
  guru_mangala: {
    name: 'Guru Mangala Yoga',
    description:
      'Você tende a pôr energia em boas causas e a inspirar os outros, porque Júpiter e Marte estão juntos ou frente a frente.',
  },
  shubha_kartari: {
    name: 'Shubha Kartari Yoga',
    description:
      'A ajuda costuma chegar na hora certa, e as pessoas tendem a cuidar de você, porque há planetas benéficos dos dois lados do seu ascendente.',
  },
  harsha: {
    name: 'Harsha Yoga',
    description:
      'Você tende a dar a volta por cima com bom ânimo, porque o regente dos obstáculos está numa casa que o põe a seu favor.',
  },
  sarala: {
    name: 'Sarala Yoga',
    description:
      'Você pode manter a coragem e a lucidez em mudanças bruscas, porque o regente das crises está numa casa que o põe a seu favor.',
  },
  vimala: {
    name: 'Vimala Yoga',
    description:
      'Você tende a ser independente e a cuidar do que tem, porque o regente das perdas está numa casa que o põe a seu favor.',
  },
  durudhara: {
    name: 'Durudhara Yoga',
    description:
      'Você tende a sentir amparo e a retribuir com generosidade, porque há planetas dos dois lados da sua Lua.',
  },
  sunapha: {
    name: 'Sunapha Yoga',
    description:
      'Você tende a avançar com o próprio engenho e esforço, porque o signo seguinte à sua Lua tem um planeta de apoio.',
  },
  anapha: {
    name: 'Anapha Yoga',
    description:
      'Um jeito sereno pode fazer de você boa companhia, até para si, porque o signo anterior à sua Lua tem um planeta de apoio.',
  },
  ubhayachari: {
    name: 'Ubhayachari Yoga',
    description:
      'Uma confiança equilibrada pode ajudar você a se dar com todo tipo de gente, porque há planetas dos dois lados do seu Sol.',
  },
  vesi: {
    name: 'Vesi Yoga',
    description:
      'Sua sinceridade e seu senso de justiça tendem a inspirar confiança, porque o signo seguinte ao seu Sol tem um planeta de apoio.',
  },
  vasi: {
    name: 'Vasi Yoga',
    description:
      'Você tende a ter competência, generosidade e boa memória, porque o signo anterior ao seu Sol tem um planeta de apoio.',
  },
};
