import { PLANETS } from '@astro/contract';
import { castChart } from '@astro/jyotish';
import { expect, test, vi } from 'vitest';
import { ok } from '../../test/harness';
import { backendForFile } from '../../test/suite';
import { startWorker } from '../jobs/worker';

vi.mock('@astro/jyotish', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, castChart: vi.fn(original.castChart) };
});

const backend = await backendForFile({ now: '2027-01-06T09:00:00Z' });

async function chartOf(birth, zone) {
  const account = await backend.signIn({ zone });
  const { id } = await account.addProfile(birth);
  const { profileId: _id, ...chart } = await ok(account.get(`/profiles/${id}/chart`));
  return chart;
}

test.each([
  ['twice', '1995-09-24', [7200, 3600]],
  ['never', '1995-03-26', [7200, 3600]],
])('a clock time that occurred %s asks which offset is meant', async (_, birthDate, offsets) => {
  const birth = { place: 'Berlin', birthDate, birthTime: '02:30' };
  const account = await backend.signIn();
  const { status, body } = await account.post('/profiles', await account.profileInput(birth));

  expect([status, body.error]).toMatchObject([422, { code: 'birth_time_ambiguous', offsets }]);
  expect((await chartOf({ ...birth, utcOffsetSeconds: 7200 })).instant).toBe(`${birthDate}T00:30:00.000Z`);
  expect((await chartOf({ ...birth, utcOffsetSeconds: 3600 })).instant).toBe(`${birthDate}T01:30:00.000Z`);
});

test('a border town keeps its own zone', async () => {
  const chart = await chartOf({ place: 'Amritsar', birthDate: '1981-03-03', birthTime: '10:00' });
  expect(chart.instant).toBe('1981-03-03T04:30:00.000Z');
});

test('the zones of the device and the server do not reach the chart', async () => {
  const charts = [];
  for (const zone of ['Europe/London', 'Asia/Kolkata']) {
    vi.stubEnv('TZ', zone);
    charts.push(await chartOf({ place: 'Pune', birthDate: '1992-07-10', birthTime: '08:00' }, zone));
  }
  vi.unstubAllEnvs();

  expect(charts[0].instant).toBe('1992-07-10T02:30:00.000Z');
  expect(charts[0]).toEqual(charts[1]);
});

test('a chart is sidereal, and names its ayanamsa and clock offset', async () => {
  const chart = await chartOf({ place: 'Jaipur', birthDate: '1999-04-13', birthTime: '12:00' });
  const [sun] = chart.planets;

  expect(chart).toMatchObject({ ayanamsa: expect.closeTo(23.85, 1), utcOffsetSeconds: 19_800 });
  expect(chart.planets.map(({ planet }) => planet)).toEqual(PLANETS);
  expect([sun.sign, sun.degree > 28]).toEqual(['pisces', true]);
});

test("an hour after sunrise early in the Sun's sign, that sign rises and holds the first house", async () => {
  const { ascendant, planets } = await chartOf({});
  expect([ascendant, planets[0].sign, planets[0].house]).toEqual(['taurus', 'taurus', 1]);
});

test('periods run from the birth without a gap, and sub-periods fill each', async () => {
  const { dashas } = await chartOf({});
  const isChain = (periods) => periods.slice(1).every(({ from }, index) => from === periods[index].to);

  expect([dashas.length, dashas[0].from, isChain(dashas)]).toEqual([9, '1990-05-17', true]);
  for (const { from, to, subPeriods } of dashas) {
    expect([subPeriods[0].from, subPeriods.at(-1).to, isChain(subPeriods)]).toEqual([from, to, true]);
  }
});

test('an unknown time is cast for local noon, with no ascendant or houses', async () => {
  const chart = await chartOf({ timeUnknown: true });

  expect(chart).toMatchObject({
    instant: '1990-05-17T06:30:00.000Z',
    ascendant: null,
    ascendantDegree: null,
  });
  expect(chart.planets.map(({ house }) => house)).toEqual(Array(9).fill(null));
  expect(chart.moonRange.signs).toContain(chart.planets[1].sign);
});

test('an unknown time asks nothing, even where the clocks skipped noon', async () => {
  // Sudan moved from UTC+2 to UTC+3 at 12:00 on this day.
  const chart = await chartOf({ place: 'Khartoum', birthDate: '2000-01-15', timeUnknown: true });
  expect([7200, 10_800]).toContain(chart.utcOffsetSeconds);
});

test('a chart that cannot be cast leaves the profile pending, until a job casts it', async () => {
  const account = await backend.signIn();
  castChart.mockImplementationOnce(() => {
    throw new Error('Born 1990-05-17');
  });
  const { id, status } = await account.addProfile();

  expect(status).toBe('chart_pending');
  for (const path of ['chart', 'outlook']) {
    expect((await account.get(`/profiles/${id}/${path}`)).body.error.code).toBe('chart_pending');
  }
  expect(backend.logLines.join()).not.toContain('1990-05-17');

  await startWorker(backend.context);
  await backend.context.jobs.drain('pending-charts');
  expect((await account.get('/profiles')).body.profiles).toMatchObject([{ id, status: 'ready' }]);
  expect((await account.get(`/profiles/${id}/chart`)).body.instant).toBe('1990-05-17T01:15:00.000Z');
});
