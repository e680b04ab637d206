import { castChart } from '@astro/jyotish';
import { describe, expect, test } from 'vitest';
import { birthAt } from '../../../jyotish/test/births';
import { BIRTH, GROUNDS } from '../../test/placements/grounds';
import { falsePlacementsIn } from './filter';

/** Each line holds `[right|wrong]` once: it must pass with the first and be dropped with the second. */
function judges(lines: string, grounds = GROUNDS) {
  test.each(lines.trim().split(/\n\s*/))('%s', (line) => {
    const [right, wrong] = ['$1', '$2'].map((choice) => line.replace(/\[(.*?)\|(.*?)\]/, choice));
    expect(falsePlacementsIn(right, grounds)).toEqual([]);
    if (wrong !== right) expect(falsePlacementsIn(wrong, grounds)).toHaveLength(1);
  });
}

describe('when a claim is about', () =>
  judges(`
    Saturn is in [Capricorn|Libra].
    Saturn is in [Pisces|Libra].
    At your birth, Saturn was in [Capricorn|Pisces].
    Saturn, at your birth, was in [Capricorn|Pisces].
    Saturn is in [Capricorn|Pisces] in your chart.
    Saturn is in [Pisces|Capricorn] right now.
    Today Saturn is in [Pisces|Capricorn].
    Transiting Saturn is in [Pisces|Capricorn].
    The transiting Moon is in [Sagittarius|Capricorn].
    Saturn is now in the [11th|9th] house of your birth chart.
    Your natal Saturn is in Capricorn, but now it is in [Pisces|Capricorn].
    Transiting Saturn in Pisces meets your natal Venus in [Pisces|Scorpio].
    Your natal Moon in [Capricorn|Sagittarius] feels this today.
    Today is a good day, with Venus in [Pisces|Leo] on your side.
    On 14 March the Sun is in [Aquarius|Sagittarius].
    On March 20, 2027, the Sun is in [Pisces|Taurus].
    On 2027-07-01 Saturn is in [Aries|Pisces].
    In August 2027 Saturn is in [Aries|Pisces].
    In May Jupiter is in [Cancer|Leo].
    Next month the Sun is in [Aquarius|Sagittarius].
    On Saturday the Moon is in [Capricorn|Sagittarius].
    Tomorrow the Moon is in [Sagittarius|Capricorn].
    Saturn stays in Pisces until [3 June|3 September].
    Saturn is in Pisces, until [3 June|3 September].
    Saturn has been in [Pisces|Aries] since 29 March 2025.
    Saturn enters Aries on [3 June|3 August].
    Saturn leaves Pisces on [3 June|3 March].
    Saturn moves from Pisces to [Aries|Taurus] in June.
    Saturn is in Pisces until 3 June, then moves into [Aries|Virgo].
    Saturn will soon enter [Aries|Gemini].
    Jupiter entered Leo on [31 October|1 August].
    From 1 February to [20 April|20 August] Jupiter is in Cancer.
    From 3 to 20 February, Jupiter is in [Cancer|Leo].
    Your best stretch is 3 March to 20 April, when Jupiter is in your [3rd|6th] house.
    Wait until 3 March, because Saturn is in your [11th|2nd] house.
    In the navamsa, Mercury is in [Leo|Aries].
  `));

describe('how a claim is put', () =>
  judges(`
    Sun and [Mercury|Venus] are in Sagittarius.
    The [Moon|Sun], Saturn and Rahu all sit in your 9th house.
    Your 9th house holds Saturn and [Rahu|Mars].
    Your 9th house holds Saturn, and Venus is in [Pisces|Leo].
    Saturn aspects Mars, and Venus is in [Pisces|Leo].
    Thanks to Jupiter, Venus in [Pisces|Leo] shines.
    Your Moon sign is [Capricorn|Sagittarius].
    Your Sun sign is [Taurus|Leo].
    Your ascendant is [Taurus|Leo].
    As a [Taurus|Leo] ascendant you like comfort.
    With [Taurus|Leo] rising, you are steady.
    The [Sun|Moon] is in your ascendant.
    Your [9th|5th]-house Saturn is patient.
    Saturn ([Pisces|Leo]) asks for care.
    Saturn (Shani) is in [Pisces|Leo].
    Saturn, the great teacher, is comfortably placed in your [9th|5th] house.
    Saturn, aspected by Jupiter, is in [Pisces|Virgo].
    Saturn is now in Pisces, your [11th|9th] house.
    Saturn rules your 10th house and sits in your [9th|5th].
    Your 10th lord Saturn is in [Capricorn|Leo].
    The ruler of your 7th house, Mars, is in [Aquarius|Virgo].
    Saturn is in Pisces, your [11th|5th] house of gains.
    Saturn is in your 11th house, the [3rd|11th] from the Moon.
    Saturn is in the [3rd|11th] house from your Moon sign.
    Jupiter is in the [4th|5th] from Venus.
    Saturn is not in Leo but in [Pisces|Virgo].
    Do not worry about Saturn in [Pisces|Leo].
    Saturn is your teacher. It is in [Pisces|Leo].
    You have Jupiter in [Gemini|Virgo] and Mars in Aquarius.
    **Saturn** is in *[Pisces|Leo]*.
    SATURN IS IN [PISCES|LEO]!
    Saturn is in your [１１|５]th house.
    Saturn's transit through your [11th|5th] house brings gains.
    Saturn, which is in [Pisces|Leo], slows things.
    Saturn is exalted in your [9th|6th] house.
    Jupiter is transiting [Leo|Gemini] and aspects your 10th house.
  `));

describe('what is no placement', () =>
  judges(`
    Saturn rules your 10th house in Aquarius.
    Jupiter supports your 7th house of marriage.
    With Saturn in Pisces, your 10th house of career gets a boost.
    Saturn is in Pisces and your 10th house is strong.
    Saturn aspects your 5th house, which is in Virgo.
    Saturn is slow, and there is plenty of good energy in your 5th house.
    Saturn is strong, and the lord of your 7th house is in Aquarius.
    Saturn is Aquarius's ruler.
    Your Moon may be in Capricorn or Leo.
    Venus helps in the first half of March.
    Venus helps in the 2nd week.
    The full moon in Cancer is a time to rest.
    A Leo friend may remind you of the Sun.
  `));

describe('with an unknown birth time', () =>
  judges(
    `
    Saturn is in [Capricorn|your 9th house].
    Saturn is now in the 3rd house[ from the Moon|].
    Your [Moon sign is Capricorn|ascendant is Taurus].
  `,
    { ...GROUNDS, people: [{ chart: castChart({ ...BIRTH, timeKnown: false }), names: [] }] },
  ));

// Rahul's Sun is in Virgo, which is Asha's 5th house.
describe('in a match', () =>
  judges(
    `
    Rahul's Sun is in [Virgo|Taurus].
    Your Sun is in [Taurus|Virgo], and Rahul's Sun is in Virgo.
    His Sun is in [Virgo|Libra].
    Rahul has the Sun in [Virgo|Libra].
    Rahul's Sun falls in your [5th|2nd] house.
  `,
    {
      ...GROUNDS,
      people: [
        ...GROUNDS.people,
        { chart: castChart(birthAt('1988-10-01T09:00:00+05:30', 19, 73)), names: ['Rahul'] },
      ],
    },
  ));

describe('in another language', () =>
  judges(
    `
    Saturn [मीन|सिंह] राशि में है।
    Saturn is in [Pisces|Leo] right now.
    शनि [३ जून|३ सितंबर] तक मीन राशि में रहेगा।
    शनि [3 जून|3 अगस्त] को मेष राशि में प्रवेश करेगा।
    आपकी चंद्र राशि [मकर|सिंह] है।
    आपका लग्न [वृषभ|सिंह] है।
    शनि की दृष्टि [मिथुन|तुला] में स्थित गुरु पर है।
    सूर्य और [बुध|शुक्र] धनु राशि में हैं।
    शनिवार को सिंह जी से मिलें।
  `,
    { ...GROUNDS, language: 'hi' },
  ));
