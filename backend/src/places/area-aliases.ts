// Names that people give to countries and regions, beyond those of GeoNames and of the Unicode locale data.
// Each list is separated by commas.

// prettier-ignore
export const COUNTRY_ALIASES: Record<string, string> = {
  AE: 'UAE,ОАЭ', CD: 'DRC,Democratic Republic of the Congo,Zaire', CG: 'Congo', CI: 'Ivory Coast',
  CN: 'PRC,中國', CZ: 'Czech Republic', GB: 'UK,Britain,Great Britain', IN: 'Bharat,Hindustan', KR: 'Korea',
  LK: 'Ceylon', MM: 'Myanmar,Burma', NL: 'Holland,The Netherlands', RU: 'Russian Federation,РФ', SA: 'KSA',
  SZ: 'Swaziland', TR: 'Turkey,Türkiye', US: 'USA,America,United States of America,EEUU,EUA,США',
};

/** By GeoNames' region code. An Indian state also answers to the one it was part of, as on older birth records. */
// prettier-ignore
export const REGION_ALIASES: Record<string, string> = {
  'AU.01': 'ACT', 'AU.02': 'NSW', 'AU.03': 'NT', 'AU.04': 'QLD', 'AU.05': 'SA', 'AU.06': 'TAS', 'AU.07': 'VIC',
  'AU.08': 'WA',

  'BR.01': 'AC', 'BR.02': 'AL', 'BR.03': 'AP', 'BR.04': 'AM', 'BR.05': 'BA', 'BR.06': 'CE',
  'BR.07': 'DF,Distrito Federal', 'BR.08': 'ES', 'BR.11': 'MS', 'BR.13': 'MA', 'BR.14': 'MT', 'BR.15': 'MG',
  'BR.16': 'PA', 'BR.17': 'PB', 'BR.18': 'PR', 'BR.20': 'PI', 'BR.21': 'RJ', 'BR.22': 'RN', 'BR.23': 'RS',
  'BR.24': 'RO', 'BR.25': 'RR', 'BR.26': 'SC', 'BR.27': 'SP', 'BR.28': 'SE', 'BR.29': 'GO', 'BR.30': 'PE',
  'BR.31': 'TO',

  'CA.01': 'AB', 'CA.02': 'BC', 'CA.03': 'MB', 'CA.04': 'NB', 'CA.05': 'NL', 'CA.07': 'NS', 'CA.08': 'ON',
  'CA.09': 'PE,PEI', 'CA.10': 'QC', 'CA.11': 'SK', 'CA.12': 'YT', 'CA.13': 'NT', 'CA.14': 'NU',

  'CN.01': '安徽', 'CN.02': '浙江', 'CN.03': '江西', 'CN.04': '江苏', 'CN.05': '吉林', 'CN.06': '青海', 'CN.07': '福建',
  'CN.08': '黑龙江', 'CN.09': '河南', 'CN.10': '河北', 'CN.11': '湖南', 'CN.12': '湖北', 'CN.13': '新疆', 'CN.14': '西藏',
  'CN.15': '甘肃', 'CN.16': '广西', 'CN.18': '贵州', 'CN.19': '辽宁', 'CN.20': '内蒙古', 'CN.21': '宁夏', 'CN.22': '北京',
  'CN.23': '上海', 'CN.24': '山西', 'CN.25': '山东', 'CN.26': '陕西', 'CN.28': '天津', 'CN.29': '云南', 'CN.30': '广东',
  'CN.31': '海南', 'CN.32': '四川', 'CN.33': '重庆',

  'DE.02': 'Bayern', 'DE.05': 'Hessen', 'DE.06': 'Niedersachsen', 'DE.07': 'Nordrhein-Westfalen,NRW',
  'DE.08': 'Rhineland-Palatinate', 'DE.13': 'Sachsen', 'DE.14': 'Sachsen-Anhalt', 'DE.15': 'Thüringen',

  'ES.07': 'Baleares', 'ES.32': 'Navarra', 'ES.51': 'Andalucía', 'ES.53': 'Canarias', 'ES.54': 'Castilla-La Mancha',
  'ES.55': 'Castilla y León', 'ES.56': 'Cataluña,Catalunya', 'ES.59': 'País Vasco,Euskadi',

  'IN.02': 'AP,Andhra,ఆంధ్రప్రదేశ్,आंध्र प्रदेश', 'IN.03': 'असम', 'IN.07': 'New Delhi,दिल्ली', 'IN.09': 'GJ,गुजरात',
  'IN.10': 'HR,हरियाणा', 'IN.11': 'HP,हिमाचल प्रदेश', 'IN.12': 'JK,Kashmir', 'IN.13': 'KL,കേരളം,കേരള,केरल',
  'IN.16': 'MH,महाराष्ट्र', 'IN.19': 'KA,ಕರ್ನಾಟಕ,कर्नाटक', 'IN.21': 'Orissa,ओडिशा', 'IN.22': 'Pondicherry',
  'IN.23': 'PB,पंजाब', 'IN.24': 'RJ,राजस्थान', 'IN.25': 'TN,தமிழ்நாடு,तमिलनाडु', 'IN.28': 'WB,Bengal,पश्चिम बंगाल',
  'IN.34': 'बिहार', 'IN.35': 'MP,मध्य प्रदेश', 'IN.36': 'UP,उत्तर प्रदेश', 'IN.37': 'CG,Madhya Pradesh,छत्तीसगढ़',
  'IN.38': 'Bihar,झारखंड', 'IN.39': 'Uttaranchal,Uttar Pradesh,उत्तराखंड',
  'IN.40': 'TS,TG,AP,Andhra Pradesh,తెలంగాణ,तेलंगाना', 'IN.41': 'Jammu and Kashmir',

  'JP.01': '愛知', 'JP.02': '秋田', 'JP.03': '青森', 'JP.04': '千葉', 'JP.05': '愛媛', 'JP.06': '福井', 'JP.07': '福岡',
  'JP.08': '福島', 'JP.09': '岐阜', 'JP.10': '群馬', 'JP.11': '広島', 'JP.12': '北海道', 'JP.13': '兵庫', 'JP.14': '茨城',
  'JP.15': '石川', 'JP.16': '岩手', 'JP.17': '香川', 'JP.18': '鹿児島', 'JP.19': '神奈川', 'JP.20': '高知', 'JP.21': '熊本',
  'JP.22': '京都', 'JP.23': '三重', 'JP.24': '宮城', 'JP.25': '宮崎', 'JP.26': '長野', 'JP.27': '長崎', 'JP.28': '奈良',
  'JP.29': '新潟', 'JP.30': '大分', 'JP.31': '岡山', 'JP.32': '大阪', 'JP.33': '佐賀', 'JP.34': '埼玉', 'JP.35': '滋賀',
  'JP.36': '島根', 'JP.37': '静岡', 'JP.38': '栃木', 'JP.39': '徳島', 'JP.40': '東京,東京都', 'JP.41': '鳥取', 'JP.42': '富山',
  'JP.43': '和歌山', 'JP.44': '山形', 'JP.45': '山口', 'JP.46': '山梨', 'JP.47': '沖縄',
};
