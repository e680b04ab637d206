import { addDays, dateInZone, DAY_MS, PLANETS, type House, type Planet } from '@astro/contract';
import {
  lordOf,
  manglikOf,
  periodsOn,
  saturnIntervals,
  signOfHouse,
  themeOn,
  transitsOn,
  type BirthChart,
} from '@astro/jyotish';

import { transitNote } from '../../outlook/transits';
import { describeYoga } from '../../yogas';
import type { ChartPoint } from '../types';
import { bold, bullets, type Asking, type Draft, type Paragraph } from './asking';
import { ascendantLine, birthLine, starLine, strengthLine } from './natal';
import { portray, traitsOf } from './nature';

/** One round of Saturn, which is sure to hold a Sade Sati. */
const SATURN_ROUND_MS = 30 * 365 * DAY_MS;

function nowLine(planet: Planet, { forecast, today, words }: Asking): [string, House] {
  const { sign, houseFromMoon, movesOn } = transitsOn(forecast, today).find(
    (transit) => transit.planet === planet,
  )!;
  return [
    words.say(words.text.answers.placed.now, { planet, sign, house: houseFromMoon, date: movesOn }),
    houseFromMoon,
  ];
}

function transitOf(planet: Planet, asking: Asking): string {
  const [line, house] = nowLine(planet, asking);
  return asking.words.paragraph(line, transitNote(planet, house, asking.stage, asking.words));
}

const draft = (evidence: string[], ...paragraphs: Paragraph[]): Draft => ({
  evidence,
  write: () => paragraphs,
});

function aboutPlanet(planet: Planet, asking: Asking): Draft {
  const { forecast, today, words } = asking;
  const { major, sub } = periodsOn(forecast, today);
  const { periods } = words.text;
  const born = birthLine(planet, asking);
  return draft(
    [born, nowLine(planet, asking)[0]],
    words.paragraph(bold(born), strengthLine(planet, asking)),
    transitOf(planet, asking),
    major.lord === planet && words.say(periods.major[planet], { date: major.to }),
    sub.lord === planet && words.say(periods.sub[planet], { date: sub.to }),
  );
}

function aboutHouse(house: House, asking: Asking): Draft {
  const {
    forecast: { chart },
    words,
  } = asking;
  if (!chart.ascendant) return aboutTrait('ascendant', asking);
  const { placed } = words.text.answers;
  const sign = signOfHouse(chart.ascendant.sign, house);
  const planet = lordOf(sign);
  const planets = PLANETS.filter((each) => chart.planets[each].sign === sign);
  const lead = words.say(placed.house, { house, sign, planet });
  return draft(
    [ascendantLine(asking), lead, birthLine(planet, asking)],
    words.paragraph(
      bold(lead),
      planets.length > 0 ? words.say(placed.occupants, { house, planets }) : placed.empty,
    ),
    words.paragraph(birthLine(planet, asking), strengthLine(planet, asking)),
    transitOf(planet, asking),
  );
}

/** The point that was asked for first, then the other two. */
function aboutTrait(point: 'ascendant' | 'moon' | 'star', asking: Asking): Draft {
  const { words } = asking;
  const traits = traitsOf(asking);
  const [fact, trait] = traits[point] ?? [ascendantLine(asking)];
  const others = Object.values(traits).filter(
    (other) => other !== null && other !== traits[point],
  ) as string[][];
  return draft(
    [ascendantLine(asking), birthLine('moon', asking), starLine(asking)],
    words.paragraph(bold(fact), trait),
    ...others.map((other) => words.paragraph(...other)),
    point === 'moon' && words.text.answers.placed.sidereal,
  );
}

function aboutDasha(asking: Asking): Draft {
  const { forecast, today, words } = asking;
  const {
    periods,
    answers: { dasha },
  } = words.text;
  const { major, sub, subSub } = periodsOn(forecast, today);
  const running = words.say(dasha.running, { planet: major.lord, date: major.to });
  const within = words.say(dasha.sub, { planet: sub.lord, date: sub.to });
  return draft(
    [running, within, starLine(asking)],
    words.paragraph(
      bold(running),
      words.say(dasha.next, { planet: periodsOn(forecast, addDays(major.to, 2)).major.lord }),
    ),
    words.paragraph(
      words.say(periods.major[major.lord], { date: major.to }),
      words.say(periods.sub[sub.lord], { date: sub.to }),
      periods.focus[subSub.lord],
    ),
    words.paragraph(birthLine(major.lord, asking), strengthLine(major.lord, asking)),
  );
}

function aboutSadeSati(asking: Asking): Draft {
  const { forecast, today, words } = asking;
  const { sadeSati } = words.text.answers;
  const { saturn, saturnPhase } = themeOn(forecast, today);
  const start = Date.parse(today);
  const stays = saturnIntervals(forecast.chart.planets.moon.sign, { start, end: start + SATURN_ROUND_MS })
    .filter(({ phase }) => phase !== 'kantaka' && phase !== 'ashtama')
    .map((stay) => ({
      from: dateInZone(stay.start, forecast.zone),
      to: dateInZone(stay.end, forecast.zone),
    }));
  // A passage is unbroken; Saturn may turn back into it once more after a gap.
  const gap = stays.findIndex((stay, at) => stays[at + 1]?.from !== stay.to);
  const isRunning = [12, 1, 2].includes(saturn.houseFromMoon);
  const next = isRunning ? stays[gap + 1] : stays.find(({ from }) => from >= today);
  const [now] = nowLine('saturn', asking);
  const lead = isRunning ? words.say(sadeSati.yes, { date: stays[gap]?.to ?? today }) : sadeSati.no;
  const upcoming = next && words.say(sadeSati.next, { date: next.from });
  return draft(
    [birthLine('moon', asking), now, words.paragraph(lead, upcoming)],
    words.paragraph(bold(lead), upcoming),
    saturnPhase
      ? words.say(words.text.periods.saturnPhases[saturnPhase], { sign: saturn.sign })
      : transitOf('saturn', asking),
    sadeSati.meaning,
  );
}

export function manglikState(chart: BirthChart): 'yes' | 'eased' | 'no' {
  const manglik = manglikOf(chart);
  if (!manglik) return 'no';
  return manglik.eased ? 'eased' : 'yes';
}

function aboutManglik(asking: Asking): Draft {
  const { chart } = asking.forecast;
  const { manglik } = asking.words.text.answers;
  const facts = [
    birthLine('mars', asking),
    chart.ascendant ? ascendantLine(asking) : birthLine('moon', asking),
  ];
  return draft(facts, bold(manglik[manglikState(chart)]), asking.words.paragraph(...facts), manglik.meaning);
}

function aboutYogas(asking: Asking): Draft {
  const { forecast, words } = asking;
  const { yogas } = words.text.answers;
  const shown = forecast.chart.yogas.slice(0, 3).map((yoga) => describeYoga(yoga, words));
  const planets = new Set<Planet>([...shown.flatMap((yoga) => yoga.planets), 'moon', 'jupiter']);
  return draft(
    [...planets].map((planet) => birthLine(planet, asking)),
    bold(shown.length > 0 ? yogas.some : yogas.none),
    bullets(shown.map(({ name, description }) => words.say(yogas.one, { name, description }))),
  );
}

function aboutTransits(asking: Asking): Draft {
  const slow = ['jupiter', 'saturn', 'rahu'] as const;
  return draft(
    slow.map((planet) => nowLine(planet, asking)[0]),
    bold(asking.words.text.answers.transits),
    bullets(slow.map((planet) => transitOf(planet, asking))),
  );
}

const POINTS: Record<ChartPoint, (asking: Asking) => Draft> = {
  overview: portray,
  moonSign: (asking) => aboutTrait('moon', asking),
  sunSign: (asking) => {
    const { evidence, write } = aboutPlanet('sun', asking);
    return draft(evidence, ...write(), asking.words.text.answers.placed.sidereal);
  },
  ascendant: (asking) => aboutTrait('ascendant', asking),
  nakshatra: (asking) => aboutTrait('star', asking),
  dasha: aboutDasha,
  sadeSati: aboutSadeSati,
  manglik: aboutManglik,
  yogas: aboutYogas,
  transits: aboutTransits,
};

/** A question about the chart itself. "Saturn in my chart" is about Saturn, and "my Saturn dasha" about the dasha. */
export function describeChart(asking: Asking): Draft {
  const { chartPoint, planet, house } = asking.sense;
  if (chartPoint && chartPoint !== 'overview' && chartPoint !== 'transits') return POINTS[chartPoint](asking);
  if (planet) return aboutPlanet(planet, asking);
  return house ? aboutHouse(house, asking) : POINTS[chartPoint ?? 'overview'](asking);
}
