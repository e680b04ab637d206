import { ERROR_STATUS, type ErrorBody, type ErrorCode } from '@astro/contract';

/** `offline` when the backend could not be reached or did not answer in time. */
export type FailureCode = ErrorCode | 'offline';

export interface Failure extends Pick<ErrorBody['error'], 'fields' | 'offsets'> {
  code: FailureCode;
}

export const OFFLINE: Failure = { code: 'offline' };

/** Whatever a request threw or returned as its error, as a failure that the app can word. */
export function failureOf(error: unknown): Failure {
  const { code, fields, offsets } = (error ?? {}) as Partial<Failure>;
  return code && (code === 'offline' || code in ERROR_STATUS)
    ? { code, fields, offsets }
    : { code: 'internal' };
}
