import type { Catalog } from '../en';

export const restated: Catalog['restated'] = {
  career: {
    helps: {
      saturn: '大家已经习惯信赖您的周到。',
      sun: '眼下正适合由您牵头。',
      mercury: '规划和讲解是您此时的强项。',
    },
    hinders: {
      saturn: '进展的步子比您希望的小。',
      sun: '事做得好，却未必有人留意。',
      mercury: '您的意思可能要多说几遍。',
    },
  },
  relationships: {
    helps: {
      venus: '相处起来轻松又大方。',
      jupiter: '亲近的人总往好处想您。',
      mars: '一起动一动，关系会更近。',
    },
    hinders: {
      venus: '对方表达爱意的方式，未必如您所愿。',
      jupiter: '您的期待可能超出对方所能。',
      mars: '气话容易抢在好话前面。',
    },
  },
  finance: {
    helps: {
      jupiter: '预算更宽松，可以往后打算。',
      venus: '您花的钱多半物有所值。',
      mercury: '单据和款项很容易理顺。',
    },
    hinders: {
      jupiter: '钱还没到手，就容易先算进去。',
      venus: '小小的享受，加起来比想象中多。',
      mercury: '交易的细节值得再读一遍。',
    },
  },
  health: {
    helps: {
      sun: '醒来时多半精神饱满。',
      mars: '动一动，反而更有劲。',
      saturn: '每天的小习惯正在见效。',
    },
    hinders: {
      sun: '忙上一整天，会比平时更累。',
      mars: '心浮气躁容易被当成精力旺盛。',
      saturn: '身体需要更久才能歇过来。',
    },
  },
  family: {
    helps: {
      moon: '很容易察觉家人的需要。',
      jupiter: '家中老少都能给彼此很多。',
      venus: '小小的快乐，和家人分享更好。',
    },
    hinders: {
      moon: '家里有人可能需要多些安慰。',
      jupiter: '亲人的建议可能多得让您招架不住。',
      venus: '家人的好容易被当作理所当然。',
    },
  },
  education: {
    helps: {
      mercury: '您能看出知识之间的联系。',
      jupiter: '您的理解正变得更广、更深。',
      ketu: '独自静想，答案就会浮现。',
    },
    hinders: {
      mercury: '有些讲解要多听几遍才明白。',
      jupiter: '容易开头太多，收不了尾。',
      ketu: '有时很难看出学这些有什么用。',
    },
  },
  investment: {
    helps: {
      mercury: '比较各种方案时思路清楚。',
      rahu: '新领域值得慢慢研究。',
      jupiter: '更容易把眼光放到几年之后。',
    },
    hinders: {
      mercury: '数字太多，简单的选择也会变模糊。',
      rahu: '怕错过机会，容易仓促判断。',
      jupiter: '您可能想投入得过多。',
    },
  },
  sudden_events: {
    helps: {
      mars: '无论遇到什么，您都有勇气应对。',
      rahu: '陌生的事多半让您好奇，而非烦恼。',
      ketu: '不再合适的计划，很容易放下。',
    },
    hinders: {
      mars: '反应太急，小问题也会变大。',
      rahu: '事情未必像乍看那样。',
      ketu: '一个疏漏的细节就可能打乱安排。',
    },
  },
};
