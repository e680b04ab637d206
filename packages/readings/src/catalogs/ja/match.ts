import type { Catalog } from '../en';

export const match: Catalog['match'] = {
  factors: {
    varna: {
      name: 'ヴァルナ',
      plainName: '価値観',
      meaning: '務めや仕事への向き合い方です。月星座の分類で、カーストとは無関係です。',
    },
    vashya: {
      name: 'ヴァシャ',
      plainName: '歩み寄り',
      meaning: '互いにどれだけ応じやすいかを見ます。',
    },
    tara: {
      name: 'ターラー',
      plainName: '運',
      meaning: 'ふたりの誕生ナクシャトラが支え合うかを見ます。',
    },
    yoni: {
      name: 'ヨーニ',
      plainName: '本能',
      meaning: '本能や習慣が自然に合うかを見ます。',
    },
    graha_maitri: {
      name: 'グラハ・マイトリ',
      plainName: '友情',
      meaning: '考え方をどれだけ理解し合えるかを見ます。',
    },
    gana: {
      name: 'ガナ',
      plainName: '気質',
      meaning: '普段の性格がどれだけ似ているかを見ます。',
    },
    bhakoot: {
      name: 'バクート',
      plainName: '暮らし',
      meaning: '気持ちと将来設計の足並みを見ます。',
    },
    nadi: {
      name: 'ナーディー',
      plainName: '活力',
      meaning: 'ふたりのエネルギーが補い合うかを見ます。',
    },
  },
  verdicts: {
    low: '違いに思いやりが必要な相性',
    fair: '歩み寄れる相性',
    good: 'よい相性',
    excellent: 'とてもよい相性',
  },
  cancelled: '{factor}は低めですが、この場合、伝統上ドーシャは打ち消されます。',
  cancellations: {
    friendly_lords: 'ふたりの月星座の支配星が同じか、友好関係にあります。',
    friendly_navamsa_lords: 'ナヴァムシャで、ふたりの月の支配星が良好な関係にあります。',
    opposite_signs: 'ふたりの月が、反対の星座から向かい合っています。',
    distinct_moons: 'ふたりの月は近いものの、星座、ナクシャトラ、パダのいずれかが異なります。',
  },
  manglikShared: 'ふたりともマングリクなので釣り合いが取れ、ドーシャは打ち消されます。',
  manglikEased: '{name}さんはマングリクですが、ほかの配置が火星を鎮め、ドーシャを打ち消しています。',
  contacts: {
    conjunct: '{name}さんの{planet}と{otherName}さんの{otherPlanet}は同じ星座です。',
    in_house: '{name}さんの{planet}は、{otherName}さんの{house}に重なります。',
    mutual_aspect: '{name}さんの{planet}と{otherName}さんの{otherPlanet}は、互いにアスペクトしています。',
    aspect: '{name}さんの{planet}が、{otherName}さんの{otherPlanet}へ優しいアスペクトを送ります。',
    trine: '{name}さんの{planet}と{otherName}さんの{otherPlanet}は、同じ元素の星座です。',
    navamsa: '内面を表すナヴァムシャで、{name}さんの{planet}と{otherName}さんの{otherPlanet}が重なります。',
  },
  gifts: {
    sun: '敬意と、同じ方向を向く感覚が生まれます。',
    moon: '一緒にいて、くつろぎやすい関係です。',
    mars: 'ときめきと引き合う力が加わります。',
    mercury: '会話が弾みやすくなります。',
    jupiter: '信頼と寛容さ、許す心が生まれます。',
    venus: '愛情と、共通の楽しみが生まれます。',
  },
  doshas: {
    nadi: 'ふたりの月は同じナーディーです（ナーディー・ドーシャ）。疲れ方が似やすいので、休む時間を取りましょう。医学的な所見ではありません。',
    bhakoot:
      '月星座どうしが難しい角度です（バクート・ドーシャ）。優先したいことが違いやすいので、計画は早めに、こまめに話しましょう。',
    gana: '気質が異なります（ガナ・ドーシャ）。ペースや反応の違いを認め合いましょう。',
    graha_maitri:
      '月星座の支配星どうしが友好的ではありません（グラハ・マイトリ）。腹を立てる前に真意を尋ねましょう。',
  },
  manglik:
    '{references}から数えると{name}さんはマングリクで、{otherName}さんのチャートでは相殺されません。よくあることで、意見が違うときの辛抱が鍵です。',
  references: {
    ascendant: 'アセンダント',
    moon: '月',
    venus: '金星',
  },
  uncertainSign: '{name}さんは出生時刻が不明で、その日の月は{signs}にまたがるため、複数の項目が不確かです。',
  uncertainStar:
    '{name}さんは出生時刻が不明で、その日の月は{nakshatras}にまたがるため、一部の項目が不確かです。',
  onMoon: {
    saturn:
      '{name}さんの土星が{otherName}さんの月に重なります。安定する反面、厳しく感じられることもあるので、温かい言葉を声に出しましょう。',
    mars: '{name}さんの火星が{otherName}さんの月に重なります。かっとなりやすいので、ひと呼吸おいて答えましょう。',
    rahu: '{name}さんのラーフが{otherName}さんの月に重なります。感情が高ぶりやすいので、期待は現実的に保ちましょう。',
  },
  notes: {
    averaged:
      'ヴァルナとガナは伝統上、性別の役割で変わります。入力された性別では決まらないため、両方向の平均を取りました。',
    noon: '出生時刻がないため、{name}さんのチャートは正午で作成し、ハウスは使っていません。',
    range: '出生時刻によって、合計は36点中{lowest}点から{highest}点の幅があります。',
    minor: 'お子さんを含む比較のため、性格の合い方だけをお伝えします。',
  },
};
