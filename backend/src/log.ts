import type { FastifyBaseLogger } from 'fastify';
import { pino } from 'pino';
import type { Settings } from './settings';

export type Log = FastifyBaseLogger;

/** An error and its causes, outermost first. */
export function causesOf(error: unknown): (Error & { code?: unknown })[] {
  return error instanceof Error ? [error, ...causesOf(error.cause)] : [];
}

/** Messages stay out: those of the database, mail and model libraries quote what users wrote. */
function withoutMessages(error: unknown): object {
  const causes = causesOf(error);
  const innermost = causes.at(-1);
  return {
    types: causes.map(({ constructor }) => constructor.name),
    code: (causes.findLast(({ code }) => code) ?? (error as { code?: unknown } | null))?.code,
    frames: innermost?.stack
      ?.replace(innermost.message, '')
      .match(/(?<=^ {4}at ).+/gm)
      ?.slice(0, 5),
  };
}

/** Log an error as `log.error({ err }, 'what failed')`: only its type, code and frames are kept. */
export function createLog(level: Settings['LOG_LEVEL'], destination?: pino.DestinationStream): Log {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: withoutMessages },
    },
    destination,
  );
}
