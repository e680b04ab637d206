import type { Catalog } from '../en';

export const questions: Catalog['questions'] = {
  about: {
    career: {
      ask: '我今天的事业运怎么样？',
      whether: '现在适合在工作上更进一步吗？',
      how: '怎样让我的工作被人看见？',
      why: '为什么我工作起来这么费劲？',
      when: '我的事业什么时候才有起色？',
    },
    relationships: {
      ask: '我今天的感情运怎么样？',
      whether: '现在适合让感情更进一步吗？',
      how: '怎样和心爱的人更亲近？',
      why: '为什么最近经营感情更费心？',
      when: '我的感情什么时候会顺一些？',
    },
    finance: {
      ask: '我今天的财运怎么样？',
      whether: '现在适合改善财务状况吗？',
      how: '怎样把钱花得更值？',
      why: '为什么我总是存不住钱？',
      when: '什么时候手头才不这么紧？',
    },
    health: {
      ask: '我今天的健康状况怎么样？',
      whether: '现在适合养成健康的习惯吗？',
      how: '怎样保持精力充沛？',
      why: '为什么我最近精力不如从前？',
      when: '我的精力什么时候能恢复？',
    },
    family: {
      ask: '我今天的家庭运怎么样？',
      whether: '现在适合把家人聚到一起吗？',
      how: '怎样让家里更温馨？',
      why: '为什么家里气氛有些紧张？',
      when: '家里什么时候能平静下来？',
    },
    education: {
      ask: '我今天的学业运怎么样？',
      whether: '现在适合学点新东西吗？',
      how: '怎样让学习更有收获？',
      why: '为什么我最近很难专心？',
      when: '什么时候学习会轻松些？',
    },
    investment: {
      ask: '我今天的投资运怎么样？',
      whether: '现在适合规划投资吗？',
      how: '怎样投资才更稳妥？',
      why: '为什么我对投资总拿不定主意？',
      when: '什么时候投资的思路会更清晰？',
    },
    sudden_events: {
      ask: '我今天会遇到突发状况吗？',
      whether: '现在适合迎接突然的变化吗？',
      how: '怎样把意外变成机会？',
      why: '为什么总有意外打乱我的计划？',
      when: '什么时候意外会少一些？',
    },
  },
  elderCareer: {
    ask: '我今天的事业和项目顺不顺？',
    whether: '现在适合接手一个项目吗？',
    how: '怎样让我的经验派上用场？',
    why: '为什么我的项目进展缓慢？',
    when: '我的项目什么时候能重新推进？',
  },
  openings: {
    whether: {
      green: '适合，未来两周看来比较顺。',
      amber: '可以，但要挑日子：未来两周好坏参半。',
      red: '不如先准备，晚些再行动：未来两周需要谨慎。',
    },
    how: '{date}之前有{planet}相助，不妨从下面两步做起。',
    why: '从星盘看，原因是{planet}带来的压力；这只是暂时的，到{date}为止。',
    when: '从星盘看，{date}起会明显好转。',
    whenFar: '情况会慢慢缓和，而不是在某一天突然转变。',
  },
  lasts: '这股影响会持续到{date}。',
  best: {
    now: '从今天到{date}，条件都很有利。',
    today: '今天就是个合适的日子。',
    span: '下一段顺利的日子是{fromDate}至{toDate}。',
    day: '下一个顺利的日子是{date}。',
  },
  hardest: {
    span: '{fromDate}至{toDate}宜放缓些。',
    day: '{date}宜放缓些。',
  },
  noBest: '近期没有特别有利的日子，步子不妨迈小一点。',
  steps: '您可以这样做：',
};
