import type { Catalog } from '../en';

export const findings: Catalog['findings'] = {
  dated: {
    running: '{text}{date}まで続きます。',
    span: '{text}期間は{fromDate}から{toDate}までです。',
    day: '{text}{date}の配置です。',
  },
  gochara: {
    helps: '{planet}が{sign}（月から数えて{house}）を運行し、追い風になります。',
    hinders: '{planet}が{sign}（月から数えて{house}）を運行し、負担になります。',
  },
  overMoon: {
    helps: '{planet}が{sign}（あなたの月星座）を運行し、追い風になります。',
    hinders: '{planet}が{sign}（あなたの月星座）を運行し、負担になります。',
  },
  vedha: '{planet}は{sign}を運行して好位置ですが、{otherPlanet}がその助けを遮ります（ヴェーダ）。',
  relief: '{planet}は{sign}を運行して厳しい位置ですが、{otherPlanet}が負担を和らげます。',
  occupation: {
    helps: '{planet}が{sign}の{house}を運行し、追い風になります。',
    hinders: '{planet}が{sign}の{house}を運行し、負担になります。',
  },
  aspect: {
    helps: '{planet}が{sign}を運行し、あなたの{house}へよいアスペクトを送ります。',
    hinders: '{planet}が{sign}を運行し、あなたの{house}へ厳しいアスペクトを送ります。',
  },
  points: 'この位置のアシュタカヴァルガは8点中{points}点です。',
  period: {
    major: {
      helps: '{planet}の大周期が支えになります。',
      hinders: '{planet}の大周期は辛抱を求めます。',
    },
    sub: {
      helps: '{planet}の中周期が支えになります。',
      hinders: '{planet}の中周期は辛抱を求めます。',
    },
    subSub: {
      helps: '{planet}の小周期が支えになります。',
      hinders: '{planet}の小周期は辛抱を求めます。',
    },
  },
  tie: {
    rules: 'この惑星はあなたの{house}の支配星です。',
    occupies: '出生時、この惑星は{house}にありました。',
    signifies: 'この惑星は、この分野をつかさどる表示体（カーラカ）です。',
  },
  tara: {
    1: '月は{nakshatra}にあり、あなたが敏感になる星です（ジャンマ）。',
    2: '月は{nakshatra}にあり、あなたの豊かさの星です（サンパット）。',
    3: '月は{nakshatra}にあり、小さなつまずきの星です（ヴィパット）。',
    4: '月は{nakshatra}にあり、あなたの安らぎの星です（クシェーマ）。',
    5: '月は{nakshatra}にあり、妨げの出やすい星です（プラティヤリ）。',
    6: '月は{nakshatra}にあり、あなたの達成の星です（サーダナ）。',
    7: '月は{nakshatra}にあり、ひと休みの星です（ナイダナ）。',
    8: '月は{nakshatra}にあり、あなたの友の星です（ミトラ）。',
    9: '月は{nakshatra}にあり、あなたの親友の星です（パラマ・ミトラ）。',
  },
  chandra: {
    1: '月が{sign}（あなたの月星座）に戻り、心が安定します。',
    2: '月が{sign}（月星座から2番目）を運行し、後押しは控えめです。',
    3: '月が{sign}（月星座から3番目）を運行し、勇気をくれます。',
    4: '月が{sign}（月星座から4番目）を運行し、気分が揺れやすくなります。',
    5: '月が{sign}（月星座から5番目）を運行し、気が散りやすくなります。',
    6: '月が{sign}（月星座から6番目）を運行し、問題の解決を助けます。',
    7: '月が{sign}（月星座から7番目）を運行し、好意を呼び込みます。',
    8: '月が{sign}（月星座から8番目）を運行し、毎月の休息どきです（チャンドラーシュタマ）。',
    9: '月が{sign}（月星座から9番目）を運行し、結果が遅れがちです。',
    10: '月が{sign}（月星座から10番目）を運行し、仕上げを助けます。',
    11: '月が{sign}（月星座から11番目）を運行し、最も恵みの多い位置です。',
    12: '月が{sign}（月星座から12番目）を運行し、活力が下がりがちです。',
  },
  ended: {
    transit: {
      helps: '{sign}からの{planet}の追い風はやみました。',
      hinders: '{sign}からの{planet}の負担はなくなりました。',
    },
    vedha: '{otherPlanet}はもう{planet}を遮っていません。',
    relief: '{otherPlanet}はもう{planet}の負担を和らげていません。',
    period: {
      helps: '支えとなっていた{planet}の周期が終わりました。',
      hinders: '負担となっていた{planet}の周期が終わりました。',
    },
    tara: {
      helps: '月は、追い風の星{nakshatra}を離れました。',
      hinders: '月は、負担の星{nakshatra}を離れました。',
    },
  },
};
