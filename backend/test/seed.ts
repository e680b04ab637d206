import { randomUUID } from 'node:crypto';
import { castChart } from '@astro/jyotish';
import { seededBirths } from '../../packages/jyotish/test/births';
import { ask } from './asking';
import { ok, type Account, type Backend } from './harness';

const ZONES = ['Asia/Kolkata', 'Europe/Berlin', 'America/New_York', 'Asia/Tokyo', 'America/Sao_Paulo'];
const ACCOUNTS_AT_ONCE = 1000;

/** Writes accounts straight into the tables, each with a chart of its own and one rule, far faster than the API would. */
export async function seedRules({ query }: Backend, count: number, channels = '{inbox}') {
  const births = seededBirths(count, count);
  for (let start = 0; start < count; start += ACCOUNTS_AT_ONCE) {
    const people = births.slice(start, start + ACCOUNTS_AT_ONCE).map((birth, index) => ({
      id: randomUUID(),
      zone: ZONES[index % ZONES.length],
      goal: ['risk', 'purchase', 'favourable_run'][index % 3],
      chart: castChart(birth),
    }));
    await query(`
      with person as (
        select * from json_to_recordset('${JSON.stringify(people)}') as person(id uuid, zone text, goal text, chart json)
      ), account as (
        insert into users (id, auth_subject, email, language, zone, created_at)
        select id, id || '@example.org', id || '@example.org', 'en', zone, now() from person
      ), profile as (
        insert into profiles (id, user_id, name, relation, birth_date, place_id, place_name, lat, lon, tz,
                              utc_offset_seconds, chart_pending, created_at)
        select id, id, 'Asha', 'self', '1990-05-17', '', '', 0, 0, zone, 0, false, now() from person
      ), chart as (
        insert into charts (profile_id, chart, computed_at) select id, chart, now() from person
      )
      insert into alert_rules (user_id, profile_id, goal, channels, active)
      select id, id, goal, '${channels}', true from person`);
  }
  await query('analyze');
}

/** An account with one of everything: self and a partner, a match, a thread, and a rule with a hit. */
export async function furnishedAccount(backend: Backend, options?: Parameters<Backend['signIn']>[0]) {
  const account = await backend.signIn(options);
  const self = await account.addProfile();
  const partner = await account.addProfile({
    name: 'Ravi',
    relation: 'partner',
    birthDate: '1988-11-02',
    place: 'Pune',
  });
  const match = await ok(account.post('/matches', { baseProfileId: self.id, partnerIds: [partner.id] }));
  const { threadId, id: questionId } = await ask(account, { profileId: self.id });
  const rule = await ok(
    account.post('/alerts', { profileId: self.id, goal: 'purchase', channels: ['inbox'] }),
  );
  await addHits(backend, rule.id, 1);
  const [hit] = (await ok(account.get('/inbox'))).hits;
  return { account, self, partner, match, threadId, questionId, rule, hit };
}

export type Furnished = Awaited<ReturnType<typeof furnishedAccount>>;

function addHits({ query }: Backend, ruleId: string, count: number) {
  return query(`
    insert into alert_hits (rule_id, user_id, profile_id, goal, date, window_start, window_end, delivered_via)
    select id, user_id, profile_id, goal, date '2027-01-01' - n, date '2027-01-02' - n, date '2027-01-04' - n, '{inbox}'
    from alert_rules, generate_series(${count}, 1, -1) n where id = '${ruleId}'`);
}

async function addRelatives(account: Account, count: number) {
  for (let index = 0; index < count; index++) {
    await account.addProfile({
      name: `Cousin ${index + 1}`,
      relation: 'other',
      birthDate: `${1960 + index * 2}-03-09`,
    });
  }
}

/** Grows a furnished account to so many profiles, and so many threads and inbox hits. */
export async function growAccount(
  backend: Backend,
  { account, threadId, rule }: Furnished,
  { profiles, rows },
) {
  await addRelatives(account, profiles - 2);
  await addHits(backend, rule.id, rows - 1);
  await backend.query(`
    with copy as (
      insert into threads (id, user_id, profile_id, title, updated_at)
      select gen_random_uuid(), user_id, profile_id, title, updated_at - n * interval '1 hour'
      from threads, generate_series(1, ${rows - 1}) n where id = '${threadId}' returning id
    )
    insert into messages (id, thread_id, role, text, status, follow_ups, evidence, topic, source, created_at)
    select gen_random_uuid(), copy.id, role, text, status, follow_ups, evidence, topic, source, created_at
    from copy, messages where thread_id = '${threadId}' order by copy.id, seq`);
  await backend.query('analyze');
}
