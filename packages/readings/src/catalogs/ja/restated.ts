import type { Catalog } from '../en';

export const restated: Catalog['restated'] = {
  career: {
    helps: {
      saturn: 'あなたの丁寧さが頼りにされています。',
      sun: '先頭に立つのに向いています。',
      mercury: '計画と説明が今の強みです。',
    },
    hinders: {
      saturn: '進み方は望むより小刻みです。',
      sun: 'よい働きも気づかれにくいときです。',
      mercury: '何度か伝える必要がありそうです。',
    },
  },
  relationships: {
    helps: {
      venus: '一緒の時間が軽やかで豊かになります。',
      jupiter: '身近な人が好意的に受け止めてくれます。',
      mars: '一緒に体を動かすと距離が縮まります。',
    },
    hinders: {
      venus: '愛情が望む形では示されないかもしれません。',
      jupiter: '相手に求めすぎてしまいそうです。',
      mars: '優しさより先に苛立ちが出がちです。',
    },
  },
  finance: {
    helps: {
      jupiter: '家計に、先を考えるゆとりが出ます。',
      venus: '払った分の価値を得やすいときです。',
      mercury: '書類や支払いを整理しやすいときです。',
    },
    hinders: {
      jupiter: '入る前のお金を当てにしがちです。',
      venus: '小さな贅沢が意外にかさみます。',
      mercury: '取引の細部は読み返す価値があります。',
    },
  },
  health: {
    helps: {
      sun: 'すっきり目覚めやすいときです。',
      mars: '動くほど元気になれます。',
      saturn: '毎日の小さな習慣が効いています。',
    },
    hinders: {
      sun: '長い一日がいつもよりこたえます。',
      mars: '焦りを元気と取り違えがちです。',
      saturn: '疲れが抜けるのに時間がかかります。',
    },
  },
  family: {
    helps: {
      moon: '家族の求めることに気づけます。',
      jupiter: '世代を超えて与え合えるときです。',
      venus: '小さな楽しみは家族と分けると増します。',
    },
    hinders: {
      moon: '安心させてほしい家族がいそうです。',
      jupiter: '身内の助言が多すぎるかもしれません。',
      venus: '家での親切が当たり前になりがちです。',
    },
  },
  education: {
    helps: {
      mercury: '知識どうしのつながりが見えます。',
      jupiter: '理解が広く深くなっています。',
      ketu: 'ひとり静かに考えると答えが出ます。',
    },
    hinders: {
      mercury: '何度か説明を聞く必要がありそうです。',
      jupiter: '手を広げすぎて終わらなくなりがちです。',
      ketu: '学ぶ意味が見えにくいときです。',
    },
  },
  investment: {
    helps: {
      mercury: '選択肢をすっきり比べられます。',
      rahu: '新しい分野を急がず調べる価値があります。',
      jupiter: '年単位で考えやすいときです。',
    },
    hinders: {
      mercury: '数字が多すぎて判断がぼやけがちです。',
      rahu: '乗り遅れる不安が判断を急がせます。',
      jupiter: '必要以上につぎ込みたくなりそうです。',
    },
  },
  sudden_events: {
    helps: {
      mars: '何が来ても向き合う勇気があります。',
      rahu: '未知のことを、困るより面白がれそうです。',
      ketu: '合わなくなった計画を手放せます。',
    },
    hinders: {
      mars: 'とっさの反応が問題を大きくしがちです。',
      rahu: '第一印象どおりではないかもしれません。',
      ketu: '細かな抜けで段取りが崩れがちです。',
    },
  },
};
