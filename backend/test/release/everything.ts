import { ok, type apiClient } from '../client';

/** All that an account has stored, as the API gives it. */
export async function readEverything({ get }: ReturnType<typeof apiClient>) {
  const [me, { profiles }, { threads }, { matches }, { alerts }, { hits }] = await Promise.all(
    ['/me', '/profiles', '/threads', '/matches', '/alerts', '/inbox'].map((path) => ok(get(path))),
  );
  const charts = await Promise.all(profiles.map(({ id }) => ok(get(`/profiles/${id}/chart`))));
  const pages = await Promise.all(threads.map(({ id }) => ok(get(`/threads/${id}/messages`))));
  return {
    me,
    profiles,
    charts,
    threads,
    messages: pages.flatMap((page) => page.messages),
    matches,
    alerts,
    hits,
  };
}
