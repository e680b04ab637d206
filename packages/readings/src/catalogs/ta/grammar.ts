import { HOUSES, NAMES, recordOf } from '@astro/contract';
import type { Grammar } from '../../grammar';

// Tamil changes the end of a noun before a case ending: மேஷம் becomes மேஷத்தில், வீடு becomes வீட்டில்.
function stem(noun: string): string {
  if (noun.endsWith('வீடு')) return noun.replace(/டு$/, 'ட்ட');
  if (noun.endsWith('ம்')) return noun.replace(/ம்$/, 'த்த');
  if (/[ிை]$/.test(noun)) return `${noun}ய`;
  if (noun.endsWith('ு')) return `${noun}வ`;
  return noun.replace(/்$/, '');
}

export const grammar: Grammar = {
  planets: NAMES.ta.planets,
  houses: recordOf(HOUSES, (house) => `${house}-ஆம் வீடு`),
  spheres: {
    career: 'தொழில்',
    relationships: 'உறவுகள்',
    finance: 'பணம்',
    health: 'உடல்நலம்',
    family: 'குடும்பம்',
    education: 'கல்வி',
    investment: 'முதலீடு',
    sudden_events: 'திடீர் நிகழ்வுகள்',
  },
  sentenceGap: ' ',
  forms: {
    in: (noun) => `${stem(noun)}ில்`,
    of: (noun) => `${stem(noun)}ின்`,
    nth: (house) => house.replace(' வீடு', ''),
    // A planet's name before "தசை" or "புக்தி".
    period: { ...NAMES.ta.planets, sun: 'சூரிய', moon: 'சந்திர', venus: 'சுக்கிர' },
  },
};
