import { addDays, DAY_MS, datesIn, SPHERES } from '@astro/contract';
import { beforeEach, expect, test } from 'vitest';
import { ok } from '../../test/harness';
import { backendForFile } from '../../test/suite';
import { planBatches, scanBatch } from './scan';

const backend = await backendForFile({
  now: '2027-01-06T05:00:00Z',
  env: { RATE_LIMIT_PER_MINUTE: '10000' },
});
beforeEach(() => backend.query('delete from users'));

/** What each goal asks of the colours that Today shows, and for how many days. */
const GOALS = {
  risk: { days: 1, isGood: (day) => day.investment === 'green' && day.sudden_events !== 'red' },
  purchase: { days: 1, isGood: (day) => day.finance === 'green' },
  favourable_run: { days: 3, isGood: (day) => SPHERES.filter((key) => day[key] === 'green').length > 4 },
};

function runsOf(dates, isGood) {
  const runs = [];
  for (const date of dates.filter(isGood)) {
    if (runs.at(-1)?.to === addDays(date, -1)) runs.at(-1).to = date;
    else runs.push({ from: date, to: date });
  }
  return runs;
}

test('60 days of the job announce each window that Today shows, once', async () => {
  const account = await backend.signIn();
  const profiles = [
    await account.addProfile(),
    await account.addProfile({ relation: 'parent', birthDate: '1961-09-03', place: 'Lyon' }),
    await account.addProfile({ relation: 'friend', birthDate: '1984-12-24', timeUnknown: true }),
  ];
  const rules = [];
  for (const { id: profileId } of profiles) {
    for (const goal of Object.keys(GOALS)) {
      rules.push(await ok(account.post('/alerts', { profileId, goal, channels: ['inbox'] })));
    }
  }

  const dates = datesIn({ from: '2027-01-06', to: '2027-03-30' });
  const colours = Object.fromEntries(profiles.map(({ id }) => [id, {}]));
  for (const [day, date] of dates.entries()) {
    if (day < 60) await Promise.all([backend.runAlerts(), backend.runAlerts()]);
    for (const { id } of day % 7 === 0 ? profiles : []) {
      const { spheres } = await ok(account.get(`/profiles/${id}/outlook`));
      for (const { key, week } of spheres) {
        week.forEach((colour, ahead) => ((colours[id][addDays(date, ahead)] ??= {})[key] = colour));
      }
    }
    backend.clock.advance(DAY_MS);
  }

  const { hits } = await ok(account.get('/inbox?limit=200'));
  expect(hits.length).toBeGreaterThan(rules.length);
  for (const { id, profileId, goal } of rules) {
    const { isGood, days } = GOALS[goal];
    const windows = runsOf(dates, (date) => isGood(colours[profileId][date])).filter(
      (run) => datesIn(run).length >= days,
    );
    const own = hits.filter(({ ruleId }) => ruleId === id).reverse();
    const begun = windows.filter(({ from }) => from <= dates[59]);

    // In order and none skipped: all that have begun, and at most the next.
    expect(own.map(({ windowStart }) => windowStart)).toEqual(
      windows.slice(0, own.length).map(({ from }) => from),
    );
    expect([begun.length, begun.length + 1]).toContain(own.length);
    own.forEach(({ date, windowEnd }, index) => {
      expect(windowEnd).toBe([windows[index].to, addDays(date, 13)].sort()[0]);
      if (index > 0) expect(date > windows[index - 1].to).toBe(true);
    });
  }
});

test('batches and their pages cover every rule once', async () => {
  const account = await backend.signIn();
  for (let year = 1980; year < 1992; year++)
    await account.addProfile({ relation: 'friend', birthDate: `${year}-03-01` });
  await backend.query(`
    insert into alert_rules (user_id, profile_id, goal, channels, active)
    select user_id, id, 'purchase', '{inbox}', true from profiles, generate_series(1, 50)`);

  for (const [size, count] of [
    [1000, 1],
    [90, 7],
  ]) {
    const batches = await planBatches(backend.context.db, size);
    let read = 0;
    for (const batch of batches) read += (await scanBatch(backend.context, batch)).rules;
    expect([batches.length, read]).toEqual([count, 600]);
  }
});
