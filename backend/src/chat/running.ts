import { inArray } from 'drizzle-orm';
import type { Context, Ending } from '../context';
import { matches, profiles, sessions } from '../db/schema';
import { renewLeases } from './exchanges';

/** What an answer depends on. It stops when any of these is gone. */
export interface Run {
  userId: string;
  sessionId: string;
  profileId: string;
  matchId: string | null;
  threadId: string;
  /** Null when the answer is not saved. */
  attempt: string | null;
}

export interface RunningAnswers {
  /** Runs `work`, which must not throw, with a controller that is aborted when the answer should stop. */
  track: (run: Run, work: (stop: AbortController) => Promise<void>) => void;
  /** Stops the answers that match every given field. */
  stop: (ending: Ending & { threadId?: string }) => void;
  finished: () => Promise<void>;
}

/** How soon another process's deletion or sign-out stops an answer here. Nothing is stored after it in any case. */
const WATCH_MS = 1000;

/** The answers that this process is writing. */
export function runningAnswers({ db, events, log }: Context): RunningAnswers {
  const running = new Map<Run, { stop: AbortController; done: Promise<void> }>();
  let timer: NodeJS.Timeout | undefined;

  function stop(ending: Ending & { threadId?: string }): void {
    for (const [run, answer] of running) {
      if (Object.entries(ending).every(([field, id]) => run[field as keyof Run] === id)) answer.stop.abort();
    }
  }

  async function watch(): Promise<void> {
    const runs = [...running.keys()];
    const existing = (table: typeof sessions | typeof profiles | typeof matches) => async (ids: string[]) =>
      (await db.select({ id: table.id }).from(table).where(inArray(table.id, ids))).map(({ id }) => id);
    const checks = [
      ['attempt', (attempts: string[]) => renewLeases(db, attempts)],
      ['sessionId', existing(sessions)],
      ['profileId', existing(profiles)],
      ['matchId', existing(matches)],
    ] as const;
    for (const [field, survivorsOf] of checks) {
      const ids = runs.flatMap((run) => run[field] ?? []);
      if (ids.length === 0) continue;
      const survivors = new Set([null, ...(await survivorsOf(ids))]);
      for (const run of runs) if (!survivors.has(run[field])) running.get(run)?.stop.abort();
    }
  }

  function keepWatching(): void {
    if (timer || running.size === 0) return;
    timer = setTimeout(() => {
      void watch()
        .catch((err: unknown) => log.warn({ err }, 'running answers could not be checked'))
        .finally(() => {
          timer = undefined;
          keepWatching();
        });
    }, WATCH_MS).unref();
  }

  events.on('ended', stop);

  return {
    stop,
    track(run, work) {
      const controller = new AbortController();
      running.set(run, { stop: controller, done: work(controller).finally(() => running.delete(run)) });
      keepWatching();
    },
    async finished() {
      while (running.size > 0) await Promise.all([...running.values()].map(({ done }) => done));
    },
  };
}
