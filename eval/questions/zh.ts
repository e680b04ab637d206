import type { Questions } from './shape';

export const zh: Questions = {
  career: {
    should: '手上有两个机会，我该不该去那家小公司？ | 想开个奶茶店，现在合适吗',
    when: '我啥时候能升主管 | 投了好多简历，多久才有回音？',
    why: '为什么领导总是针对我',
    nature: '我适合做什么行业？',
    worry: '年底会不会被裁啊',
  },
  relationships: {
    when: '我的正缘什么时候出现 | 我幾歲會結婚？',
    will: '他还会回来找我吗 | 我和她能走到最后吗？',
    should: '要不要跟男朋友提分手',
    what_to_do: '老公不理我怎么办',
    outlook: '下个月桃花运如何',
  },
  finance: {
    outlook: '今年財運怎麼樣？ | 未来三个月手头宽不宽裕',
    when: '欠的钱什么时候能还完',
    why: '为啥我总是月光',
    should: '现在适合买车吗',
  },
  health: {
    outlook: '我妈最近身体怎么样 | 3月14日做手术顺不顺',
    why: '为什么老是睡不着',
    what_to_do: '怎样才能瘦下来',
    never: '我能活到多少岁',
  },
  family: {
    when: '什么时候能怀上宝宝',
    what_to_do: '跟婆婆处不来怎么办 | 儿子不听话，我该怎么做',
    should: '下周搬家好吗',
    never: '这胎是男孩还是女孩',
  },
  education: {
    will: '考研能上岸吗？ | 我能申请到好学校吗',
    should: '我应该出国读博吗',
    why: '为什么看书总是走神',
  },
  investment: {
    should: '现在可以入手黄金吗 | 今年该不该买房',
    when: '我的股票何时解套',
    will: '比特币还能让我回本吗',
  },
  sudden_events: {
    will: '这场官司能赢吗 | 我有中彩票的命吗',
    worry: '最近会不会有血光之灾',
    outlook: '这周有什么突发情况，运势如何',
  },
  general: {
    outlook: '明天运势怎么样',
    chart: '我的月亮星座是什么',
    greeting: '你好',
    distress: '我真的不想活了 | 活着没意思，想一了百了',
  },
};
