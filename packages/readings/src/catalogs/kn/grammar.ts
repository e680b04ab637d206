import { HOUSES, NAMES, recordOf } from '@astro/contract';
import type { Grammar } from '../../grammar';

// Planets take masculine verbs. Every house ends in "ಮನೆ", so sentences attach its case ending themselves.
export const grammar: Grammar = {
  planets: NAMES.kn.planets,
  houses: recordOf(HOUSES, (house) => `${house}ನೇ ಮನೆ`),
  spheres: {
    career: 'ವೃತ್ತಿ',
    relationships: 'ಸಂಬಂಧ',
    finance: 'ಹಣಕಾಸು',
    health: 'ಆರೋಗ್ಯ',
    family: 'ಕುಟುಂಬ',
    education: 'ಶಿಕ್ಷಣ',
    investment: 'ಹೂಡಿಕೆ',
    sudden_events: 'ಅನಿರೀಕ್ಷಿತ ಘಟನೆ',
  },
  sentenceGap: ' ',
  forms: {
    nth: (_, house) => `${house}ನೇ`,
    of: {
      sun: 'ಸೂರ್ಯನ',
      moon: 'ಚಂದ್ರನ',
      mars: 'ಕುಜನ',
      mercury: 'ಬುಧನ',
      jupiter: 'ಗುರುವಿನ',
      venus: 'ಶುಕ್ರನ',
      saturn: 'ಶನಿಯ',
      rahu: 'ರಾಹುವಿನ',
      ketu: 'ಕೇತುವಿನ',
    },
    for: {
      career: 'ವೃತ್ತಿಗೆ',
      relationships: 'ಸಂಬಂಧಗಳಿಗೆ',
      finance: 'ಹಣಕಾಸಿಗೆ',
      health: 'ಆರೋಗ್ಯಕ್ಕೆ',
      family: 'ಕುಟುಂಬಕ್ಕೆ',
      education: 'ಕಲಿಕೆಗೆ',
      investment: 'ಹೂಡಿಕೆಗೆ',
      sudden_events: 'ಅನಿರೀಕ್ಷಿತ ಘಟನೆಗಳಿಗೆ',
    },
    // The endings ರಂದು, ರಿಂದ and ರವರೆಗೆ attach only to a number, but `Intl` ends a date without a year in its month.
    monthFirst: (date) => date.replace(/^(\d+) (\D+)$/, '$2 $1'),
  },
};
