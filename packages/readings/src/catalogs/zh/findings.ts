import type { Catalog } from '../en';

export const findings: Catalog['findings'] = {
  dated: {
    running: '{text}持续至{date}。',
    span: '{text}时间为{fromDate}至{toDate}。',
    day: '{text}时间为{date}。',
  },
  gochara: {
    helps: '{planet}行经{sign}，即从月亮算起的{house}，带来助力。',
    hinders: '{planet}行经{sign}，即从月亮算起的{house}，带来压力。',
  },
  overMoon: {
    helps: '{planet}行经{sign}，也就是您的月亮星座，带来助力。',
    hinders: '{planet}行经{sign}，也就是您的月亮星座，带来压力。',
  },
  vedha: '{planet}行经{sign}本是好位置，但助力被{otherPlanet}挡住了（Vedha）。',
  relief: '{planet}行经{sign}本有压力，但{otherPlanet}使之缓和。',
  occupation: {
    helps: '{planet}行经{sign}，即您的{house}，带来助力。',
    hinders: '{planet}行经{sign}，即您的{house}，带来压力。',
  },
  aspect: {
    helps: '{planet}行经{sign}，以有利的相位照射您的{house}。',
    hinders: '{planet}行经{sign}，以带有考验的相位照射您的{house}。',
  },
  points: '它在此处的八分点数（Ashtakavarga）为{points}分，满分8分。',
  period: {
    major: {
      helps: '您的{planet}大运带来支持。',
      hinders: '您的{planet}大运需要耐心。',
    },
    sub: {
      helps: '您的{planet}小运带来支持。',
      hinders: '您的{planet}小运需要耐心。',
    },
    subSub: {
      helps: '您的{planet}次小运带来支持。',
      hinders: '您的{planet}次小运需要耐心。',
    },
  },
  tie: {
    rules: '这颗星掌管您的{house}。',
    occupies: '出生时，这颗星落在您的{house}。',
    signifies: '这颗星是这一领域的自然征象星（Karaka）。',
  },
  tara: {
    1: '月亮行经{nakshatra}，这是让您较敏感的月宿（Janma）。',
    2: '月亮行经{nakshatra}，这是您的丰足之宿（Sampat）。',
    3: '月亮行经{nakshatra}，这是您易有小波折的月宿（Vipat）。',
    4: '月亮行经{nakshatra}，这是您的安康之宿（Kshema）。',
    5: '月亮行经{nakshatra}，这是您易遇阻碍的月宿（Pratyari）。',
    6: '月亮行经{nakshatra}，这是您的成就之宿（Sadhana）。',
    7: '月亮行经{nakshatra}，这是您宜暂歇的月宿（Naidhana）。',
    8: '月亮行经{nakshatra}，这是您的友善之宿（Mitra）。',
    9: '月亮行经{nakshatra}，这是您的至友之宿（Parama Mitra）。',
  },
  chandra: {
    1: '月亮回到{sign}，也就是您的月亮星座，让您心神安定。',
    2: '月亮行经{sign}，即从本命月亮算起的第2宫，助力不多。',
    3: '月亮行经{sign}，即从本命月亮算起的第3宫，为您添勇气。',
    4: '月亮行经{sign}，即从本命月亮算起的第4宫，心绪容易起伏。',
    5: '月亮行经{sign}，即从本命月亮算起的第5宫，注意力容易分散。',
    6: '月亮行经{sign}，即从本命月亮算起的第6宫，有助于解决问题。',
    7: '月亮行经{sign}，即从本命月亮算起的第7宫，带来好人缘。',
    8: '月亮行经{sign}，即从本命月亮算起的第8宫，每月此时宜休息（Chandrashtama）。',
    9: '月亮行经{sign}，即从本命月亮算起的第9宫，成效来得较慢。',
    10: '月亮行经{sign}，即从本命月亮算起的第10宫，有助于把事做完。',
    11: '月亮行经{sign}，即从本命月亮算起的第11宫，这是收获最多的位置。',
    12: '月亮行经{sign}，即从本命月亮算起的第12宫，精力会偏低。',
  },
  ended: {
    transit: {
      helps: '{planet}不再从{sign}带来助力。',
      hinders: '{planet}不再从{sign}带来压力。',
    },
    vedha: '{otherPlanet}不再阻挡{planet}。',
    relief: '{otherPlanet}不再缓和{planet}的压力。',
    period: {
      helps: '一段顺遂的{planet}运期已经结束。',
      hinders: '一段吃力的{planet}运期已经结束。',
    },
    tara: {
      helps: '月亮已离开对您有利的{nakshatra}。',
      hinders: '月亮已离开让您吃力的{nakshatra}。',
    },
  },
};
