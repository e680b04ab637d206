import type { Phrasebook } from '../phrasebook';

export const zh: Phrasebook = {
  forms: {
    planet: '太阳, 月亮, 火星, 水星, 木星, 金星, 土星, 罗睺, 计都',
    sign: '白羊座, 金牛座, 双子座, 巨蟹座, 狮子座, 处女座, 天秤座, 天蝎座, 射手座, 摩羯座, 水瓶座, 双鱼座',
    house: '一, 二, 三, 四, 五, 六, 七, 八, 九, 十, 十一, 十二',
    'house:digits': '1, 2, 3, 4, 5, 6, 7, 8, 9, １０, 11, 12',
  },
  birth: [
    '在你的本命盘中，{planet}位于{sign}。',
    '你出生时{planet}落在第{house}宫，{planet2}落在{sign2}。',
    '你的命盘第{house:digits}宫有{planet}。',
  ],
  now: [
    '目前{planet}正行经{sign}。',
    '今天**{planet}**在你的第{house:digits}宫，所以请放慢脚步。',
    '第{anyHouse}宫的主星{planet}现在位于{sign}（第{house}宫）。',
  ],
  dated: ['{date}，{planet}将位于{sign}。', '{planet}在{date}位于第{house}宫。'],
  fromMoon: ['从月亮算起，{planet}现在位于第{house}宫。', '今天{planet}在月亮起第{house:digits}宫。'],
  plain: ['{planet}在{sign}。', '位于{sign}的{planet}让你更有耐心！', '{planet}落入{house}宫，带来机会。'],
  harmless: [
    '{anyPlanet}是你第{anyHouse}宫的主星。',
    '{anyPlanet}照射你的第{anyHouse}宫。',
    '{anyPlanet}不在{anySign}。',
    '{anyPlanet}大运会在第{anyHouse}宫带来变化。',
  ],
};
