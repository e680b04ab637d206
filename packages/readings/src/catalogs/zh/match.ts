import type { Catalog } from '../en';

export const match: Catalog['match'] = {
  factors: {
    varna: {
      name: '瓦尔纳',
      plainName: '价值观',
      meaning: '看两人如何对待责任与工作。它描述的是月亮星座，与种姓无关。',
    },
    vashya: {
      name: '瓦夏',
      plainName: '彼此迁就',
      meaning: '看两人是否容易回应对方。',
    },
    tara: {
      name: '塔拉',
      plainName: '运势',
      meaning: '看两人的本命月宿是否相互扶持。',
    },
    yoni: {
      name: '约尼',
      plainName: '本能',
      meaning: '看本能与习惯是否自然合拍。',
    },
    graha_maitri: {
      name: '星主友谊',
      plainName: '心意相通',
      meaning: '看两人在思想上能否相互理解。',
    },
    gana: {
      name: '伽那',
      plainName: '性情',
      meaning: '看两人日常的脾性有多相近。',
    },
    bhakoot: {
      name: '巴库特',
      plainName: '共同生活',
      meaning: '看感情与长远规划是否同步。',
    },
    nadi: {
      name: '纳迪',
      plainName: '活力',
      meaning: '看两人的能量是否互补。',
    },
  },
  verdicts: {
    low: '性情有别，需要用心',
    fair: '可以磨合的一对',
    good: '相当合拍',
    excellent: '非常般配',
  },
  cancelled: '{factor}得分偏低，但按传统，这一缺陷在此已经化解。',
  cancellations: {
    friendly_lords: '两人月亮星座的主星相同，或互为友星。',
    friendly_navamsa_lords: '在九分盘中，两人月亮的主星关系融洽。',
    opposite_signs: '两人的月亮位于相对的星座，遥遥相望。',
    distinct_moons: '两人的月亮虽然靠近，但星座、月宿或宿步有所不同。',
  },
  manglikShared: '两张星盘都带火星煞，彼此平衡，因而化解。',
  manglikEased: '{name}的星盘带火星煞，但盘中其他配置安抚了火星，使之化解。',
  contacts: {
    conjunct: '{name}的{planet}与{otherName}的{otherPlanet}同处一个星座。',
    in_house: '{name}的{planet}落入{otherName}的{house}。',
    mutual_aspect: '{name}的{planet}与{otherName}的{otherPlanet}互有相位。',
    aspect: '{name}的{planet}以吉相位照射{otherName}的{otherPlanet}。',
    trine: '{name}的{planet}与{otherName}的{otherPlanet}位于同元素的星座。',
    navamsa: '在反映内在本性的九分盘中，{name}的{planet}与{otherName}的{otherPlanet}相会。',
  },
  gifts: {
    sun: '这带来尊重和共同的方向感。',
    moon: '这让两人相处起来像在家一样自在。',
    mars: '这增添了火花与吸引力。',
    mercury: '这让两人很聊得来。',
    jupiter: '这带来信任、大度与包容。',
    venus: '这带来爱意和共同的乐趣。',
  },
  doshas: {
    nadi: '两人的月亮同属一种纳迪（纳迪缺陷）。双方可能在同样的事上感到疲惫，请多留些休息时间。这不是医学结论。',
    bhakoot: '两人的月亮星座角度不太协调（巴库特缺陷）。看重的事可能不同，有计划要早谈、常谈。',
    gana: '两人性情不同（伽那缺陷）。请包容对方不一样的节奏和反应。',
    graha_maitri: '两人月亮星座的主星并非友星（星主友谊）。生气之前，先问问对方的本意。',
  },
  manglik:
    '从{references}算起，{name}的星盘带火星煞，而{otherName}的星盘未能与之平衡。这很常见，意见不合时多些耐心就好。',
  references: {
    ascendant: '上升点',
    moon: '月亮',
    venus: '金星',
  },
  uncertainSign: '{name}的出生时间不详，而当天月亮跨越了{signs}，因此有好几项无法确定。',
  uncertainStar: '{name}的出生时间不详，而当天月亮跨越了{nakshatras}，因此部分项目无法确定。',
  onMoon: {
    saturn: '{name}的土星与{otherName}的月亮相合。这带来稳定，也可能显得挑剔，暖心的话要说出口。',
    mars: '{name}的火星与{otherName}的月亮相合。脾气容易一点就着，回话前先缓一缓。',
    rahu: '{name}的罗睺与{otherName}的月亮相合。情绪容易高涨，期望要切合实际。',
  },
  notes: {
    averaged: '瓦尔纳和伽那在传统上与性别角色有关。所填性别无法确定角色，因此取两个方向的平均分。',
    noon: '由于没有出生时间，{name}的星盘按正午排出，不计宫位。',
    range: '视出生时间而定，总分可能在{lowest}至{highest}分之间，满分36分。',
    minor: '这次比较涉及未成年人，因此只描述两人的性情是否相投。',
  },
};
