import { causesOf } from '../log';

const hasCode = (error: unknown, pattern: RegExp): boolean =>
  causesOf(error).some(({ code }) => pattern.test(String(code)));

/** A row's parent was deleted while the row was being written. */
export const isParentGone = (error: unknown): boolean => hasCode(error, /^23503$/);

// The SQLSTATE classes of a lost connection, a deadlock, exhausted resources and a shutdown; then network errors.
const PASSING =
  /^(08...|40...|53...|57P..|E(CONN\w+|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN))$/;

// node-postgres gives these no code.
const LOST = /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** The database is away or overloaded, so that the same request may work later. */
export const isUnavailable = (error: unknown): boolean =>
  hasCode(error, PASSING) || causesOf(error).some(({ message }) => LOST.test(message));
