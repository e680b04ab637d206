import { NAMES } from '@astro/contract';
import type { Grammar } from '../../grammar';

export const grammar: Grammar = {
  planets: NAMES.hi.planets,
  // Sanskrit ordinals, as astrologers use them, stay the same before a postposition.
  houses: {
    1: 'प्रथम भाव',
    2: 'द्वितीय भाव',
    3: 'तृतीय भाव',
    4: 'चतुर्थ भाव',
    5: 'पंचम भाव',
    6: 'षष्ठ भाव',
    7: 'सप्तम भाव',
    8: 'अष्टम भाव',
    9: 'नवम भाव',
    10: 'दशम भाव',
    11: 'एकादश भाव',
    12: 'द्वादश भाव',
  },
  // In the oblique case: a postposition always follows.
  spheres: {
    career: 'करियर',
    relationships: 'रिश्तों',
    finance: 'धन',
    health: 'सेहत',
    family: 'परिवार',
    education: 'पढ़ाई',
    investment: 'निवेश',
    sudden_events: 'आकस्मिक मामलों',
  },
  sentenceGap: ' ',
  forms: {},
};
