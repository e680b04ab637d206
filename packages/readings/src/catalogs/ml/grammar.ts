import { NAMES } from '@astro/contract';
import type { Grammar } from '../../grammar';

/** A case ending replaces a final ം or chillu letter, and joins a final vowel with a glide. */
const inflected =
  (endings: Record<string, string>, afterVowel: string) =>
  (noun: string): string => {
    const ending = endings[noun.slice(-1)];
    return ending ? noun.slice(0, -1) + ending : noun + afterVowel;
  };

export const grammar: Grammar = {
  planets: NAMES.ml.planets,
  houses: {
    1: 'ഒന്നാം ഭാവം',
    2: 'രണ്ടാം ഭാവം',
    3: 'മൂന്നാം ഭാവം',
    4: 'നാലാം ഭാവം',
    5: 'അഞ്ചാം ഭാവം',
    6: 'ആറാം ഭാവം',
    7: 'ഏഴാം ഭാവം',
    8: 'എട്ടാം ഭാവം',
    9: 'ഒൻപതാം ഭാവം',
    10: 'പത്താം ഭാവം',
    11: 'പതിനൊന്നാം ഭാവം',
    12: 'പന്ത്രണ്ടാം ഭാവം',
  },
  spheres: {
    career: 'തൊഴിൽ',
    relationships: 'ബന്ധങ്ങൾ',
    finance: 'സാമ്പത്തികം',
    health: 'ആരോഗ്യം',
    family: 'കുടുംബം',
    education: 'പഠനം',
    investment: 'നിക്ഷേപം',
    sudden_events: 'അപ്രതീക്ഷിത സംഭവങ്ങൾ',
  },
  sentenceGap: ' ',
  forms: {
    in: inflected({ 'ം': 'ത്തിൽ', 'ു': 'ുവിൽ' }, 'യിൽ'),
    of: inflected({ 'ം': 'ത്തിന്റെ', 'ു': 'ുവിന്റെ', ൻ: 'ന്റെ' }, 'യുടെ'),
    and: inflected({ 'ം': 'വും', 'ു': 'ുവും', ൻ: 'നും' }, 'യും'),
    is: inflected({ 'ം': 'മാണ്', 'ു': 'ുവാണ്', ൻ: 'നാണ്' }, 'യാണ്'),
    to: inflected({ 'ം': 'ത്തിന്', ൽ: 'ലിന്', ൾ: 'ൾക്ക്' }, 'യ്ക്ക്'),
  },
};
