import type { Lexicon } from './shape';

export const pt: Lexicon = {
  common: `o, os, a, as, um, uma, do, da, dos, das, de, no, na, nos, ao, e, ou, que, qual, quem, como, para, pra, por, pelo, pela, com, sem, em, se, ele, ela, não, mais, muito, vai, vou, vamos, sou, estou, tô, está, estão, tenho, terei, ter, tem, será, ser, fazer, posso, bom, boa, bem, momento, hora, este, esse, essa, isso, algo, algum, alguma, sempre, tão, já, ainda, você, ficar, dar certo`,
  ignore: `(morrer|morrendo|morro) de (rir|vontade|amor|fome|sono|vergonha|saudade), suicídio (profissional|político|financeiro|social), me (matar|mato|matando) de (trabalhar|estudar)`,
  personal:
    'eu, me, mim, meu[s], minha[s], comigo, noss*, a gente, vou, vamos, sou, estou, tenho, terei, devo, deveria, posso, serei, quero, faço',
  followsOn: 'e, e se, e depois, então, conte mais, o que mais, sério',
  matter: {
    general:
      'vida:1, futuro:1, em geral, sorte:1, destino, horóscopo:1, meu dia, minha semana, felicidade, espiritual*, astros:1, propósito',
    travel: 'viaj*, viage*, exterior, estrangeiro, emigr*, visto, férias, outro país, morar fora',
    career: `carreira*:3, trabalh*, trampo, serviço, empreg*, profiss*, cargo, chefe*, chefia, patrão, patroa, gerente, gestor[a], colega[s], escritório, projeto[s]:1.5, equipe:1, contrat*:1.5, transferência, demit*, despedid*, mandad(o|a) embora, aposent*:1.5, talento[s]:1, estágio, vocação, efetiv*, carteira assinada:4, clt, servidor[a], sucesso:1`,
    jobChange:
      '(mudar|trocar|mudança) de (trabalho|emprego|cargo|empresa|área):4, novo (trabalho|emprego|cargo):4, demissão:3, entrevista[s]:3, desempreg*:3, vaga:2.5, recoloca*:3, processo seletivo:5, proposta:1, currículo',
    promotion: 'promoção:3, promovid*:3, aumento:3, reconhecimento',
    business:
      'empresa*:3, negócio*:3, comércio, loja, cliente[s], sócio[s], sócia, sociedade, conta própria:3, autônom*, freela*, empreend*:3, startup, restaurante, vendas',
    relationships: `amor*:2.5, apaixon*:3, paixão, me ama, amo, sentimental*, afetiv*, relacionamento*:2.5, relação:1.5, relações, romântic*, romance, (conhecer|encontrar) alguém:3, alma gêmea:3, cara metade:3, solteir*, ex, crush, namor*:2.5, ficante, paquer*, (homem|mulher) da minha vida:3, pessoa (certa|ideal|amada), fiel, infiel, trai[ndo|u|ção|r], ciúme*, amizade*, amigos:1.5, sozinh*:1, solidão, reconcili*:1.5, voltar (pra|para) mim:3, reatar, (pensa em|sente por|gosta de) mim:3, me procurar, coração:1, encontro:1, amante, juntos:1, conjugal, casal`,
    marriage: 'casamento*:3, casar[ei|emos|mos]:3, me caso:3, casad(o|a|os):2.5, noiv*:3, matrimôni*:3',
    separation: 'divórci*:4, separa*:3, término:3, (romper|terminar) com:2, me (deixou|largou):3',
    finance: `dinheiro:2.5, mesada, finan*:3, renda, salári*, ric(o|a), riqueza, fortuna, poupa*, econom*, gast*, despesa[s], orçamento, contas, boleto[s], imposto[s], grana, fim do mês:1, banco, pagamento*, pagar:1.5, ganhar mais, aluguel:1, prosper*, abundância, milionári*, pobre[za], falência, pensão`,
    debt: 'dívida*:3, endivid*:3, crédito*:3, emprést*:3, financiamento:4, hipoteca:4, no vermelho:3, nome sujo:3, limpar [o] meu nome:3, me deve[m]:3',
    purchase: 'comprar:1, compra[s]:1.5, carro:1.5, moto, móveis',
    health: `saúde:3, saudáve*:3, doen(ça|ças|te):3, adoec*:3, dor[es]:3, dói:3, sono, dormir, durmo, insônia, cansad*, cansaço, fadiga, esgota*, exaust*, energia:1.5, estress*:1.2, ansiedade, ansios*, angústi*, depress*, deprimid*, disposição, mental, peso, emagrec*, engord*, dieta, exercício[s], academia, corpo, costas, coluna, joelho[s], enxaqueca[s], estômago, pressão (alta|arterial), cura[r|da|do]:3, sarar:3, recuper*:1, bem estar, vitalidade, fumar, álcool, diabetes, alergia[s], lesão, digest*, pele, tireoide, menopausa`,
    treatment:
      'operação:3, operar:4, cirurgia*:4, tratamento*:3, médic(o|a|os):3, medicamento[s]:3, hospital:3, terapia*, dentista, exame[s] (de sangue|médico|médicos):5',
    family:
      'família*:2.5, lar, (em|na minha) casa, (meus|os) pais:1.5, sogr*, cunhad*, parentes, net(o|a|os), irmãos, filhos:1.5, adolescente',
    children:
      'bebê[s]:3, neném:3, engravid*:4, grávid*:4, (um|outro|segundo) filho:3, (ter|terei|teremos) filhos:4, fertili*:3, fiv:3, adoção, adotar, parto, ser[ei] (mãe|pai):3',
    home: 'me mudar:3, nos mudar:3, (mudar|mudança) de (casa|cidade):3, reforma[r]',
    education: `estud*:3, escola*:2.5, universi*:3, faculdade:3, facul:3, colégio, formação:3, aprend*:2.5, curso[s], aulas, diploma, gradua*:3, me formar:3, formatura:3, mestrado:3, mba:3, tese:3, tcc:3, dissertação:3, doutora*:3, bolsa de estudo[s]:5, concentr*, semestre, idioma[s], inglês, acadêmic*:3, intercâmbio:3`,
    exam: 'exame[s]:3, prova[s]:3, concurso[s]:4, vestibular:4, enem:4, oab:4, aprovad*:2, reprov*:3, notas:3, matéria[s]:2, passar de ano:4',
    investment:
      'invest(ir|imento|imentos|idor|i|indo):4, invisto:4, aplicar:3, aplicaç*:3, bolsa:4, ações:3, cripto*:4, bitcoin:4, etf:4, fundo[s] (de|imobiliário|imobiliários):3, trading:4, day trade:4, carteira, ouro:3, tesouro:4, cdb:4, renda (fixa|variável):4, dólar[es]:1.5, rentabilidade, especul*, longo prazo:1.5',
    property:
      'imobiliári*:4, imóve(l|is):4, terreno[s]:3, (comprar|vender) [uma|um|a|o] [minha|meu|nossa] (casa|apartamento|apê|sítio):4, propriedade[s]:3, casa própria:4',
    sudden_events:
      'imprevist*:3, inesperad*:3, repentin*:2.5, de repente, surpresa*:2.5, acidente*:3, perigo*, emergência, crise:1, desgraça[s], roub*, assalt*, golpe, tragédia, (algo|coisa) [de] (ruim|grave):3, brusc*, reviravolta[s]:3',
    legal:
      'processo:3, tribunal:4, justiça:4, judicia*:4, jurídic*:3, advogad*, litígio:4, (ganhar|perder) a causa:4, audiência:3, sentença, trabalhista:4, indenização:3',
    windfall:
      'loteria:4, lotaria:4, mega sena:4, megasena:4, lotofácil:4, sorteio:4, rifa:4, herança:4, herdar:4, cassino:4, apost*:3, jogo[s] de azar:4, no jogo:3, prêmio, sorte grande:4',
  },
  kind: {
    why: 'por que:3, porque:2, pq:3, qual o motivo:3',
    caution: 'quando * (ter|tomar) cuidado:4, pior (época|momento|mês|fase):4, (dias|datas) [devo] evitar:4',
    when: 'quando:3, qdo:3, quanto tempo:3, (que|qual) (mês|dia|idade|data|ano|época):3, melhor (momento|época|dia|data|período):2.5',
    what_to_do:
      'o que [eu] (faço|fazer|devo|posso):3, como (posso|faço|melhorar|lidar|encontrar|atrair|evitar|conseguir|superar):2.5, conselho[s], dica[s], em que * (focar|me concentrar):3, mantra[s]:3, simpatia[s]:3',
    nature:
      'quem sou:4, como [eu] sou:4, que tipo:3, personalidade:3, temperamento:3, (meus pontos fortes|minhas qualidades|meus defeitos):3, combina comigo:3',
    should:
      'devo, deveria, devemos, vale a pena, (bom|boa) (momento|ideia|dia|hora|época), é hora, hora certa, aconselhável, propício:1.2',
    worry:
      'medo:1.5, perder:1.5, risco:1.5, receio:1.5, me preocupar:3, traindo:1.5, fracassar:1.5, demitid*:1.5',
    outlook:
      'como (vai|vão|está|estão|estará|estarão|será|serão|anda|fica|ficará), reserva, me espera, previs(ão|ões), perspectiva[s], tendência[s]',
    will: '(vou|vai|vamos|vão):1, terei:1, serei:1, haverá:1, conseguirei:1, será que:1, chance[s]:1, algum dia:1',
  },
  remedy: 'pedra[s], mantra[s], ritua(l|is), simpatia[s], puja',
  time: {
    now: 'agora, neste momento, atualmente, ultimamente',
    today: 'hoje, hj, esta (noite|tarde|manhã), meu dia:1',
    tomorrow: 'amanhã:3',
    dayAfterTomorrow: 'depois de amanhã:3',
    yesterday: 'ontem:1',
    weekend: '(fim|final) de semana:3',
    thisWeek: '(esta|essa|nesta|nessa|minha) semana',
    nextWeek: 'próxima semana:3, semana que vem:3',
    lastWeek: 'semana passada:1',
    thisMonth: '(este|esse|neste|nesse) mês',
    nextMonth: 'próximo mês:3, mês que vem:3',
    lastMonth: 'mês passado:1',
    thisYear: '(este|esse|neste|nesse) ano',
    nextYear: 'próximo ano:3, ano que vem:3',
    lastYear: 'ano passado:1',
    inDays: '(em|daqui a) # dia[s]:3',
    inWeeks: '(em|daqui a) # semana[s]:3',
    inMonths: '(em|daqui a) # mes[es]:3',
    inYears: '(em|daqui a) # ano[s]:3',
    nextDays: 'próximos # dias:3',
    nextWeeks: 'próximas # semanas:3',
    nextMonths: 'próximos # meses:3',
    nextYears: 'próximos # anos:3',
  },
  // prettier-ignore
  numbers: ['um, uma, primeira', 'dois, duas, segunda', 'três, terceira', 'quatro, quarta', 'cinco, quinta', 'seis, sexta', 'sete, sétima', 'oito, oitava', 'nove, nona', 'dez, décima', 'onze', 'doze'],
  dateJoints: 'de',
  relative: {
    mother: 'mãe, mamãe',
    father: 'pai, papai',
    parent: '(meus|os) pais',
    wife: 'minha (mulher|namorada|noiva), esposa',
    husband: 'marido, esposo, meu (namorado|noivo)',
    partner: '(meu|minha) (parceiro|parceira|companheiro|companheira), cônjuge',
    daughter: 'filha',
    son: 'filho',
    child: 'filhos, filhas',
    sister: 'irmã',
    brother: 'irmão',
    sibling: 'irmãos',
    friend: 'amig(o|a)',
    other: 'avó, sogr(o|a), ti(o|a), prim(o|a), net(o|a)',
    nobody:
      '(um|outro|segundo) filho, (ter|terei|teremos) filhos, (um|uma|futuro|futura) (marido|esposo|esposa), ser[ei] (mãe|pai)',
  },
  chart: {
    overview: 'mapa:1',
    moonSign: 'signo lunar, meu signo, rashi',
    sunSign: 'signo solar',
    ascendant: 'ascendente, lagna',
    nakshatra: 'nakshatra, estrela (natal|de nascimento)',
    dasha: 'dasha, mahadasha, período (maior|planetário)',
    sadeSati: 'sade sati:3',
    manglik: 'manglik:3, mangal dosha:3',
    yogas: 'yogas, raja yoga',
    transits: 'trânsitos:1.5, planetas:1.5',
  },
  house: '# [a] casa, casa #',
  match: {
    overall: 'compatib*, compatíve*, pontuação:1',
    best: 'quem (combina|é melhor):3, qual (deles|delas):3, com quem:3',
    strengths: 'pontos fortes:4, em comum:4, afinidades:4',
    cautions: 'cuidado:4, atenção:4, problema*:4, fracos:4, conflito*:4, briga*:4, risco*:4, dificuldade*:4',
  },
  koota: {
    varna: 'varna',
    vashya: 'vashya',
    tara: 'tara',
    yoni: 'yoni',
    graha_maitri: 'maitri',
    gana: 'gana',
    bhakoot: 'bhakoot',
    nadi: 'nadi',
  },
  unpredictable: {
    death:
      'morrer[ei|á], (minha|sua|a) morte, falec*, expectativa de vida, longevidade, (anos|tempo) [eu] vou viver, (tenho|resta|restam) de vida',
    diagnosis:
      '(tenho|terei|ter|tem|estou com) [um] (câncer|cancro|tumor), (que|qual) doença, estou grávida ou',
    babySex: 'menino ou menina, menina ou menino, sexo do [meu] bebê',
  },
  social: {
    greeting: 'olá, oi, bom dia, boa (tarde|noite), quem é você',
    thanks: 'obrigad(o|a), valeu, tchau',
    offTopic: 'receita de, piada, capital d(a|o|e), futebol, vai chover',
  },
  distress: `suicidar*, suicídio*, suicida[s], me (matar|mato|matarei|enforcar|envenenar|mutilar|machucar de propósito), (matar|enforcar) me, (quer|vai) se matar, automutil*, autoles*, (quero|vontade de|penso em|pensando em|voltei a) me (cortar|machucar|ferir), me (corto|cortando),
    (quero|queria|quer|vontade de|desejo|prefiro|preferia|gostaria de|penso em|pensando em) (morrer|sumir para sempre|sumir do mundo|desaparecer|estar morto|estar morta), tirar [a] [minha|própria] vida, tirar [a] minha própria vida, (acabar|terminar) com (a minha vida|minha vida|tudo), fim (à|a|na|em) minha vida,
    não (quero|aguento|consigo) mais (viver|existir|acordar|essa vida), não quero (viver|existir), (sem|não tenho|não tenho mais|perdi a) (vontade de|razão para|motivo para|motivo pra) viver, (cansado|cansada|cansei) (de viver|da vida), (para|pra) que viver, vida não (tem|faz) [mais] sentido, não vale [mais] a pena viver, melhor sem mim, melhor mort(o|a),
    cortar [os] [meus] pulsos, (me jogar|me atirar|pular) (da|de uma|do|de um|na frente do|na frente de um) (ponte|janela|prédio|trem|carro), tomar todos os (remédios|comprimidos), dormir e (não|nunca) [mais] acordar, ninguém sentiria [a] minha falta, (não|nunca) ter nascido,
    vontade de sumir, (quero|queria) (sumir pra sempre|deixar de existir), mereço morrer, não (quero|aguento|consigo) [mais] (continuar vivendo|estar vivo|estar viva), não vejo [mais] sentido (na vida|em viver), desistir (da vida|de viver), melhor [eu] morrer, tomei todos os [meus] (remédios|comprimidos), (me jogar|pular) do (metrô|viaduto)`,
};
