import type { Phrasebook } from '../phrasebook';

export const hi: Phrasebook = {
  forms: {
    planet: 'सूर्य, चंद्रमा, मंगल, बुध, गुरु, शुक्र, शनि, राहु, केतु',
    sign: 'मेष, वृषभ, मिथुन, कर्क, सिंह, कन्या, तुला, वृश्चिक, धनु, मकर, कुंभ, मीन',
    house: 'पहले, दूसरे, तीसरे, चौथे, पाँचवें, छठे, सातवें, आठवें, नौवें, दसवें, ग्यारहवें, बारहवें',
    'house:formal': 'प्रथम, द्वितीय, तृतीय, चतुर्थ, पंचम, षष्ठ, सप्तम, अष्टम, नवम, दशम, एकादश, द्वादश',
    'house:digits': '१ले, २रे, ३रे, ४थे, ५वें, ६ठे, ७वें, ८वें, ९वें, १०वें, ११वें, १२वें',
  },
  birth: [
    'आपकी जन्म कुंडली में {planet} {sign} राशि में है।',
    'जन्म के समय {planet} आपके {house} भाव में था।',
    'आपकी कुंडली में {sign} में {planet} और {sign2} में {planet2} है।',
    'जन्म कुंडली के {house:formal} भाव में स्थित {planet} आपको धैर्य देता है।',
  ],
  now: [
    'अभी {planet} {sign} राशि में गोचर कर रहा है।',
    'आज **{planet}** आपके {house:digits} भाव में है, इसलिए धीरे चलें।',
    'इस समय {planet} {sign} में और {planet2} {sign2} में है।',
    '{anyHouse:formal} भाव का स्वामी {planet} अभी {sign} राशि ({house} भाव) में है।',
  ],
  dated: ['{date} को {planet} {sign} राशि में होगा।', '{planet} {date} को आपके {house} भाव में रहेगा।'],
  fromMoon: [
    'अभी {planet} चंद्रमा से {house} भाव में है।',
    'आपकी चंद्र राशि से {house:formal} भाव में {planet} का गोचर चल रहा है।',
  ],
  plain: [
    '{planet} {sign} में है।',
    '{sign} में {planet} आपको मेहनती बनाता है।',
    '{house} भाव में बैठे {planet} की दृष्टि {anyHouse} भाव पर है।',
  ],
  harmless: [
    '{anyPlanet} आपके {anyHouse} भाव का स्वामी है।',
    '{anyPlanet} की दृष्टि {anyHouse:formal} भाव पर है।',
    '{anyPlanet} {anySign} राशि में नहीं है।',
    '{anyPlanet} की महादशा {anyHouse} भाव में हलचल लाती है।',
  ],
};
