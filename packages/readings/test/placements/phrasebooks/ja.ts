import type { Phrasebook } from '../phrasebook';

export const ja: Phrasebook = {
  forms: {
    planet: '太陽, 月, 火星, 水星, 木星, 金星, 土星, ラーフ, ケートゥ',
    sign: '牡羊座, 牡牛座, 双子座, 蟹座, 獅子座, 乙女座, 天秤座, 蠍座, 射手座, 山羊座, 水瓶座, 魚座',
    'sign:kana':
      'おひつじ座, おうし座, ふたご座, かに座, しし座, おとめ座, てんびん座, さそり座, いて座, やぎ座, みずがめ座, うお座',
    house: '1, 2, 3, 4, 5, 6, 7, 8, 9, １０, 11, 12',
  },
  birth: [
    'あなたの出生図では、{planet}は{sign}にあります。',
    '出生時、{planet}は第{house}ハウスにあり、{planet2}は{sign2}にありました。',
    '出生図の第{house}ハウスには{planet}があります。',
  ],
  now: [
    '現在、{planet}は{sign:kana}を運行しています。',
    '今日は**{planet}**があなたの{house}室にあるので、ゆっくり進みましょう。',
    '第{anyHouse}ハウスの支配星である{planet}は、現在{sign}に位置しています。',
  ],
  dated: ['{date}、{planet}は{sign}にあります。', '{planet}は{date}に第{house}ハウスを運行します。'],
  fromMoon: [
    '現在、{planet}は月から数えて第{house}ハウスにあります。',
    '今日の{planet}は月から{house}番目にあります。',
  ],
  plain: [
    '{planet}は{sign}にあります。',
    '{sign}にある{planet}が忍耐力を与えます！',
    '{planet}が{house}室に在住しています。',
  ],
  harmless: [
    '{anyPlanet}はあなたの第{anyHouse}ハウスの支配星です。',
    '{anyPlanet}は第{anyHouse}ハウスにアスペクトしています。',
    '{anyPlanet}は{anySign}にはありません。',
    '{anyPlanet}のダシャーは第{anyHouse}ハウスに変化をもたらします。',
  ],
};
